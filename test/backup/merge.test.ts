import { deleteAttackRow } from '../../src/data/attackWrites';
import { getSettings } from '../../src/data/settings';
import { listTriggers } from '../../src/data/triggers';
import { createTemperature } from '../../src/domain/temperature';
import { BUILT_IN_TRIGGERS } from '../../src/domain/trigger';
import {
  buildAttack,
  buildCheckIn,
  buildMedication,
  buildPhoto,
  buildTrigger,
} from '../support/builders';
import { createTestServices, type DeviceOptions } from '../support/device';
import { dumpTables } from '../support/dumpTables';
import {
  buildDiaryJson,
  buildZip,
  extractDiaryJson,
  listPhotoPaths,
  readDiary,
  restoreBytes,
} from './support';

async function mergeDiaries(stored: DeviceOptions, backup: DeviceOptions) {
  const diary = await createTestServices(stored);
  const summary = await restoreBytes(diary, await buildZip(backup));
  return { ...diary, summary, merged: await readDiary(diary) };
}

const getIds = (items: { id: string }[]) => items.map((item) => item.id);

describe.each([
  ['later', 2000, 9],
  ['equal', 1000, 1],
  ['earlier', 500, 1],
])('with a backup updatedAt that is %s', (_, updatedAtMs, expectedValue) => {
  test(`an attack has severity ${expectedValue}`, async () => {
    const attack = buildAttack({ updatedAtMs: 1000, severity: 1 });

    const { merged } = await mergeDiaries(
      { attacks: [attack] },
      { attacks: [{ ...attack, updatedAtMs, severity: 9 }] },
    );

    expect(merged.attacks).toMatchObject([{ severity: expectedValue }]);
  });

  test(`a check-in has score ${expectedValue}`, async () => {
    const { merged } = await mergeDiaries(
      { checkIns: [buildCheckIn('2026-01-10', { updatedAtMs: 1000, score: 1 })] },
      { checkIns: [buildCheckIn('2026-01-10', { updatedAtMs, score: 9 })] },
    );

    expect(merged.checkIns).toMatchObject([{ score: expectedValue }]);
  });

  test(`a medication has dose ${expectedValue}`, async () => {
    const medication = buildMedication({ updatedAtMs: 1000, dose: '1' });

    const { merged } = await mergeDiaries(
      { medications: [medication] },
      { medications: [{ ...medication, updatedAtMs, dose: '9' }] },
    );

    expect(merged.medications).toMatchObject([{ dose: String(expectedValue) }]);
  });
});

test('keeps an attack that the backup lacks', async () => {
  const { merged } = await mergeDiaries({ attacks: [buildAttack()] }, { attacks: [buildAttack()] });

  expect(merged.attacks).toHaveLength(2);
});

test('changes no row and no file on a second restore', async () => {
  const trigger = buildTrigger();
  const zipBytes = await buildZip({
    attacks: [buildAttack({ photos: [buildPhoto()], triggerIds: [trigger.id] })],
    triggers: [trigger],
    medications: [buildMedication()],
    checkIns: [buildCheckIn('2026-01-10')],
  });
  const diary = await createTestServices();
  await restoreBytes(diary, zipBytes);
  const expectedTables = await diary.device.runSql(dumpTables);
  const expectedFiles = listPhotoPaths(diary);

  await restoreBytes(diary, zipBytes);

  expect(await diary.device.runSql(dumpTables)).toEqual(expectedTables);
  expect(listPhotoPaths(diary)).toEqual(expectedFiles);
});

test('restores a deleted watch entry and removes its tombstone', async () => {
  const attack = buildAttack({ source: 'watch' });
  const diary = await createTestServices({ attacks: [attack] });
  await diary.device.runSql((sql) => deleteAttackRow(sql, attack.id));

  await restoreBytes(diary, buildDiaryJson([attack]));

  expect(await diary.device.runSql(dumpTables)).toMatchObject({
    attacks: [{ id: attack.id }],
    deleted_watch_entries: [],
  });
});

describe('triggers', () => {
  test('maps a label that differs in letter case to the stored trigger', async () => {
    const storedTrigger = buildTrigger({ label: 'Kälte' });
    const backupTrigger = buildTrigger({ label: 'KÄLTE' });

    const { merged } = await mergeDiaries(
      { triggers: [storedTrigger] },
      { triggers: [backupTrigger], attacks: [buildAttack({ triggerIds: [backupTrigger.id] })] },
    );

    expect(merged.attacks[0].triggerIds).toEqual([storedTrigger.id]);
    expect(merged.triggers).toEqual([...BUILT_IN_TRIGGERS, storedTrigger]);
  });

  test('links a trigger once when one id and one label both match it', async () => {
    const trigger = buildTrigger({ label: 'Wind' });
    const triggers = [{ ...trigger, label: 'Breeze' }, buildTrigger({ label: 'Wind' })];

    const { merged } = await mergeDiaries(
      { triggers: [trigger] },
      { triggers, attacks: [buildAttack({ triggerIds: getIds(triggers) })] },
    );

    expect(merged.attacks[0].triggerIds).toEqual([trigger.id]);
  });

  test.each([
    ['applies the archived flag to an empty diary', [], true],
    ['keeps the archived flag of a diary with attacks', [buildAttack()], false],
  ])('%s', async (_, attacks, archived) => {
    const { device } = await mergeDiaries(
      { attacks },
      { triggers: [{ ...BUILT_IN_TRIGGERS[0], archived: true }] },
    );

    expect((await device.runSql(listTriggers))[0]).toEqual({ ...BUILT_IN_TRIGGERS[0], archived });
  });
});

describe('settings', () => {
  test('are applied to an empty diary', async () => {
    const settings = { unit: 'F', weekStart: 0, analyticsOn: false } as const;

    const { merged } = await mergeDiaries({}, { settings });

    expect(merged.settings).toMatchObject(settings);
  });

  test.each([
    ['an attack', { attacks: [buildAttack()] }],
    ['a check-in', { checkIns: [buildCheckIn('2026-01-10')] }],
  ])('are ignored when the diary has %s', async (_, stored) => {
    const { merged } = await mergeDiaries(stored, { settings: { unit: 'F' } });

    expect(merged.settings.unit).toBe('C');
  });

  test('that are device-bound are ignored when a file has them', async () => {
    const diary = await createTestServices({ isFirstRun: true });
    const storedSettings = await diary.device.runSql(getSettings);
    const settings = {
      ...storedSettings,
      appLockOn: true,
      reminderOn: true,
      disclaimerAccepted: true,
    };

    await restoreBytes(diary, buildDiaryJson([], { settings }));

    expect(await diary.device.runSql(getSettings)).toEqual(storedSettings);
  });
});

describe('temperature', () => {
  async function restoreTemperature(...parameters: Parameters<typeof createTemperature>) {
    const diary = await createTestServices();
    const attack = buildAttack({ temperature: createTemperature(...parameters) });
    await restoreBytes(diary, buildDiaryJson([attack]));
    return (await diary.device.listAttacks())[0].temperature;
  }

  test('rounds coordinates to 2 decimal places', async () => {
    const coordinates = { lat: 51.481583, lon: -3.17909 };

    const temperature = await restoreTemperature('captured', { tempC: 2, coordinates });

    expect(temperature.coordinates).toEqual({ lat: 51.48, lon: -3.18 });
  });

  test('keeps the coordinates and retry period of a pending capture', async () => {
    const fields = { coordinates: { lat: 60.17, lon: 24.94 }, requestedAtMs: 1000 };

    expect(await restoreTemperature('pending', fields)).toMatchObject({
      status: 'pending',
      ...fields,
    });
  });

  test('fails a pending capture that has no coordinates', async () => {
    expect(await restoreTemperature('pending', { requestedAtMs: 1000 })).toEqual(
      createTemperature('failed', { failure: 'no_location' }),
    );
  });
});

describe('photos', () => {
  test('reports the photos of a bare diary.json as missing and restores the attack', async () => {
    const diary = await createTestServices();

    const summary = await restoreBytes(
      diary,
      buildDiaryJson([buildAttack({ photos: [buildPhoto(), buildPhoto()] })]),
    );

    expect(summary).toMatchObject({ addedAttackCount: 1, missingPhotoCount: 2 });
    expect(await diary.device.listAttacks()).toMatchObject([{ photos: [] }]);
  });

  test.each([
    ['lists it without its file', true],
    ['does not list it', false],
  ])('keeps a stored photo when a newer version %s', async (_, isListed) => {
    const attack = buildAttack({ photos: [buildPhoto()] });
    const diary = await createTestServices({ attacks: [attack] });
    const newerAttack = { ...attack, updatedAtMs: attack.updatedAtMs + 1, severity: 5 };

    await restoreBytes(
      diary,
      buildDiaryJson([{ ...newerAttack, photos: isListed ? attack.photos : [] }]),
    );

    expect(await diary.device.listAttacks()).toEqual([newerAttack]);
    expect(listPhotoPaths(diary)).toEqual([attack.photos[0].filePath]);
  });

  test('adds a photo that an earlier restore of the same version lacked', async () => {
    const photo = buildPhoto();
    const zipBytes = await buildZip({ attacks: [buildAttack({ photos: [photo] })] });
    const diary = await createTestServices();
    await restoreBytes(diary, extractDiaryJson(zipBytes));

    await restoreBytes(diary, zipBytes);

    expect(getIds((await readDiary(diary)).attacks[0].photos)).toEqual([photo.id]);
  });

  test('does not add a photo that a later edit removed', async () => {
    const attack = buildAttack({ photos: [buildPhoto()] });

    const { merged } = await mergeDiaries(
      { attacks: [{ ...attack, updatedAtMs: attack.updatedAtMs + 1, photos: [] }] },
      { attacks: [attack] },
    );

    expect(merged.attacks[0].photos).toEqual([]);
  });

  test('skips the backup photos that would exceed 6 on one attack', async () => {
    const attack = buildAttack({ photos: Array.from({ length: 5 }, () => buildPhoto()) });
    const backupPhotos = [buildPhoto(), buildPhoto()];

    const { merged, summary } = await mergeDiaries(
      { attacks: [attack] },
      { attacks: [{ ...attack, updatedAtMs: attack.updatedAtMs + 1, photos: backupPhotos }] },
    );

    expect(getIds(merged.attacks[0].photos)).toEqual(getIds([backupPhotos[0], ...attack.photos]));
    expect(summary.skippedPhotoCount).toBe(1);
  });

  test('skips a photo whose id belongs to another stored attack', async () => {
    const photos = [buildPhoto()];

    const { summary } = await mergeDiaries(
      { attacks: [buildAttack({ photos })] },
      { attacks: [buildAttack({ photos })] },
    );

    expect(summary).toMatchObject({ addedAttackCount: 1, skippedPhotoCount: 1 });
  });
});
