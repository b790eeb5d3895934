import type { Draft } from '../domain/logging/draft';
import { defineStateEntry } from './appState';
import type { Sql } from './database';

/** Most recently changed first. Opening one form never replaces the draft of another. */
const draftsState = defineStateEntry<Draft[]>('attack_drafts');

export async function listDrafts(sql: Sql): Promise<Draft[]> {
  return (await draftsState.getValue(sql)) ?? [];
}

async function listOtherDrafts(sql: Sql, attackId: string): Promise<Draft[]> {
  return (await listDrafts(sql)).filter((draft) => draft.attackId !== attackId);
}

export async function upsertDraft(sql: Sql, draft: Draft): Promise<void> {
  await draftsState.setValue(sql, [draft, ...(await listOtherDrafts(sql, draft.attackId))]);
}

export async function deleteDraft(sql: Sql, attackId: string): Promise<void> {
  const otherDrafts = await listOtherDrafts(sql, attackId);
  await (otherDrafts.length > 0
    ? draftsState.setValue(sql, otherDrafts)
    : draftsState.clearValue(sql));
}
