import { z } from 'zod';

import type { CheckIn } from '../checkIn';
import { MAX_MEDICATION_TEXT_LENGTH, type Medication } from '../medication';
import { APPEARANCES, CONDITION_TYPES } from '../settings';
import { TEMPERATURE_UNITS } from '../temperature';
import { formatIsoDate, MINUTES_PER_DAY, WEEKDAYS } from '../time/calendar';
import { formatUtcTime } from '../time/zonedTime';
import { MAX_TRIGGER_LABEL_LENGTH } from '../trigger';
import { BACKUP_FORMAT, BACKUP_VERSION, type BackupDiary } from './backupDiary';
import {
  booleanSchema,
  createEnumSchema,
  createIntegerSchema,
  createListSchema,
  createNameSchema,
  createObjectSchema,
  createTextSchema,
  daySchema,
  epochMsSchema,
  idSchema,
  positiveIntegerSchema,
  ratingSchema,
} from './fieldSchemas';

export const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });

export const versionSchema = z.object({ version: positiveIntegerSchema });

/** Parsing strips every other key, which keeps the device-bound settings out in both directions. */
const settingsSchema = createObjectSchema({
  unit: createEnumSchema(TEMPERATURE_UNITS),
  weekStart: createEnumSchema(WEEKDAYS),
  locationOn: booleanSchema,
  conditionType: createEnumSchema(CONDITION_TYPES).nullable(),
  analyticsOn: booleanSchema,
  appearance: createEnumSchema(APPEARANCES).optional(),
  dailyScoreOn: booleanSchema.optional(),
  reminderMinuteOfDay: createIntegerSchema(0, MINUTES_PER_DAY - 1).optional(),
});

/** The items are parsed one by one, so that a message can name the item and the UI can render. */
export const documentSchema = z.object({
  exportedAt: epochMsSchema,
  settings: settingsSchema,
  triggers: createListSchema(z.unknown()),
  medications: createListSchema(z.unknown()),
  checkIns: createListSchema(z.unknown()).default([]),
  attacks: createListSchema(z.unknown()),
});

export const triggerSchema = createObjectSchema({
  id: idSchema,
  label: createNameSchema(MAX_TRIGGER_LABEL_LENGTH),
  builtIn: booleanSchema,
  archived: booleanSchema,
});

export const medicationSchema = createObjectSchema({
  id: idSchema,
  name: createNameSchema(MAX_MEDICATION_TEXT_LENGTH),
  dose: createTextSchema(MAX_MEDICATION_TEXT_LENGTH).trim(),
  active: booleanSchema,
  startDate: daySchema.nullable().default(null),
  stopDate: daySchema.nullable().default(null),
  updatedAt: epochMsSchema.default(0),
})
  .refine(
    ({ startDate, stopDate }) => startDate === null || stopDate === null || startDate <= stopDate,
    { path: ['stopDate'], error: 'must not be before startDate' },
  )
  .transform(({ startDate, stopDate, updatedAt, ...fields }): Medication => ({
    ...fields,
    startDay: startDate,
    stopDay: stopDate,
    updatedAtMs: updatedAt,
  }));

export const checkInSchema = createObjectSchema({
  date: daySchema,
  score: ratingSchema,
  hasSore: booleanSchema,
  updatedAt: epochMsSchema,
}).transform(({ date, updatedAt, ...fields }): CheckIn => ({
  ...fields,
  day: date,
  updatedAtMs: updatedAt,
}));

function encodeMedication(medication: Medication): z.input<typeof medicationSchema> {
  const { startDay, stopDay, updatedAtMs, ...fields } = medication;
  return {
    ...fields,
    startDate: startDay === null ? null : formatIsoDate(startDay),
    stopDate: stopDay === null ? null : formatIsoDate(stopDay),
    updatedAt: formatUtcTime(updatedAtMs),
  };
}

function encodeCheckIn({ day, updatedAtMs, ...fields }: CheckIn): z.input<typeof checkInSchema> {
  return { date: formatIsoDate(day), ...fields, updatedAt: formatUtcTime(updatedAtMs) };
}

/** Returns diary.json up to the opening bracket of `attacks`, which the caller streams. */
export function encodeDiaryPrefix(diary: Omit<BackupDiary, 'attacks'>): string {
  const json = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: formatUtcTime(diary.exportedAtMs),
    settings: settingsSchema.parse(diary.settings),
    triggers: diary.triggers,
    medications: diary.medications.map(encodeMedication),
    checkIns: diary.checkIns.map(encodeCheckIn),
    attacks: [],
  });
  return json.slice(0, -DIARY_SUFFIX.length);
}

export const DIARY_SUFFIX = ']}';
