import { useStore } from 'zustand';

import { findAttackTimer } from '../data/quickLog';
import { type AttackTimer, isTimerExpired } from '../domain/quickLog';
import { useQuery } from './useQuery';
import { useRuntime } from './useServices';

export interface InProgressAttack extends AttackTimer {
  isExpired: boolean;
}

export function useInProgressAttack(): InProgressAttack | null {
  const { data: timer = null } = useQuery(findAttackTimer);
  // Selecting the flag in place of the time keeps each clock tick from re-rendering the Diary.
  const isExpired = useStore(
    useRuntime().environmentStore,
    ({ now }) => timer !== null && isTimerExpired(timer, now.epochMs),
  );
  return timer && { ...timer, isExpired };
}
