import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { SqlTask } from '../data/database';
import { useServices } from './useServices';

export interface QueryResult<Data> {
  /** Undefined until the first result. It keeps the previous result while the next one loads. */
  data: Data | undefined;
  hasFailed: boolean;
  reload: () => void;
}

/**
 * Runs `query` when its screen gains focus and after each write while it has focus, so a hidden
 * screen adds nothing to the cost of a save. `query` must have a stable identity (useCallback).
 */
export function useQuery<Data>(query: SqlTask<Data>): QueryResult<Data> {
  const { database, logError } = useServices();
  const [state, setState] = useState<Omit<QueryResult<Data>, 'reload'>>({
    data: undefined,
    hasFailed: false,
  });
  const latestRequestId = useRef(0);

  const reload = useCallback(() => {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    database.read(query).then(
      (data) => {
        if (requestId === latestRequestId.current) setState({ data, hasFailed: false });
      },
      (error: unknown) => {
        logError(error);
        if (requestId === latestRequestId.current) setState({ data: undefined, hasFailed: true });
      },
    );
  }, [database, logError, query]);

  useFocusEffect(
    useCallback(() => {
      reload();
      const unsubscribe = database.subscribe(reload);
      return () => {
        unsubscribe();
        latestRequestId.current += 1;
      };
    }, [database, reload]),
  );

  return { ...state, reload };
}
