import { formatTemperature } from '../../src/domain/temperature';
import { countCharacters, formatCount } from '../../src/domain/text';

test.each([
  [1, '1 attack'],
  [0, '0 attacks'],
  [1_234_567, '1,234,567 attacks'],
])('formats the count %i', (count, expectedText) => {
  expect(formatCount(count, 'attack')).toBe(expectedText);
});

test('counts an emoji as 1 character', () => {
  expect(countCharacters('a🧤')).toBe(2);
});

test.each([
  [-2, 'C', '−2°C'],
  [-0.4, 'C', '0°C'],
  [-2, 'F', '28°F'],
  [-40, 'F', '−40°F'],
])('formats %d °C in unit %s', (tempC, unit, expectedText) => {
  expect(formatTemperature(tempC, unit)).toBe(expectedText);
});
