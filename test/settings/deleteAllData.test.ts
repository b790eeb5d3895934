import { defineStateEntry } from '../../src/data/appState';
import { deleteAllData } from '../../src/services/deleteAllData';
import { startServices } from '../../src/services/startServices';
import { stageFiles } from '../../src/services/storedFiles';
import {
  buildAttack,
  buildCheckIn,
  buildMedication,
  buildPhoto,
  buildTrigger,
} from '../support/builders';
import { createTestServices } from '../support/device';
import { dumpTables } from '../support/dumpTables';
import { JPEG_BYTES } from '../support/fakes';

const PRIVATE_TEXT = 'private-marker';

async function createFullDiary() {
  const { device, services } = await createTestServices({
    settings: { conditionType: 'secondary', appLockOn: true },
    attacks: [
      buildAttack({ notes: PRIVATE_TEXT, photos: [buildPhoto()] }),
      buildAttack({ source: 'watch' }),
    ],
    triggers: [buildTrigger({ label: PRIVATE_TEXT })],
    medications: [buildMedication({ name: PRIVATE_TEXT })],
    checkIns: [buildCheckIn('2026-01-17')],
  });
  await services.database.write((sql) => defineStateEntry('any_state').setValue(sql, PRIVATE_TEXT));
  await stageFiles(services, ['photos/draft.jpg']);
  device.files.storedFiles.set('photos/draft.jpg', JPEG_BYTES);
  device.files.createTemporaryFile(JPEG_BYTES);
  return { device, services };
}

test('leaves the rows of a new install, and the time of the wipe', async () => {
  const { device, services } = await createFullDiary();
  const newInstall = await createTestServices({ isFirstRun: true });

  await deleteAllData(services);

  expect(await device.runSql(dumpTables)).toEqual({
    ...(await newInstall.device.runSql(dumpTables)),
    app_state: [{ name: 'wiped_at_ms', json: String(device.clock.getNowMs()) }],
  });
});

test('deletes stored files, draft photos and caches', async () => {
  const { device, services } = await createFullDiary();

  await deleteAllData(services);

  expect([...device.files.storedFiles.keys(), ...device.files.temporaryFiles.keys()]).toEqual([]);
});

test('leaves no deleted text in the database file', async () => {
  const { device, services } = await createFullDiary();
  // Without secure_delete, only the compaction can remove the text.
  device.sqlite.exec('PRAGMA secure_delete = OFF');

  await deleteAllData(services);

  expect(Buffer.from(device.sqlite.export()).includes(PRIVATE_TEXT)).toBe(false);
});

test('reports an incomplete erasure, which the next launch completes', async () => {
  const { device, services } = await createFullDiary();
  jest.spyOn(device.files, 'deleteFile').mockRejectedValueOnce(new Error('file is busy'));
  expect(await deleteAllData(services)).toEqual({ isFullyErased: false });

  await startServices(device);

  expect(device.files.storedFiles.size).toBe(0);
});
