import type { AttackFields } from '../domain/attack';
import { type AttackTimer, getAttackTimer, type QuickLog } from '../domain/quickLog';
import { defineStateEntry } from './appState';
import { findAttack } from './attackQueries';
import type { Sql } from './database';

export const quickLogState = defineStateEntry<QuickLog>('quick_log');

/** Returns null when there is no quick log, or its attack has been deleted. */
export async function findQuickLog(
  sql: Sql,
): Promise<{ quickLog: QuickLog; attack: AttackFields } | null> {
  const quickLog = await quickLogState.getValue(sql);
  if (quickLog === null) return null;
  const attack = await findAttack(sql, quickLog.attackId);
  return attack && { quickLog, attack };
}

export async function findAttackTimer(sql: Sql): Promise<AttackTimer | null> {
  const latest = await findQuickLog(sql);
  return latest && getAttackTimer(latest.quickLog, latest.attack);
}

export async function updateQuickLog(sql: Sql, changes: Partial<QuickLog>): Promise<void> {
  const quickLog = await quickLogState.getValue(sql);
  if (quickLog !== null) await quickLogState.setValue(sql, { ...quickLog, ...changes });
}
