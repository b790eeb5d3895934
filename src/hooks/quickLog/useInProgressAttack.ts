import { useStore } from 'zustand';

import { findAttackTimer } from '../../data/quickLog';
import { type AttackTimer, isDuplicateTap, isTimerExpired } from '../../domain/quickLog';
import { useQuery } from '../useQuery';
import { useRuntime } from '../useServices';

export interface InProgressAttack extends AttackTimer {
  /** True while another "Attack now" would be a duplicate tap. */
  isJustLogged: boolean;
  isExpired: boolean;
}

export function useInProgressAttack(): InProgressAttack | null {
  const { environmentStore } = useRuntime();
  const { data: timer = null } = useQuery(findAttackTimer);
  // Selecting flags instead of the time keeps each clock tick from re-rendering the Diary.
  const isJustLogged = useStore(
    environmentStore,
    ({ now }) => timer !== null && isDuplicateTap(timer.attack, now.epochMs),
  );
  const isExpired = useStore(
    environmentStore,
    ({ now }) => timer !== null && isTimerExpired(timer, now.epochMs),
  );
  return timer && { ...timer, isJustLogged, isExpired };
}
