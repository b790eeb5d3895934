import fc from 'fast-check';

import {
  formatIsoDate,
  getMonthRange,
  getWeekday,
  getWeekStartDay,
  parseIsoDate,
  WEEKDAYS,
} from '../../src/domain/time/calendar';
import { createDateFormatter } from '../../src/domain/time/dateFormatter';
import { resolveRangePreset } from '../../src/domain/time/ranges';
import { createZonedTime, resolveWallClock } from '../../src/domain/time/timeZone';
import { formatIsoTime, getLocalDay, parseIsoTime } from '../../src/domain/time/zonedTime';
import { buildRange } from '../support/builders';

describe('calendar', () => {
  test.each(['2026-02-30', '2026-1-5', '05/01/2026', ''])('rejects the date "%s"', (text) => {
    expect(() => parseIsoDate(text)).toThrow(`received "${text}"`);
  });

  test('a week starts on the chosen weekday, at most 6 days earlier', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -1000, max: 40_000 }),
        fc.constantFrom(...WEEKDAYS),
        (day, weekStart) => {
          const startDay = getWeekStartDay(day, weekStart);
          return getWeekday(startDay) === weekStart && day - startDay >= 0 && day - startDay <= 6;
        },
      ),
      { seed: 1 },
    );
  });

  test('11 January 2026 is a Sunday', () => {
    expect(getWeekday(parseIsoDate('2026-01-11'))).toBe(0);
  });

  test('February of a leap year has 29 days', () => {
    expect(getMonthRange(parseIsoDate('2028-02-10'))).toEqual(
      buildRange('2028-02-01', '2028-02-29'),
    );
  });
});

describe('range presets', () => {
  test.each([
    ['4_weeks', '2026-01-18', '2025-12-22'],
    ['3_months', '2027-01-10', '2026-10-11'],
    ['3_months', '2026-05-31', '2026-03-01'],
    ['12_months', '2028-02-29', '2027-03-01'],
  ])('%s ending on %s starts on %s', (preset, today, expectedStart) => {
    expect(resolveRangePreset(preset, parseIsoDate(today), null)).toEqual(
      buildRange(expectedStart, today),
    );
  });

  test('all starts on the first entry', () => {
    const expectedRange = buildRange('2020-03-04', '2026-01-18');
    expect(resolveRangePreset('all', expectedRange.endDay, expectedRange.startDay)).toEqual(
      expectedRange,
    );
  });
});

describe('zoned time', () => {
  test('ISO text round-trips for any instant and offset', () => {
    const times = fc.record({
      epochMs: fc.integer({ min: 0, max: 4e12 }),
      utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
    });
    fc.assert(
      fc.property(times, (time) => {
        expect(parseIsoTime(formatIsoTime(time))).toEqual({ ...time });
      }),
      { seed: 1 },
    );
  });

  test('rejects a time without an offset', () => {
    expect(() => parseIsoTime('2026-01-05T08:30:00')).toThrow('UTC offset');
  });

  test('the local day follows the stored offset', () => {
    expect(formatIsoDate(getLocalDay(parseIsoTime('2026-01-05T00:10:00+09:00')))).toBe(
      '2026-01-05',
    );
  });

  test.each([
    ['Europe/London', '2026-07-06T00:30:15+01:00'],
    ['Asia/Kathmandu', '2026-07-06T05:15:15+05:45'],
    ['America/St_Johns', '2026-07-05T21:00:15-02:30'],
    ['GMT+01:00', '2026-07-06T00:30:15+01:00'],
    ['GMT-0330', '2026-07-05T20:00:15-03:30'],
    ['Etc/GMT+1', '2026-07-05T22:30:15-01:00'],
  ])('takes the offset of %s at the instant', (timeZone, expectedTime) => {
    expect(formatIsoTime(createZonedTime(Date.parse('2026-07-05T23:30:15Z'), timeZone))).toBe(
      expectedTime,
    );
  });

  test('reads hour 24 from Intl as the start of the same day', () => {
    const parts = Object.entries({ month: '7', day: '6', year: '2026', hour: '24', minute: '30' });
    jest
      .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
      .mockReturnValueOnce(parts.map(([type, value]) => ({ type, value })));
    const time = createZonedTime(Date.parse('2026-07-05T23:30:00Z'), 'Europe/London');
    expect(time.utcOffsetMinutes).toBe(60);
  });

  test.each([
    ['before a transition', '2026-03-27', 21 * 60 + 15, '2026-03-27T21:15:00+01:00'],
    ['after a transition', '2026-03-29', 12 * 60, '2026-03-29T12:00:00+02:00'],
    ['that is skipped', '2026-03-29', 150, '2026-03-29T03:30:00+02:00'],
    ['that is repeated', '2026-10-25', 150, '2026-10-25T02:30:00+02:00'],
  ])('resolves a Berlin clock time %s', (_, date, minuteOfDay, expectedTime) => {
    expect(formatIsoTime(resolveWallClock(parseIsoDate(date), minuteOfDay, 'Europe/Berlin'))).toBe(
      expectedTime,
    );
  });
});

describe('date formatter', () => {
  test.each(['th-TH', 'en-US-u-fw-mon-mu-celsius', 'ja-JP-u-ca-japanese-x-lvariant-JP'])(
    'shows the Gregorian year for the language tag %s',
    (languageTag) => {
      const formatter = createDateFormatter({ languageTag, uses24HourClock: true });
      expect(formatter.formatDay(parseIsoDate('2026-01-18'), 'monthYear')).toContain('2026');
    },
  );

  test.each([
    [true, 5, '00:05'],
    [false, 5, '12:05 AM'],
    [false, 12 * 60, '12:00 PM'],
    [false, 23 * 60 + 59, '11:59 PM'],
  ])(
    'with uses24HourClock %s, minute %i reads %s',
    (uses24HourClock, minuteOfDay, expectedText) => {
      const formatter = createDateFormatter({ languageTag: 'en-US', uses24HourClock });
      expect(formatter.formatMinuteOfDay(minuteOfDay)).toBe(expectedText);
    },
  );

  test.each([
    ['2026-01-18', 'Today'],
    ['2026-01-17', 'Yesterday'],
    ['2026-01-16', 'Fri, Jan 16'],
    ['2025-12-31', 'Wed, Dec 31, 2025'],
  ])('on 18 January 2026, %s reads %s', (date, expectedText) => {
    const formatter = createDateFormatter({ languageTag: 'en-US', uses24HourClock: false });
    expect(formatter.formatRelativeDay(parseIsoDate(date), parseIsoDate('2026-01-18'))).toBe(
      expectedText,
    );
  });
});
