import { getCalendars, getLocales } from 'expo-localization';

import { clock, getLocale } from '../../src/platform/localization';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

test('converts the settings of a US phone', () => {
  getLocales.mockReturnValue([
    { languageTag: 'en-US', regionCode: 'US', temperatureUnit: 'fahrenheit' },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: false, firstWeekday: 1 }]);
  expect(getLocale()).toEqual({
    languageTag: 'en-US',
    regionCode: 'US',
    uses24HourClock: false,
    temperatureUnit: 'F',
    firstWeekday: 0,
  });
});

test('defaults to Celsius, 24 hours and Monday when the device reports null', () => {
  getLocales.mockReturnValue([{ languageTag: 'en', regionCode: null, temperatureUnit: null }]);
  getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: null }]);
  expect(getLocale()).toMatchObject({
    uses24HourClock: true,
    temperatureUnit: 'C',
    firstWeekday: 1,
  });
});

test('reads the time zone at each call', () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'Europe/London' }]);
  getCalendars.mockReturnValueOnce([{ timeZone: 'Asia/Tokyo' }]);
  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual(['Europe/London', 'Asia/Tokyo']);
});
