import type { ReactElement } from 'react';

import type { RestoreSummary } from '../../domain/backup/restoreSummary';
import { listPhotoProblems, listRestoreChanges } from '../../domain/backup/summaryText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconLine } from './IconLine';

interface RestoreChangesProps {
  summary: RestoreSummary;
  isApplied: boolean;
}

/** What a restore brings in, and the photos that it leaves out. */
export function RestoreChanges({ summary, isApplied }: RestoreChangesProps): ReactElement {
  const changes = listRestoreChanges(summary);
  const photoProblems = listPhotoProblems(summary);
  return (
    <>
      {photoProblems.length > 0 && (
        <Card title="Photos left out" tone="accent">
          {photoProblems.map((problem) => (
            <IconLine key={problem} icon="image-outline" text={problem} />
          ))}
          {summary.missingPhotoCount + summary.damagedPhotoCount > 0 && (
            <AppText variant="small" color="textSecondary">
              You can add them later by restoring a zip file that has them.
            </AppText>
          )}
        </Card>
      )}
      {changes.length === 0 ? (
        <Card title="Nothing to restore">
          <IconLine
            icon="checkmark-circle"
            text="Your diary is already up to date with this backup."
          />
        </Card>
      ) : (
        <Card title={isApplied ? 'Restored' : 'Will be restored'}>
          {changes.map((change) => (
            <IconLine
              key={change}
              icon={isApplied ? 'checkmark-circle' : 'add-circle-outline'}
              text={change}
            />
          ))}
        </Card>
      )}
    </>
  );
}
