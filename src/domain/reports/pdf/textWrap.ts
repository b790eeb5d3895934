export const FONT_SIZE = 10;
export const LINE_HEIGHT = 14;
export const HEADING_LINE_HEIGHT = 19;

const NARROW_CHARACTERS = new Set(" .,:;'!|()fijlrtI");
const WIDE_CHARACTERS = new Set('mwMW@%—…');
export const TAB_SIZE = 4;
const LAST_CYRILLIC_CHARACTER = '\u04FF';

/** An upper bound in em for San Francisco, Roboto and Arial, and their CJK and emoji fallbacks. */
function estimateCharacterWidth(character: string): number {
  if (NARROW_CHARACTERS.has(character)) return 0.38;
  if (WIDE_CHARACTERS.has(character)) return 1;
  if (character >= 'a' && character <= 'z') return 0.61;
  if ((character >= '0' && character <= '9') || character === '–') return 0.65;
  if (character === '\t') return TAB_SIZE * 0.38;
  if (character <= LAST_CYRILLIC_CHARACTER) return 0.78;
  return character.length === 1 ? 1.05 : 1.4;
}

/**
 * Predicts the lines of `text` at FONT_SIZE in a box of `width`, never too few. The
 * lines concatenate to `text`.
 */
export function wrapText(text: string, width: number): string[] {
  const maxLineWidth = width / FONT_SIZE;
  const lines: string[] = [];
  let index = 0;
  let lineStart = 0;
  let lineWidth = 0;
  let wordStart = 0;
  let wordWidth = 0;

  function endLine(endIndex: number): void {
    lines.push(text.slice(lineStart, endIndex));
    if (endIndex === index) wordWidth = 0;
    lineStart = endIndex;
    wordStart = endIndex;
    lineWidth = wordWidth;
  }

  for (const character of text) {
    const characterWidth = estimateCharacterWidth(character);
    if (lineWidth + characterWidth > maxLineWidth)
      endLine(wordStart > lineStart ? wordStart : index);
    index += character.length;
    lineWidth += characterWidth;
    wordWidth += characterWidth;
    if (character === '\n') endLine(index);
    if (character === ' ') {
      wordStart = index;
      wordWidth = 0;
    }
  }
  if (lineStart < text.length) endLine(text.length);
  return lines;
}
