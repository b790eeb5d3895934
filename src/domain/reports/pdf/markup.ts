import { roundToHundredths } from '../../math';

/** HTML or SVG source in which all text is already escaped. */
export interface Markup {
  source: string;
}

/** `false` and `null` render nothing, so that a part can be conditional. */
export type MarkupValue = Markup | string | number | false | null | readonly MarkupValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeValue(value: MarkupValue): string {
  if (value === false || value === null) return '';
  if (typeof value === 'number') return String(roundToHundredths(value));
  if (typeof value === 'string') return escapeText(value);
  return 'source' in value ? value.source : value.map(serializeValue).join('');
}

/** Escapes every interpolated string. An attribute value must be in double quotes. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeValue(values[index] ?? null));
  return { source: parts.join('') };
}
