import fc from 'fast-check';

import { wrapText } from '../../src/domain/reports/pdf/textWrap';

test.each([
  ['at a space', 'aaaa bbbb cccc', ['aaaa bbbb ', 'cccc']],
  ['at a line feed', 'a\n\nb', ['a\n', '\n', 'b']],
  ['inside a word that is wider than a line', 'WWWWWWWW', ['WWWWWW', 'WW']],
  ['between the code points of emoji', '🧤🧤🧤🧤🧤', ['🧤🧤🧤🧤', '🧤']],
])('breaks %s', (_, text, expectedLines) => {
  expect(wrapText(text, 60)).toEqual(expectedLines);
});

test('returns lines that concatenate to the text', () => {
  const character = fc.constantFrom('a', 'W', '手', '🧤', ' ', '\t', '\n');
  fc.assert(
    fc.property(fc.string({ unit: character, size: 'medium' }), (text) => {
      expect(wrapText(text, 60).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
