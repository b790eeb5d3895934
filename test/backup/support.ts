import { strFromU8, strToU8, unzipSync } from 'fflate';

import { createMemoryReader, getFileBytes } from '../../dev/node/memoryFileStore';
import { listCheckIns } from '../../src/data/checkIns';
import { listMedications } from '../../src/data/medications';
import { getSettings } from '../../src/data/settings';
import { listTriggers } from '../../src/data/triggers';
import type { Attack } from '../../src/domain/attack';
import { encodeAttack } from '../../src/domain/backup/attackFormat';
import { ALL_DAYS } from '../../src/domain/time/calendar';
import { visitAttackBatches } from '../../src/services/attackBatches';
import { createBackup } from '../../src/services/backup/createBackup';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { buildCheckIn, buildMedication, buildTrigger } from '../support/builders';
import { createTestServices, type DeviceOptions } from '../support/device';

export type TestDiary = Awaited<ReturnType<typeof createTestServices>>;

export async function createZip({ device, services }: TestDiary) {
  const { filePath } = await createBackup(services);
  return getFileBytes(device.files.storedFiles, filePath);
}

/** Returns the backup of another phone, which holds `options`. */
export async function buildZip(options: DeviceOptions) {
  return createZip(await createTestServices(options));
}

/** Returns a backup of `attack` that also has settings, a trigger, a medication and a check-in. */
export function buildFullZip(attack: Attack) {
  return buildZip({
    settings: { unit: 'F' },
    attacks: [attack],
    triggers: [buildTrigger()],
    medications: [buildMedication()],
    checkIns: [buildCheckIn('2026-01-10')],
  });
}

export function extractDiaryJson(zipBytes: Uint8Array) {
  return unzipSync(zipBytes)['diary.json'];
}

export function parseDiaryJson(zipBytes: Uint8Array) {
  return JSON.parse(strFromU8(extractDiaryJson(zipBytes)));
}

/** Returns a diary.json that has only the required top-level fields. */
export function buildDiaryJson(attacks: Attack[], overrides: object = {}) {
  return strToU8(
    JSON.stringify({
      format: 'mitten-diary',
      version: 1,
      exportedAt: '2026-01-18T09:00:00Z',
      settings: {
        unit: 'C',
        weekStart: 1,
        locationOn: true,
        conditionType: null,
        analyticsOn: true,
      },
      triggers: [],
      medications: [],
      attacks: attacks.map(encodeAttack),
      ...overrides,
    }),
  );
}

export function restoreBytes({ services }: TestDiary, bytes: Uint8Array) {
  return restoreBackup(services, createMemoryReader(bytes));
}

export function listPhotoPaths({ device }: TestDiary) {
  return device.listFilePaths().filter((filePath) => filePath.startsWith('photos/'));
}

/** Returns what a backup preserves. A photo's bytes replace its filePath, which a restore renames. */
export async function readDiary({ device, services }: TestDiary) {
  const attacks: Attack[] = [];
  await visitAttackBatches(services.database, ALL_DAYS, (batch) => {
    attacks.push(...batch);
  });
  const { appLockOn, reminderOn, disclaimerAccepted, ...settings } =
    await device.runSql(getSettings);
  return {
    settings,
    triggers: await device.runSql(listTriggers),
    medications: await device.runSql(listMedications),
    checkIns: await device.runSql((sql) => listCheckIns(sql, ALL_DAYS)),
    attacks: attacks.map((attack) => ({
      ...attack,
      photos: attack.photos.map(({ filePath, ...photo }) => ({
        ...photo,
        bytes: Buffer.from(getFileBytes(device.files.storedFiles, filePath)).toString('hex'),
      })),
    })),
  };
}
