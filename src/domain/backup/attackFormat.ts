import { z } from 'zod';

import {
  type Attack,
  ATTACK_COLORS,
  ATTACK_SOURCES,
  DURATION_BANDS,
  MAX_NOTES_LENGTH,
  MAX_PHOTO_COUNT,
  type Photo,
  RELIEF_MEASURES,
  RELIEF_OUTCOMES,
  REWARM_BANDS,
} from '../attack';
import { roundCoordinates } from '../capture/captureRequest';
import {
  type AttackTemperature,
  CAPTURE_FAILURES,
  createTemperature,
  MAX_TEMP_C,
  MIN_TEMP_C,
  TEMPERATURE_STATUSES,
} from '../temperature';
import { formatIsoTime, formatUtcTime } from '../time/zonedTime';
import { normalizeZones, ZONES } from '../zones';
import {
  booleanSchema,
  createEnumSchema,
  createListSchema,
  createNumberSchema,
  createObjectSchema,
  createTextSchema,
  epochMsSchema,
  idSchema,
  positiveIntegerSchema,
  ratingSchema,
  zonedTimeSchema,
} from './fieldSchemas';

const colorsSchema = createListSchema(createEnumSchema(ATTACK_COLORS)).refine(
  (colors) => !colors.includes('none_noticed') || new Set(colors).size === 1,
  'must not combine none_noticed with a color',
);

const reliefEntriesSchema = createListSchema(
  createObjectSchema({
    id: idSchema,
    measure: createEnumSchema(RELIEF_MEASURES),
    outcome: createEnumSchema(RELIEF_OUTCOMES),
  }),
).refine(
  (entries) => new Set(entries.map((entry) => entry.measure)).size === entries.length,
  'must not repeat a measure',
);

const photoSchema = createObjectSchema({
  id: idSchema,
  filePath: z.string('must be text'),
  width: positiveIntegerSchema,
  height: positiveIntegerSchema,
  createdAt: epochMsSchema,
}).transform(({ createdAt, ...photo }): Photo => ({ ...photo, createdAtMs: createdAt }));

const attackFieldsSchema = createObjectSchema({
  id: idSchema,
  startedAt: zonedTimeSchema,
  createdAt: epochMsSchema,
  updatedAt: epochMsSchema,
  source: createEnumSchema(ATTACK_SOURCES),
  incomplete: booleanSchema,
  watchRevision: positiveIntegerSchema.nullish(),
  zones: createListSchema(z.literal(ZONES, 'must be a body area such as left_index_finger')),
  colors: colorsSchema,
  durationBand: createEnumSchema(DURATION_BANDS).nullable(),
  rewarmBand: createEnumSchema(REWARM_BANDS).nullable(),
  severity: ratingSchema.nullable(),
  numbness: ratingSchema.nullable(),
  functionLoss: ratingSchema.nullable(),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  tempC: createNumberSchema(MIN_TEMP_C, MAX_TEMP_C).nullable(),
  tempStatus: createEnumSchema(TEMPERATURE_STATUSES),
  tempFailure: createEnumSchema(CAPTURE_FAILURES).nullish(),
  tempRequestedAt: epochMsSchema.nullish(),
  lat: createNumberSchema(-90, 90).nullable(),
  lon: createNumberSchema(-180, 180).nullable(),
  reliefEntries: reliefEntriesSchema,
  triggerIds: createListSchema(idSchema),
  medicationIds: createListSchema(idSchema),
  photos: createListSchema(photoSchema).max(
    MAX_PHOTO_COUNT,
    `must have at most ${MAX_PHOTO_COUNT} items`,
  ),
})
  .refine(
    ({ tempC, tempStatus }) =>
      (tempC !== null) === (tempStatus === 'captured' || tempStatus === 'manual'),
    {
      path: ['tempC'],
      error: 'must be a number when tempStatus is captured or manual, and null otherwise',
    },
  )
  .refine(({ lat, lon }) => (lat === null) === (lon === null), {
    path: ['lon'],
    error: 'must be a number when lat is, and null otherwise',
  });

type ParsedFields = z.output<typeof attackFieldsSchema>;

function decodeTemperature(fields: ParsedFields): AttackTemperature {
  const { tempStatus, tempC, lat, lon } = fields;
  const coordinates = lat === null || lon === null ? null : roundCoordinates({ lat, lon });
  if (tempStatus !== 'pending') {
    const failure = tempStatus === 'failed' ? (fields.tempFailure ?? null) : null;
    return createTemperature(tempStatus, { tempC, coordinates, failure });
  }
  // Left pending, it would be captured at the location of the restore.
  if (coordinates === null) return createTemperature('failed', { failure: 'no_location' });
  const requestedAtMs = fields.tempRequestedAt ?? fields.createdAt;
  return createTemperature('pending', { coordinates, requestedAtMs });
}

export const attackSchema = attackFieldsSchema.transform((fields): Attack => ({
  id: fields.id,
  startedAt: fields.startedAt,
  createdAtMs: fields.createdAt,
  updatedAtMs: fields.updatedAt,
  source: fields.source,
  incomplete: fields.incomplete,
  watchRevision: fields.watchRevision ?? null,
  zones: normalizeZones(fields.zones),
  colors: fields.colors,
  durationBand: fields.durationBand,
  rewarmBand: fields.rewarmBand,
  severity: fields.severity,
  numbness: fields.numbness,
  functionLoss: fields.functionLoss,
  notes: fields.notes,
  temperature: decodeTemperature(fields),
  reliefEntries: fields.reliefEntries,
  triggerIds: fields.triggerIds,
  medicationIds: [...new Set(fields.medicationIds)],
  photos: fields.photos,
}));

export function getPhotoEntryName(photo: Photo): string {
  return `photos/${photo.id}.jpg`;
}

export function encodeAttack(attack: Attack): z.input<typeof attackSchema> {
  const { status, tempC, failure, coordinates, requestedAtMs } = attack.temperature;
  return {
    id: attack.id,
    startedAt: formatIsoTime(attack.startedAt),
    createdAt: formatUtcTime(attack.createdAtMs),
    updatedAt: formatUtcTime(attack.updatedAtMs),
    source: attack.source,
    incomplete: attack.incomplete,
    watchRevision: attack.watchRevision ?? undefined,
    zones: attack.zones,
    colors: attack.colors,
    durationBand: attack.durationBand,
    rewarmBand: attack.rewarmBand,
    severity: attack.severity,
    numbness: attack.numbness,
    functionLoss: attack.functionLoss,
    notes: attack.notes,
    tempC,
    tempStatus: status,
    tempFailure: failure ?? undefined,
    tempRequestedAt: requestedAtMs === null ? undefined : formatUtcTime(requestedAtMs),
    lat: coordinates?.lat ?? null,
    lon: coordinates?.lon ?? null,
    reliefEntries: attack.reliefEntries,
    triggerIds: attack.triggerIds,
    medicationIds: attack.medicationIds,
    photos: attack.photos.map((photo) => ({
      id: photo.id,
      filePath: getPhotoEntryName(photo),
      width: photo.width,
      height: photo.height,
      createdAt: formatUtcTime(photo.createdAtMs),
    })),
  };
}
