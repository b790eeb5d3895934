import {
  describeCorrelation,
  describeRateChange,
  describeRelief,
  describeZones,
} from '../../src/domain/insights/findings';
import { listDigitZones } from '../../src/domain/zones';
import { buildRange } from '../support/builders';

test.each([
  [6, 'Up from 5.0 in the 28 days before'],
  [4, 'Down from 5.0 in the 28 days before'],
  [5.04, 'The same as in the 28 days before'],
])('describes a change from 5 to %d attacks a week', (attacksPerWeek, expectedText) => {
  const previousRate = { range: buildRange('2026-02-01', '2026-02-28'), attacksPerWeek: 5 };

  expect(describeRateChange({ attacksPerWeek }, previousRate)).toBe(expectedText);
});

test.each([
  [-0.6, true, 'Your attacks tended to be worse when it was colder.'],
  [0.6, true, 'Your attacks tended to be worse when it was warmer.'],
  [-0.6, false, 'These attacks show no clear link with temperature.'],
])('describes r = %d with isSignificant %s', (r, isSignificant, expectedText) => {
  expect(describeCorrelation({ sampleCount: 9, correlation: { r, isSignificant } })).toBe(
    expectedText,
  );
});

test.each([
  [['nose'], 'Most often your nose (4\u00A0attacks).'],
  [['left_thumb', 'nose'], 'Most often your left thumb and nose (4\u00A0attacks\u00A0each).'],
  [listDigitZones('hands', 'left'), '5 areas came up equally often (4\u00A0attacks\u00A0each).'],
])('names every zone of a tie, or their number: %j', (zones, expectedText) => {
  const counts = [{ value: 'ears', count: 1 }, ...zones.map((value) => ({ value, count: 4 }))];

  expect(describeZones({ counts })).toBe(expectedText);
});

test('names no zone when each came up once', () => {
  const counts = ['ears', 'nose'].map((value) => ({ value, count: 1 }));

  expect(describeZones({ counts })).toBe('No area stands out yet.');
});

test('names the measure that helped the most times, not the highest rate', () => {
  const results = [
    { measure: 'massage', helpedCount: 1, successRate: 1 },
    { measure: 'gloves', helpedCount: 9, successRate: 0.9 },
  ];

  expect(describeRelief({ results })).toBe('Gloves helped most often (9\u00A0attacks).');
});
