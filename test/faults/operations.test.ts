import { createMemoryReader } from '../../dev/node/memoryFileStore';
import { createEditDraft, createNewDraft, updateDraft } from '../../src/domain/logging/draft';
import { ALL_PDF_SECTIONS } from '../../src/domain/reports/pdfOptions';
import { deleteAttack } from '../../src/services/attacks/deleteAttack';
import { importPhoto } from '../../src/services/attacks/photos';
import { saveAttack } from '../../src/services/attacks/saveAttack';
import { createBackup } from '../../src/services/backup/createBackup';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { deleteAllData } from '../../src/services/deleteAllData';
import { createCsvReport } from '../../src/services/reports/createCsvReport';
import { createPdfReport } from '../../src/services/reports/createPdfReport';
import { deleteReport } from '../../src/services/reports/deleteReport';
import { startServices } from '../../src/services/startServices';
import { buildZip } from '../backup/support';
import {
  buildAttack,
  buildCheckIn,
  buildMedication,
  buildPhoto,
  buildRange,
  buildTrigger,
} from '../support/builders';
import { createTestDevice } from '../support/device';
import { dumpTables } from '../support/dumpTables';
import { JPEG_BYTES } from '../support/fakes';
import { injectFault } from './faultInjection';

const RANGE = buildRange('2026-01-01', '2026-01-18');
const trigger = buildTrigger();
const medication = buildMedication();
const storedAttack = buildAttack({
  photos: [buildPhoto(), buildPhoto()],
  triggerIds: [trigger.id],
  medicationIds: [medication.id],
});
let backupBytes;

beforeAll(async () => {
  const newerAttack = {
    ...storedAttack,
    updatedAtMs: storedAttack.updatedAtMs + 1,
    photos: [buildPhoto()],
  };
  backupBytes = await buildZip({
    triggers: [trigger, buildTrigger({ label: 'Swimming' })],
    medications: [medication],
    checkIns: [buildCheckIn('2026-01-17')],
    attacks: [newerAttack, buildAttack({ photos: [buildPhoto()] })],
  });
});

async function saveWithNewPhoto({ services, device }, draft, retainedPhotos) {
  const photo = await importPhoto(services, device.files.createTemporaryFile(JPEG_BYTES));
  await saveAttack(
    services,
    updateDraft(draft, { zones: ['nose'], photos: [...retainedPhotos, photo] }),
  );
}

const OPERATIONS = {
  save: (context) =>
    saveWithNewPhoto(context, createNewDraft('new-attack', storedAttack.startedAt), []),
  edit: (context) =>
    saveWithNewPhoto(context, createEditDraft(storedAttack), storedAttack.photos.slice(1)),
  delete: ({ services }) => deleteAttack(services, storedAttack.id),
  'PDF report': ({ services }) =>
    createPdfReport(services, { range: RANGE, sections: ALL_PDF_SECTIONS }),
  'CSV report': ({ services }) => createCsvReport(services, RANGE),
  'report deletion': ({ services, report }) => deleteReport(services, report),
  backup: ({ services }) => createBackup(services),
  restore: ({ services }) => restoreBackup(services, createMemoryReader(backupBytes)),
  'delete all': ({ services }) => deleteAllData(services),
};

/** Runs `operation` on the same diary each time, restarts, and returns what is stored. */
async function runAndRestart(operation, kind = 'error', faultIndex = Infinity) {
  let idCount = 0;
  const device = await createTestDevice({
    triggers: [trigger],
    medications: [medication],
    attacks: [storedAttack],
    dependencies: { createId: () => `id-${(idCount += 1)}` },
  });
  const fault = injectFault(device, kind, faultIndex);
  const services = await startServices(fault.dependencies);
  const report = await createCsvReport(services, RANGE);

  fault.enableFault();
  const [{ status }] = await Promise.allSettled([operation({ services, device, report })]);

  await fault.restartServices();
  const state = {
    tables: await device.runSql(dumpTables),
    files: Object.fromEntries(device.files.storedFiles),
    temporaryFileCount: device.files.temporaryFiles.size,
  };
  device.sqlite.close();
  return { status, state, stepCount: fault.getStepCount() };
}

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  test('leaves exactly the files that rows refer to', async () => {
    const { status, state } = await runAndRestart(operation);

    const referencedPaths = [...state.tables.photos, ...state.tables.reports].map(
      (row) => row.file_path,
    );
    expect(status).toBe('fulfilled');
    expect(Object.keys(state.files).sort()).toEqual(referencedPaths.sort());
  });

  test.each(['error', 'crash'])(
    'is applied fully or not at all, as it reports, with a fault of kind %s at each step',
    async (kind) => {
      const before = await runAndRestart(async () => undefined);
      const after = await runAndRestart(operation);
      expect(after.stepCount).toBeGreaterThan(0);

      for (let faultIndex = 0; faultIndex < after.stepCount; faultIndex += 1) {
        const { status, state } = await runAndRestart(operation, kind, faultIndex);
        const expectedState = status === 'fulfilled' ? after.state : before.state;
        expect({ faultIndex, state }).toEqual({ faultIndex, state: expectedState });
      }
    },
  );
});
