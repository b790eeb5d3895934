import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Sql } from '../../data/database';
import type { EpochDay } from '../../domain/time/calendar';
import {
  type CheckInAnswer,
  loadCheckInAnswer,
  updateCheckInAnswer,
} from '../../services/checkIns';
import { useTrackEvent } from '../useAnalytics';
import { type QueryResult, useQuery } from '../useQuery';
import { useServices } from '../useServices';
import { useErrorToast } from '../useToast';

export interface CheckInAnswerControls {
  query: QueryResult<CheckInAnswer>;
  updateAnswer: (changes: Partial<CheckInAnswer>) => void;
}

/** `day` must not change while the calling component is mounted: use it as the component's key. */
export function useCheckInAnswer(day: EpochDay): CheckInAnswerControls {
  const services = useServices();
  const showErrorToast = useErrorToast();
  const trackEvent = useTrackEvent();
  const query = useQuery(useCallback((sql: Sql) => loadCheckInAnswer(sql, day), [day]));
  // Overlays the query result, so that a tap shows at once and an earlier write cannot revert it.
  const [optimisticChanges, setOptimisticChanges] = useState<Partial<CheckInAnswer>>({});

  // Another screen can edit the same day while this one has no focus.
  useFocusEffect(useCallback(() => () => setOptimisticChanges({}), []));

  function updateAnswer(changes: Partial<CheckInAnswer>): void {
    setOptimisticChanges((previousChanges) => ({ ...previousChanges, ...changes }));
    updateCheckInAnswer(services, day, changes).then(
      () => {
        if (typeof changes.score === 'number') trackEvent('action:save_check_in');
      },
      (error: unknown) => {
        setOptimisticChanges({});
        showErrorToast(error, "Couldn't save your daily score.");
      },
    );
  }

  const data = query.data && { ...query.data, ...optimisticChanges };
  return { query: { ...query, data }, updateAnswer };
}
