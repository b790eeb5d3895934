import { getCheckInDay } from '../../src/domain/checkInDay';
import { parseIsoDate } from '../../src/domain/time/calendar';
import { parseIsoTime } from '../../src/domain/time/zonedTime';

const TODAY = parseIsoDate('2026-01-18');

function getDayAt(clockTime: string, overrides = {}) {
  const settings = { dailyScoreOn: true, reminderOn: false, reminderMinuteOfDay: 15 * 60 };
  const now = parseIsoTime(`2026-01-18T${clockTime}:00-08:00`);
  return getCheckInDay(now, { ...settings, ...overrides });
}

test.each(['17:00', '23:59'])('returns the local day at %s', (clockTime) => {
  expect(getDayAt(clockTime)).toBe(TODAY);
});

test.each(['00:00', '03:59'])('returns the previous day at %s', (clockTime) => {
  expect(getDayAt(clockTime)).toBe(TODAY - 1);
});

test.each(['04:00', '16:59'])('returns null at %s', (clockTime) => {
  expect(getDayAt(clockTime)).toBeNull();
});

test('starts at the reminder time when that precedes the evening', () => {
  expect(getDayAt('14:59', { reminderOn: true })).toBeNull();
  expect(getDayAt('15:00', { reminderOn: true })).toBe(TODAY);
});

test('starts in the evening when the reminder time is later', () => {
  expect(getDayAt('17:00', { reminderOn: true, reminderMinuteOfDay: 21 * 60 })).toBe(TODAY);
});

test('returns null when dailyScoreOn is false', () => {
  expect(getDayAt('20:00', { dailyScoreOn: false })).toBeNull();
});
