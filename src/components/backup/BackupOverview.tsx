import type { ReactElement } from 'react';

import { getLocalDay } from '../../domain/time/zonedTime';
import { useDateFormatter } from '../../hooks/useEnvironment';
import type { BackupStatus } from '../../services/backup/backupStatus';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ContentsCard } from './ContentsCard';
import { IconLine } from './IconLine';

export function BackupOverview({ status }: { status: BackupStatus }): ReactElement {
  const { formatDay } = useDateFormatter();
  const { lastBackupTime } = status;
  return (
    <>
      <ContentsCard title="Your diary" counts={status}>
        <IconLine
          icon="time-outline"
          text={
            lastBackupTime
              ? `Last backup made ${formatDay(getLocalDay(lastBackupTime), 'dayMonthYear')}`
              : 'No backup made yet'
          }
        />
        {lastBackupTime && (
          <AppText variant="small" color="textSecondary">
            Mitten can't see whether you saved it, so check that you still have the file.
          </AppText>
        )}
      </ContentsCard>
      <Card title="Why back up?">
        <IconLine
          icon="phone-portrait-outline"
          text="Your diary stays out of your phone's cloud backup. A backup file is how it reaches a new phone."
        />
        <IconLine
          icon="archive-outline"
          text="One zip file holds all your entries and photos, plus a spreadsheet."
        />
        <IconLine
          icon="lock-open-outline"
          text="The file has no password. Keep it somewhere private, off this phone."
        />
      </Card>
    </>
  );
}
