import { useEffect, useState } from 'react';

import { watchSyncedAtMsState } from '../data/watchEntries';
import { createZonedTime } from '../domain/time/timeZone';
import type { ZonedTime } from '../domain/time/zonedTime';
import type { WatchStatus } from '../services/ports/watch';
import { useQuery } from './useQuery';
import { useServices } from './useServices';

/** `status` is `unsupported` until the link has answered. */
export function useWatchStatus(): { status: WatchStatus; syncedAt: ZonedTime | null } {
  const { watchLink, clock, logError } = useServices();
  const [status, setStatus] = useState<WatchStatus>('unsupported');
  const { data: syncedAtMs = null } = useQuery(watchSyncedAtMsState.getValue);

  useEffect(() => {
    function refreshStatus(): void {
      watchLink.getStatus().then(setStatus, logError);
    }
    refreshStatus();
    return watchLink.subscribe(refreshStatus);
  }, [logError, watchLink]);

  return {
    status,
    syncedAt: syncedAtMs === null ? null : createZonedTime(syncedAtMs, clock.getTimeZone()),
  };
}
