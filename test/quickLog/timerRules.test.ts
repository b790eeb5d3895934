import { formatElapsedTime, getDurationBand, getRewarmBand } from '../../src/domain/quickLog';
import { MINUTE_MS } from '../../src/domain/time/calendar';

test.each([
  [0, 'under_5_min', 'under_5_min'],
  [4.99, 'under_5_min', 'under_5_min'],
  [5, '5_to_15_min', '5_to_15_min'],
  [15, '15_to_30_min', '15_to_30_min'],
  [30, '30_to_60_min', '30_to_60_min'],
  [60, '1_to_2_h', 'over_60_min'],
  [120, '1_to_2_h', 'over_60_min'],
  [121, 'over_2_h', 'over_60_min'],
])('%d minutes are the duration %s and the rewarming %s', (minutes, durationBand, rewarmBand) => {
  expect(getDurationBand(minutes * MINUTE_MS)).toBe(durationBand);
  expect(getRewarmBand(minutes * MINUTE_MS)).toBe(rewarmBand);
});

test.each([
  [0.9, 'Just now'],
  [9.9, '9\u00a0min'],
  [60, '1\u00a0h'],
  [72, '1\u00a0h 12\u00a0min'],
])('formats %d minutes as "%s"', (minutes, expectedText) => {
  expect(formatElapsedTime(minutes * MINUTE_MS)).toBe(expectedText);
});
