import { deleteAttack } from '../../src/services/attacks/deleteAttack';
import { listDraftPhotoPaths } from '../../src/services/attacks/drafts';
import { startServices } from '../../src/services/startServices';
import { openFormStore } from '../logging/formStore';
import { buildAttack, buildPhoto } from '../support/builders';
import { createTestDevice } from '../support/device';
import { flushPromises } from '../support/flushPromises';
import { injectFault } from './faultInjection';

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

/** Runs `operation` with a fault at step `faultIndex`, and restarts. */
async function runAndRestart(operation, kind, faultIndex) {
  const device = await createTestDevice({ attacks: [ATTACK] });
  const fault = injectFault(device, kind, faultIndex);
  const services = await startServices(fault.dependencies);

  fault.enableFault();
  await Promise.allSettled([operation.run(services)]);
  await flushPromises();
  await fault.restartServices();
  return { device, stepCount: fault.getStepCount() };
}

describe.each(['error', 'crash'])('after a fault of kind %s at each step and a restart', (kind) => {
  test.each(Object.entries(OPERATIONS))(
    '%s leaves rows and files consistent',
    async (_, operation) => {
      const { stepCount } = await runAndRestart(operation, 'error', Infinity);
      expect(stepCount).toBeGreaterThan(0);

      // The last faultIndex is past the last step, so that run has no fault.
      for (let faultIndex = 0; faultIndex <= stepCount; faultIndex += 1) {
        const { device } = await runAndRestart(operation, kind, faultIndex);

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
        expect(device.listFilePaths()).toEqual([...referencedPaths].sort());
      }
    },
  );
});
