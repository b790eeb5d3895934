import { formatAttackRowTitle } from '../../src/domain/attackTitle';
import { listDigitZones, listGroupZones, normalizeZones } from '../../src/domain/zones';
import { formatZoneSummary } from '../../src/domain/zoneSummary';

test.each([
  ['Left index, middle', ['left_middle_finger', 'left_index_finger']],
  ['Both hands, nose', [...listGroupZones('hands'), 'nose']],
  ['Right foot', listDigitZones('feet', 'right')],
  ['Left hand, right thumb', [...listDigitZones('hands', 'left'), 'right_thumb']],
  ['Both thumbs', ['left_thumb', 'right_thumb']],
  ['Both index fingers', ['left_index_finger', 'right_index_finger']],
  [
    'Index, ring on both hands',
    ['left_index_finger', 'left_ring_finger', 'right_index_finger', 'right_ring_finger'],
  ],
  ['Left big, second toes', ['left_big_toe', 'left_second_toe']],
  ['Left little toe, ears, lips', ['lips', 'ears', 'left_little_toe']],
  ['Left index, ring · nose', ['left_index_finger', 'left_ring_finger', 'nose']],
  ['Hands, feet', ['hands', 'feet']],
  ['', []],
])('summarizes zones as "%s"', (expectedSummary, zones) => {
  expect(formatZoneSummary(zones)).toBe(expectedSummary);
});

test('a digit replaces the coarse zone of its own group only', () => {
  expect(normalizeZones(['hands', 'feet', 'left_thumb'])).toEqual(['left_thumb', 'feet']);
});

test('a row title counts the digits when their names are too long', () => {
  const zones = [
    'left_index_finger',
    'left_ring_finger',
    'right_thumb',
    ...listDigitZones('feet', 'left'),
    'nose',
  ];
  expect(formatAttackRowTitle({ zones, incomplete: false })).toBe('3 fingers, left foot, nose');
});
