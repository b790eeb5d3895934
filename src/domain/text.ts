export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Counts code points, as SQLite's length() does, so an emoji is 1 character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Groups thousands: 20000 becomes "20,000". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 attack", "1,200 attacks" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Uses the typographic minus sign, and omits it when `value` rounds to 0. */
export function formatDecimal(value: number, fractionDigitCount: number): string {
  const magnitude = Math.abs(value).toFixed(fractionDigitCount);
  return value < 0 && Number(magnitude) !== 0 ? `−${magnitude}` : magnitude;
}
