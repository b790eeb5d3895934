import { isPresetAccurate, moveStartTime } from '../../src/domain/logging/startTime';
import { MINUTE_MS, parseIsoDate } from '../../src/domain/time/calendar';
import { formatIsoTime, parseIsoTime } from '../../src/domain/time/zonedTime';

function moveIsoTime(isoTime: string, isoDate: string, hour: number, timeZone: string) {
  const wallClock = { day: parseIsoDate(isoDate), minuteOfDay: hour * 60 };
  return formatIsoTime(moveStartTime(parseIsoTime(isoTime), wallClock, timeZone));
}

test('takes the offset that applied on the chosen day', () => {
  expect(moveIsoTime('2026-04-14T09:00:00+02:00', '2026-03-27', 21, 'Europe/Berlin')).toBe(
    '2026-03-27T21:00:00+01:00',
  );
});

test('keeps the offset of a time from another time zone', () => {
  expect(moveIsoTime('2026-01-10T08:30:00+09:00', '2026-01-10', 7, 'Europe/London')).toBe(
    '2026-01-10T07:00:00+09:00',
  );
});

test('keeps the second occurrence of a repeated hour when the wall clock is unchanged', () => {
  expect(moveIsoTime('2026-10-25T01:00:42+00:00', '2026-10-25', 1, 'Europe/London')).toBe(
    '2026-10-25T01:00:42+00:00',
  );
});

test.each([
  ['now', 10, true],
  ['now', 11, false],
  ['30_min_ago', 35, true],
  ['1_h_ago', 120, false],
])('preset %s after %i minutes is accurate: %s', (preset, ageMinutes, expectedResult) => {
  const startedAt = parseIsoTime('2026-01-18T08:00:00Z');

  const nowMs = startedAt.epochMs + ageMinutes * MINUTE_MS;

  expect(isPresetAccurate(preset, startedAt, nowMs)).toBe(expectedResult);
});
