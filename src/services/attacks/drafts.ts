import { findAttack } from '../../data/attackQueries';
import type { Sql } from '../../data/database';
import { deleteDraft, listDrafts } from '../../data/drafts';
import type { Draft } from '../../domain/logging/draft';
import { discardFiles, type StoredFileServices } from '../storedFiles';

export function getPhotoPaths(draft: Draft): string[] {
  return draft.answers.photos.map((photo) => photo.filePath);
}

/** The files that the clean-up at launch must keep, although no row refers to them. */
export async function listDraftPhotoPaths(sql: Sql): Promise<string[]> {
  return (await listDrafts(sql)).flatMap(getPhotoPaths);
}

/** Deletes `draft` and the photos that were added in it. Photos of the stored attack stay. */
export async function discardDraft(services: StoredFileServices, draft: Draft): Promise<void> {
  await services.database.writeSilently((sql) => deleteDraft(sql, draft.attackId));
  await discardFiles(services, getPhotoPaths(draft));
}

/** Returns the latest draft that can still be saved. It discards edits of deleted attacks. */
export async function findResumableDraft(services: StoredFileServices): Promise<Draft | null> {
  const { database } = services;
  for (const draft of await database.read(listDrafts)) {
    if (draft.isNew || (await database.read((sql) => findAttack(sql, draft.attackId)))) {
      return draft;
    }
    await discardDraft(services, draft);
  }
  return null;
}
