import { listDrafts } from '../../src/data/drafts';
import { deleteAttack } from '../../src/services/attacks/deleteAttack';
import { findResumableDraft } from '../../src/services/attacks/drafts';
import { startServices } from '../../src/services/startServices';
import { buildAttack, buildPhoto } from '../support/builders';
import { createTestServices } from '../support/device';
import { JPEG_BYTES } from '../support/fakes';
import { flushPromises } from '../support/flushPromises';
import { openFormStore } from './formStore';

async function openForm(attack?) {
  const { device, services } = await createTestServices({ attacks: attack ? [attack] : [] });
  return { device, services, getForm: await openFormStore(services, attack?.id) };
}

describe('the stored draft', () => {
  test('holds the last of several rapid changes', async () => {
    const { device, getForm } = await openForm();

    for (const notes of ['B', 'Bu', 'Bus']) getForm().changeAnswers({ notes });
    await flushPromises();

    expect(await device.runSql(listDrafts)).toMatchObject([{ answers: { notes: 'Bus' } }]);
  });

  test('is written without notifying subscribers', async () => {
    const { services, getForm } = await openForm();
    const listener = jest.fn();
    services.database.subscribe(listener);

    getForm().changeAnswers({ severity: 4 });
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  test('is deleted when the only change is undone', async () => {
    const { device, getForm } = await openForm();
    getForm().changeAnswers({ severity: 4 });

    getForm().changeAnswers({ severity: null });
    await flushPromises();

    expect(await device.runSql(listDrafts)).toEqual([]);
  });

  test('is not rewritten by a change that was queued before the save', async () => {
    const { device, getForm } = await openForm();
    getForm().changeAnswers({ zones: ['nose'] });
    getForm().changeAnswers({ severity: 4 });

    await getForm().saveForm();
    await flushPromises();

    expect(await device.runSql(listDrafts)).toEqual([]);
  });

  test('survives the draft of another form', async () => {
    const attack = buildAttack();
    const { services, getForm } = await openForm(attack);
    getForm().changeAnswers({ severity: 4 });

    const getNewForm = await openFormStore(services);
    getNewForm().changeAnswers({ severity: 9 });
    await getNewForm().discardForm();

    expect(await findResumableDraft(services)).toMatchObject({ attackId: attack.id });
  });

  test('is discarded with its photos once its attack is deleted', async () => {
    const attack = buildAttack();
    const { device, services, getForm } = await openForm(attack);
    await getForm().addPhotos('camera');
    await deleteAttack(services, attack.id);

    expect(await findResumableDraft(services)).toBeNull();
    expect(device.listFilePaths()).toEqual([]);
  });
});

describe('photos', () => {
  test('are re-encoded into storage without a temporary copy', async () => {
    const { device, getForm } = await openForm();

    await getForm().addPhotos('library');

    expect(device.photoSource.encodePhoto).toHaveBeenCalledWith(expect.any(String), 1600);
    expect(device.listFilePaths()).toEqual([getForm().draft.answers.photos[0].filePath]);
    expect(device.files.temporaryFiles.size).toBe(0);
  });

  test('stop at 6 when the picker returns more than requested', async () => {
    const { device, getForm } = await openForm(buildAttack({ photos: [buildPhoto()] }));
    const temporaryUris = Array.from({ length: 8 }, () =>
      device.files.createTemporaryFile(JPEG_BYTES),
    );
    device.photoSource.pickPhotos.mockResolvedValue({ status: 'picked', temporaryUris });

    await getForm().addPhotos('library');

    expect(getForm().draft.answers.photos).toHaveLength(6);
  });

  test('of a draft survive a restart', async () => {
    const { device, getForm } = await openForm();
    await getForm().addPhotos('camera');
    await flushPromises();

    await startServices(device);

    expect(device.listFilePaths()).toHaveLength(1);
  });

  test('taken while Android had ended the app join the draft at launch', async () => {
    const { device, getForm } = await openForm();
    device.photoSource.pickPhotos.mockReturnValue(new Promise(() => undefined));
    getForm().addPhotos('camera');
    await flushPromises();
    const pendingUri = device.files.createTemporaryFile(JPEG_BYTES);
    device.photoSource.getPendingPhotoUris.mockResolvedValue([pendingUri]);

    const getResumedForm = await openFormStore(await startServices(device));

    const [photo] = getResumedForm().draft.answers.photos;
    expect(device.listFilePaths()).toEqual([photo.filePath]);
  });

  test('leave no draft when the picker is cancelled', async () => {
    const { device, getForm } = await openForm();
    device.photoSource.pickPhotos.mockResolvedValue({ status: 'cancelled' });

    await getForm().addPhotos('camera');
    await flushPromises();

    expect(await device.runSql(listDrafts)).toEqual([]);
  });

  test('leave no file when removed before the save', async () => {
    const { device, getForm } = await openForm();
    await getForm().addPhotos('camera');

    getForm().removePhoto(getForm().draft.answers.photos[0]);
    await flushPromises();

    expect(device.listFilePaths()).toEqual([]);
  });

  test('leave no file when the form is discarded during their import', async () => {
    const { device, getForm } = await openForm();
    const pendingImport = getForm().addPhotos('camera');

    await getForm().discardForm();
    await pendingImport;

    expect(device.listFilePaths()).toEqual([]);
  });

  test('are as before when an edit that replaced one is discarded', async () => {
    const photo = buildPhoto();
    const { device, getForm } = await openForm(buildAttack({ photos: [photo] }));
    getForm().removePhoto(photo);
    await getForm().addPhotos('camera');

    await getForm().discardForm();

    expect(device.listFilePaths()).toEqual([photo.filePath]);
  });

  test('lose only the removed file when an edit is saved', async () => {
    const photos = [buildPhoto(), buildPhoto()];
    const { device, getForm } = await openForm(buildAttack({ photos }));
    getForm().removePhoto(photos[0]);

    await getForm().saveForm();

    expect(device.listFilePaths()).toEqual([photos[1].filePath]);
  });
});
