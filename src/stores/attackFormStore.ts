import { createStore, type StoreApi } from 'zustand';

import { deleteDraft, upsertDraft } from '../data/drafts';
import { MAX_PHOTO_COUNT, type Photo } from '../domain/attack';
import {
  type Answers,
  createEditDraft,
  createNewDraft,
  type Draft,
  hasChanges,
  rebaseDraft,
  updateDraft,
} from '../domain/logging/draft';
import {
  type DraftErrors,
  findFirstInvalidField,
  type ValidatedField,
  validateDraft,
} from '../domain/logging/validation';
import { discardDraft } from '../services/attacks/drafts';
import type { AttackFormData } from '../services/attacks/loadAttackForm';
import { importPhoto, type PhotoServices } from '../services/attacks/photos';
import { saveAttack, type SaveOutcome, type SaveServices } from '../services/attacks/saveAttack';
import { getCurrentTime } from '../services/currentTime';
import type { PhotoOrigin, PhotoPickResult } from '../services/ports/photos';
import { createSerialRunner } from '../services/scheduling';
import { discardFiles } from '../services/storedFiles';

type FormServices = PhotoServices & SaveServices;
type FormSource = Pick<AttackFormData, 'storedAttack' | 'storedDraft'>;

export interface AttackFormState {
  draft: Draft;
  /** True when the form opened with a stored draft that has changes. */
  isResumed: boolean;
  /** Null until the first validation. From then on it follows each change. */
  errors: DraftErrors | null;
  /** Input is accepted and persisted only while `editing`. */
  status: 'editing' | 'saving' | 'closed';
  isAddingPhotos: boolean;
  changeAnswers: (changes: Partial<Answers>) => void;
  addPhotos: (origin: PhotoOrigin) => Promise<PhotoPickResult['status']>;
  removePhoto: (photo: Photo) => void;
  /** Shows the hints, and returns the first invalid field. */
  validateForm: () => ValidatedField | undefined;
  saveForm: () => Promise<SaveOutcome>;
  discardForm: () => Promise<void>;
}

export type AttackFormStore = StoreApi<AttackFormState>;

function openDraft(services: FormServices, { storedAttack, storedDraft }: FormSource): Draft {
  if (storedAttack) {
    return storedDraft ? rebaseDraft(storedDraft, storedAttack) : createEditDraft(storedAttack);
  }
  return storedDraft ?? createNewDraft(services.createId(), getCurrentTime(services.clock));
}

/** The state of one open log form. Each change is persisted, so that it survives termination. */
export function createAttackFormStore(services: FormServices, source: FormSource): AttackFormStore {
  const initialDraft = openDraft(services, source);
  const isIncomplete = source.storedAttack?.incomplete ?? false;
  const findErrors = (draft: Draft): DraftErrors =>
    validateDraft(draft, { nowMs: services.clock.getNowMs(), isIncomplete });

  return createStore<AttackFormState>((setState, getState) => {
    async function persistDraft(): Promise<void> {
      const { draft, status, isAddingPhotos } = getState();
      if (status !== 'editing') return;
      // Android may end the app behind the picker. Even an unchanged draft then receives the photo.
      await services.database.writeSilently((sql) =>
        isAddingPhotos || hasChanges(draft)
          ? upsertDraft(sql, draft)
          : deleteDraft(sql, draft.attackId),
      );
    }
    const requestPersist = createSerialRunner(persistDraft, services.logError);

    function changeAnswers(changes: Partial<Answers>): void {
      const { draft, errors, status } = getState();
      if (status !== 'editing') return;
      const nextDraft = updateDraft(draft, changes);
      setState({ draft: nextDraft, errors: errors && findErrors(nextDraft) });
      requestPersist();
    }

    const getPhotos = (): Photo[] => getState().draft.answers.photos;

    async function appendPhoto(temporaryUri: string): Promise<void> {
      const photo = await importPhoto(services, temporaryUri);
      if (getState().status === 'editing') changeAnswers({ photos: [...getPhotos(), photo] });
      else await discardFiles(services, [photo.filePath]);
    }

    return {
      draft: initialDraft,
      isResumed: hasChanges(initialDraft),
      errors: null,
      status: 'editing',
      isAddingPhotos: false,
      changeAnswers,

      async addPhotos(origin) {
        const maxCount = MAX_PHOTO_COUNT - getPhotos().length;
        setState({ isAddingPhotos: true });
        try {
          await persistDraft();
          const result = await services.photoSource.pickPhotos(origin, maxCount);
          // Some Android pickers ignore maxCount.
          const uris = result.status === 'picked' ? result.temporaryUris.slice(0, maxCount) : [];
          for (const uri of uris) await appendPhoto(uri);
          return result.status;
        } finally {
          setState({ isAddingPhotos: false });
          requestPersist();
        }
      },

      removePhoto(photo) {
        if (getState().status !== 'editing') return;
        changeAnswers({ photos: getPhotos().filter(({ id }) => id !== photo.id) });
        // The stored draft must stop referring to the file before the file is deleted.
        // If that write fails, the file stays staged for a later launch to delete.
        persistDraft().then(() => discardFiles(services, [photo.filePath]), services.logError);
      },

      validateForm() {
        const errors = findErrors(getState().draft);
        setState({ errors });
        return findFirstInvalidField(errors);
      },

      async saveForm() {
        setState({ status: 'saving' });
        try {
          const outcome = await saveAttack(services, getState().draft);
          setState({ status: 'closed' });
          return outcome;
        } catch (error) {
          setState({ status: 'editing' });
          requestPersist();
          throw error;
        }
      },

      discardForm() {
        setState({ status: 'closed' });
        return discardDraft(services, getState().draft);
      },
    };
  });
}
