import { deleteAttack } from '../../src/services/attacks/deleteAttack';
import { listDraftPhotoPaths } from '../../src/services/attacks/drafts';
import { startServices } from '../../src/services/startServices';
import { buildAttack, buildPhoto } from '../support/builders';
import { createTestServices } from '../support/device';
import { flushPromises, listStoredPaths, openFormStore } from './formStore';

const ATTACK = buildAttack({ severity: 3, photos: [buildPhoto(), buildPhoto()] });
const BEFORE = [{ severity: 3, photoCount: 2 }];

const OPERATIONS = {
  save: {
    expectedAfter: [...BEFORE, { severity: 7, photoCount: 1 }],
    async run(services) {
      const getForm = await openFormStore(services);
      getForm().changeAnswers({ zones: ['nose'], severity: 7 });
      await getForm().addPhotos('camera');
      await getForm().saveForm();
    },
  },
  edit: {
    expectedAfter: [{ severity: 7, photoCount: 1 }],
    async run(services) {
      const getForm = await openFormStore(services, ATTACK.id);
      getForm().changeAnswers({ severity: 7 });
      await getForm().addPhotos('camera');
      for (const photo of ATTACK.photos) getForm().removePhoto(photo);
      await getForm().saveForm();
    },
  },
  discard: {
    expectedAfter: BEFORE,
    async run(services) {
      const getForm = await openFormStore(services, ATTACK.id);
      await getForm().addPhotos('camera');
      await getForm().addPhotos('camera');
      getForm().removePhoto(getForm().draft.answers.photos[2]);
      await getForm().discardForm();
    },
  },
  delete: { expectedAfter: [], run: (services) => deleteAttack(services, ATTACK.id) },
};

/** Fails the database and file steps that `shouldFail` selects, and returns the step count. */
async function runWithFault(device, services, operation, shouldFail) {
  const connection = await device.openConnection();
  const steps = [
    [connection, 'execute'],
    [connection, 'run'],
    [connection, 'select'],
    [device.files, 'importFile'],
    [device.files, 'deleteFile'],
  ];
  let stepCount = 0;
  const spies = steps.map(([target, method]) => {
    const runStep = target[method];
    return jest.spyOn(target, method).mockImplementation(async (...parameters) => {
      // SQLite rolls back an open transaction even when the process is killed.
      if (parameters[0] !== 'ROLLBACK' && shouldFail(stepCount++)) throw new Error('I/O error');
      return runStep(...parameters);
    });
  });
  await Promise.allSettled([operation.run(services)]);
  await flushPromises();
  spies.forEach((spy) => spy.mockRestore());
  return stepCount;
}

describe.each([
  ['a failure of one step', (faultIndex) => (stepIndex) => stepIndex === faultIndex],
  ['a kill at one step', (faultIndex) => (stepIndex) => stepIndex >= faultIndex],
])('after %s and a restart', (_, createFault) => {
  test.each(Object.entries(OPERATIONS))('%s leaves the diary whole', async (_, operation) => {
    for (let faultIndex = 0, stepCount = 1; faultIndex <= stepCount; faultIndex += 1) {
      const { device, services } = await createTestServices({ attacks: [ATTACK] });
      stepCount = await runWithFault(device, services, operation, createFault(faultIndex));

      await startServices(device);

      const attacks = await device.listAttacks();
      const summary = attacks.map(({ severity, photos }) => ({
        severity,
        photoCount: photos.length,
      }));
      const referencedPaths = new Set([
        ...attacks.flatMap(({ photos }) => photos.map((photo) => photo.filePath)),
        ...(await device.runSql(listDraftPhotoPaths)),
      ]);
      const hasFailed = faultIndex < stepCount;
      expect([operation.expectedAfter, ...(hasFailed ? [BEFORE] : [])]).toContainEqual(summary);
      expect(listStoredPaths(device)).toEqual([...referencedPaths].sort());
    }
  });
});
