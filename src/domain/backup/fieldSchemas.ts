import { z } from 'zod';

import { MAX_RATING } from '../attack';
import { countCharacters, formatInteger } from '../text';
import { parseIsoDate } from '../time/calendar';
import { hasValidUtcOffset, parseIsoTime } from '../time/zonedTime';

// Each message continues a sentence that starts with the field's name.

export const idSchema = z.guid('must be a UUID').toLowerCase();

export const booleanSchema = z.boolean('must be true or false');

export const daySchema = z.iso.date('must be a date like 2026-01-31').transform(parseIsoDate);

const isoTimeSchema = z.iso.datetime({
  offset: true,
  error: 'must be a date and time like 2026-01-31T08:30:00+01:00',
});

export const epochMsSchema = isoTimeSchema.transform((text) => Date.parse(text));

export const zonedTimeSchema = isoTimeSchema
  .transform(parseIsoTime)
  .refine(hasValidUtcOffset, 'must be within 18 hours of UTC');

export function createNumberSchema(min: number, max: number): z.ZodNumber {
  return z.number(`must be a number from ${min} to ${max}`).min(min).max(max);
}

export function createIntegerSchema(min: number, max: number): z.ZodInt {
  return z.int(`must be a whole number from ${min} to ${max}`).min(min).max(max);
}

export const positiveIntegerSchema = z.int('must be a whole number above 0').positive();

export const ratingSchema = createIntegerSchema(0, MAX_RATING);

export function createEnumSchema<Value extends string | number>(
  values: readonly Value[],
): z.ZodLiteral<Value> {
  return z.literal(values, `must be one of ${values.join(', ')}`);
}

/** Drops NUL characters, at which SQLite would cut the text short. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('must be text')
    .overwrite((text) => text.replaceAll('\0', ''))
    .refine(
      (text) => text.length <= maxLength || countCharacters(text) <= maxLength,
      `must have at most ${formatInteger(maxLength)} characters`,
    );
}

export function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).trim().min(1, 'must have at least 1 character');
}

export function createListSchema<Item extends z.ZodType>(itemSchema: Item): z.ZodArray<Item> {
  return z.array(itemSchema, 'must be a list');
}

export function createObjectSchema<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.object(shape, 'must be an object');
}
