import type { ReactElement } from 'react';

import { useDateFormatter } from '../../hooks/useEnvironment';
import type { BackupStatus } from '../../services/backup/backupStatus';
import { Card } from '../common/Card';
import { ContentsCard } from './ContentsCard';
import { IconLine } from './IconLine';
import { formatLastBackup } from './lastBackupText';

export function BackupOverview({ status }: { status: BackupStatus }): ReactElement {
  const dateFormatter = useDateFormatter();
  const { lastBackupTime } = status;
  return (
    <>
      <ContentsCard title="Your diary" counts={status}>
        <IconLine
          icon="time-outline"
          text={
            lastBackupTime ? formatLastBackup(lastBackupTime, dateFormatter) : 'No backup made yet'
          }
        />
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
