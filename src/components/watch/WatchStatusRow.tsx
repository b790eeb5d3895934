import type { ReactElement } from 'react';

import { useDateFormatter, useToday } from '../../hooks/useEnvironment';
import { useWatchStatus } from '../../hooks/useWatchStatus';
import { ListRow } from '../common/ListRow';

const STATUS_TEXTS = {
  not_paired: { value: 'Not paired', hint: 'Pair a watch to log attacks from your wrist.' },
  not_installed: {
    value: 'Not installed',
    hint: 'Open the Watch app on this iPhone and install Mitten.',
  },
  ready: { value: 'Ready', hint: 'Tap "Attack now" on your watch and it appears in your diary.' },
};

export function WatchStatusRow(): ReactElement | null {
  const { status, syncedAt } = useWatchStatus();
  const { formatRelativeTime } = useDateFormatter();
  const today = useToday();
  if (status === 'unsupported') return null;

  const { value, hint } = STATUS_TEXTS[status];
  const description =
    status === 'ready' && syncedAt ? `Last sync: ${formatRelativeTime(syncedAt, today)}` : hint;
  return (
    <ListRow icon="watch-outline" title="Apple Watch" value={value} description={description} />
  );
}
