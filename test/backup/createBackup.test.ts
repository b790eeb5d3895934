import { strFromU8, unzipSync } from 'fflate';

import { upsertAttacks } from '../../src/data/attackWrites';
import { upsertTriggers } from '../../src/data/triggers';
import { createBackup } from '../../src/services/backup/createBackup';
import { writeBackup } from '../../src/services/backup/writeBackup';
import { startServices } from '../../src/services/startServices';
import { buildAttack, buildPhoto, buildTrigger } from '../support/builders';
import { createTestServices } from '../support/device';
import { buildZip, createZip, parseDiaryJson, restoreBytes } from './support';

test('writes diary.json, attacks.csv and each photo', async () => {
  const photo = buildPhoto({ filePath: 'photos/local-name.jpg' });

  const zipBytes = await buildZip({ attacks: [buildAttack({ photos: [photo] })] });

  expect(Object.keys(unzipSync(zipBytes))).toEqual([
    'diary.json',
    'attacks.csv',
    `photos/${photo.id}.jpg`,
  ]);
});

test('includes attacks dated before 1970 and in the future, in both text files', async () => {
  const attacks = ['1969-12-30T08:00:00Z', '2031-01-01T08:00:00Z'].map((startedAt) =>
    buildAttack({ startedAt }),
  );

  const zipBytes = await buildZip({ attacks });

  expect(parseDiaryJson(zipBytes).attacks).toHaveLength(2);
  expect(strFromU8(unzipSync(zipBytes)['attacks.csv'])).toMatch(/1969-12-30.*\r\n.*2031-01-01/);
});

test('omits the device-bound settings', async () => {
  const zipBytes = await buildZip({ settings: { appLockOn: true, reminderOn: true } });

  expect(Object.keys(parseDiaryJson(zipBytes).settings).join()).not.toMatch(
    /appLockOn|reminderOn|disclaimerAccepted/,
  );
});

test('counts a missing photo file and writes the others', async () => {
  const photos = [buildPhoto(), buildPhoto()];
  const { device, services } = await createTestServices({ attacks: [buildAttack({ photos })] });
  device.files.storedFiles.delete(photos[0].filePath);

  const backup = await createBackup(services);

  expect(backup).toMatchObject({ attackCount: 1, photoCount: 1, missingPhotoCount: 1 });
});

test('excludes a write that is queued between two batches', async () => {
  const attacks = Array.from({ length: 501 }, () => buildAttack());
  const { device, services } = await createTestServices({ attacks });
  const trigger = buildTrigger();
  const lateAttack = buildAttack({ startedAt: '2026-01-18T11:00:00Z', triggerIds: [trigger.id] });
  let pendingWrite: Promise<void> | undefined;

  const { filePath } = await createBackup(services, () => {
    pendingWrite ??= services.database.write(async (sql) => {
      await upsertTriggers(sql, [trigger]);
      await upsertAttacks(sql, [lateAttack]);
    });
  });
  await pendingWrite;

  const zipBytes = device.files.storedFiles.get(filePath);
  expect(await restoreBytes(await createTestServices(), zipBytes)).toMatchObject({
    addedAttackCount: 501,
  });
  expect(strFromU8(unzipSync(zipBytes)['attacks.csv'])).not.toContain(lateAttack.id);
});

test('passes a large photo to the writer in bounded chunks', async () => {
  const photo = buildPhoto();
  const { device, services } = await createTestServices({
    attacks: [buildAttack({ photos: [photo] })],
  });
  device.files.storedFiles.set(photo.filePath, new Uint8Array(2_000_000));
  const chunkLengths: number[] = [];
  const write = async (bytes: Uint8Array) => {
    chunkLengths.push(bytes.length);
  };

  await writeBackup(services, { write, close: jest.fn() }, 0);

  // A chunk is 256 KiB of the photo, plus its Deflate block headers.
  expect(Math.max(...chunkLengths)).toBeLessThan(257 * 1024);
});

test('rejects a diary of 100,001 attacks, which a restore would reject', async () => {
  const { device, services } = await createTestServices();
  device.sqlite.exec(`
    WITH RECURSIVE numbers(n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM numbers WHERE n < 100000)
    INSERT INTO attacks (id, started_at_ms, utc_offset_minutes, local_day, created_at_ms,
      updated_at_ms, source, incomplete, zone_mask, color_mask, temp_status, notes)
    SELECT n, 0, 0, 0, 0, 0, 'phone', 0, 1, 0, 'off', '' FROM numbers`);

  await expect(createBackup(services)).rejects.toThrow('This diary has 100,001 attacks');
});

test('leaves no file when a read fails', async () => {
  const { device, services } = await createTestServices({ attacks: [buildAttack()] });
  device.failStatements(/FROM check_ins/);

  await expect(createBackup(services)).rejects.toThrow('disk is full');

  expect(device.listFilePaths()).toEqual([]);
});

test('keeps the file until the next launch', async () => {
  const { device, services } = await createTestServices();
  await createBackup(services);
  expect(device.listFilePaths()).toEqual(['backups/mitten-backup-2026-01-18.zip']);

  await startServices(device);

  expect(device.listFilePaths()).toEqual([]);
});

test('deletes the previous backup file', async () => {
  const diary = await createTestServices();
  await createZip(diary);
  diary.device.clock.setTime('2026-01-19T12:00:00Z');

  await createZip(diary);

  expect(diary.device.listFilePaths()).toEqual(['backups/mitten-backup-2026-01-19.zip']);
});
