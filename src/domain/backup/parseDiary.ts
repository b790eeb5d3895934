import { z } from 'zod';

import type { Attack } from '../attack';
import { formatIsoDate } from '../time/calendar';
import { attackSchema } from './attackFormat';
import { BACKUP_VERSION, type BackupDiary, DIARY_ENTRY_NAME } from './backupDiary';
import { BackupError } from './backupError';
import {
  checkInSchema,
  documentSchema,
  formatSchema,
  medicationSchema,
  triggerSchema,
  versionSchema,
} from './diaryFormat';
import { checkAttackCount } from './limits';

const MAX_QUOTED_LENGTH = 48;

const NOT_A_BACKUP_MESSAGE =
  "This file isn't a Mitten backup. Choose the zip file that Mitten made, or the diary.json inside it.";

/** Everything but the attacks is validated. */
export type DiaryDocument = Omit<BackupDiary, 'attacks'> & { rawAttacks: unknown[] };

function getValueAtPath(root: unknown, path: readonly PropertyKey[]): unknown {
  return path.reduce((value, key) => (value as Record<PropertyKey, unknown> | null)?.[key], root);
}

function formatValue(value: unknown): string {
  if (value === undefined) return 'missing';
  const json = JSON.stringify(value);
  return json.length > MAX_QUOTED_LENGTH ? `${json.slice(0, MAX_QUOTED_LENGTH)}…` : json;
}

function createValueError(location: string, rule: string, value: unknown): BackupError {
  return new BackupError(`In ${location}, ${rule}, but it is ${formatValue(value)}.`);
}

function parseValue<Output>(schema: z.ZodType<Output>, input: unknown, location: string): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { path = [], message = 'is invalid' } = result.error.issues[0] ?? {};
  const fieldName = z.core.toDotPath(path) || 'the entry';
  throw createValueError(location, `${fieldName} ${message}`, getValueAtPath(input, path));
}

/** "attack 3 (2026-01-08)". The number counts from 1. */
function formatAttackLocation(rawAttack: unknown, index: number): string {
  const startedAt = getValueAtPath(rawAttack, ['startedAt']);
  const date = typeof startedAt === 'string' ? /^\d{4}-\d\d-\d\d/.exec(startedAt)?.[0] : undefined;
  return date === undefined ? `attack ${index + 1}` : `attack ${index + 1} (${date})`;
}

/** Returns a function that throws for a value which it has received before. */
function createUniquenessCheck(fieldName: string): (value: string, location: string) => void {
  const firstLocations = new Map<string, string>();
  return (value, location) => {
    const firstLocation = firstLocations.get(value);
    if (firstLocation !== undefined) {
      throw new BackupError(
        `In ${location}, ${fieldName} ${formatValue(value)} repeats that of ${firstLocation}.`,
      );
    }
    firstLocations.set(value, location);
  };
}

function parseItems<Item>(
  schema: z.ZodType<Item>,
  rawItems: unknown[],
  key: { itemName: string; fieldName: string; getValue: (item: Item) => string },
): Item[] {
  const checkUnique = createUniquenessCheck(key.fieldName);
  return rawItems.map((rawItem, index) => {
    const location = `${key.itemName} ${index + 1}`;
    const item = parseValue(schema, rawItem, location);
    checkUnique(key.getValue(item), location);
    return item;
  });
}

function parseJson(text: string): unknown {
  if (!/^\s*\{/.test(text)) throw new BackupError(NOT_A_BACKUP_MESSAGE);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BackupError(
      `${DIARY_ENTRY_NAME} is damaged or cut short, so it isn't valid JSON. Try another copy of the backup.`,
      { cause: error },
    );
  }
}

/** Throws a BackupError for the first invalid value. */
export function parseDiaryDocument(text: string): DiaryDocument {
  const json = parseJson(text);
  if (!formatSchema.safeParse(json).success) throw new BackupError(NOT_A_BACKUP_MESSAGE);
  const { version } = parseValue(versionSchema, json, DIARY_ENTRY_NAME);
  if (version > BACKUP_VERSION) {
    throw new BackupError(
      `This backup comes from a newer version of Mitten (format ${version}). Update Mitten, then restore it.`,
    );
  }

  const document = parseValue(documentSchema, json, DIARY_ENTRY_NAME);
  checkAttackCount(document.attacks.length);
  const idKey = { fieldName: 'id', getValue: (item: { id: string }) => item.id };
  return {
    exportedAtMs: document.exportedAt,
    settings: document.settings,
    triggers: parseItems(triggerSchema, document.triggers, { itemName: 'trigger', ...idKey }),
    medications: parseItems(medicationSchema, document.medications, {
      itemName: 'medication',
      ...idKey,
    }),
    checkIns: parseItems(checkInSchema, document.checkIns, {
      itemName: 'check-in',
      fieldName: 'date',
      getValue: (checkIn) => formatIsoDate(checkIn.day),
    }),
    rawAttacks: document.attacks,
  };
}

function createReferenceCheck(
  fieldName: string,
  listName: string,
  items: readonly { id: string }[],
): (ids: readonly string[], location: string) => void {
  const knownIds = new Set(items.map((item) => item.id));
  return (ids, location) => {
    const index = ids.findIndex((id) => !knownIds.has(id));
    if (index === -1) return;
    const rule = `${fieldName}[${index}] must be the id of one of the backup's ${listName}`;
    throw createValueError(location, rule, ids[index]);
  };
}

/** The parser records ids to detect duplicates, so call it once per attack. */
export function createAttackParser(
  document: DiaryDocument,
): (rawAttack: unknown, index: number) => Attack {
  const checkAttackId = createUniquenessCheck('id');
  const checkPhotoId = createUniquenessCheck('the photo id');
  const checkPhotoPath = createUniquenessCheck('the photo filePath');
  const checkTriggers = createReferenceCheck('triggerIds', 'triggers', document.triggers);
  const checkMedications = createReferenceCheck(
    'medicationIds',
    'medications',
    document.medications,
  );

  return (rawAttack, index) => {
    const location = formatAttackLocation(rawAttack, index);
    const attack = parseValue(attackSchema, rawAttack, location);
    checkAttackId(attack.id, location);
    checkTriggers(attack.triggerIds, location);
    checkMedications(attack.medicationIds, location);
    for (const photo of attack.photos) {
      checkPhotoId(photo.id, location);
      checkPhotoPath(photo.filePath, location);
    }
    return attack;
  };
}
