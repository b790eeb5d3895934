import { createContext, useCallback, useContext, useState } from 'react';
import { useStore } from 'zustand';

import type { Sql } from '../../data/database';
import type { Answers } from '../../domain/logging/draft';
import { type AttackFormData, loadAttackForm } from '../../services/attacks/loadAttackForm';
import type { AttackFormState, AttackFormStore } from '../../stores/attackFormStore';
import { type QueryResult, useQuery } from '../useQuery';

export const AttackFormContext = createContext<AttackFormStore | null>(null);

export function useFormStore(): AttackFormStore {
  const store = useContext(AttackFormContext);
  if (!store) throw new Error('useFormStore requires an AttackFormContext provider');
  return store;
}

export function useFormState<Value>(selectValue: (state: AttackFormState) => Value): Value {
  return useStore(useFormStore(), selectValue);
}

/** Like `useState` for one answer. The caller re-renders only when that answer changes. */
export function useAnswer<Field extends keyof Answers>(
  field: Field,
): [Answers[Field], (value: Answers[Field]) => void] {
  const answer = useFormState((state) => state.draft.answers[field]);
  const changeAnswers = useFormState((state) => state.changeAnswers);
  return [answer, (value) => changeAnswers({ [field]: value })];
}

/** Keeps the last data when a reload fails or finds no attack, so an open form never closes. */
export function useAttackFormData(
  attackId: string | undefined,
): QueryResult<AttackFormData | null> {
  const query = useQuery(useCallback((sql: Sql) => loadAttackForm(sql, attackId), [attackId]));
  const [lastData, setLastData] = useState<AttackFormData>();
  if (query.data && query.data !== lastData) setLastData(query.data);
  return lastData ? { ...query, data: lastData, hasFailed: false } : query;
}
