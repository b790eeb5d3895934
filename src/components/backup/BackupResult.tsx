import type { ReactElement } from 'react';

import { formatCount } from '../../domain/text';
import type { BackupSummary } from '../../services/backup/writeBackup';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { InlineMessage } from '../common/InlineMessage';

export function BackupResult({ summary }: { summary: BackupSummary }): ReactElement {
  const { attackCount, photoCount, missingPhotoCount } = summary;
  return (
    <EmptyState
      icon="archive-outline"
      title="Your backup is ready"
      message={`It holds ${formatCount(attackCount, 'attack')} and ${formatCount(photoCount, 'photo')}. Mitten doesn't keep the file, so save it somewhere off this phone.`}
    >
      {missingPhotoCount > 0 && (
        <Card tone="accent">
          <InlineMessage
            message={`${formatCount(missingPhotoCount, 'photo')} couldn't be found on this phone. Everything else is in the backup.`}
          />
        </Card>
      )}
    </EmptyState>
  );
}
