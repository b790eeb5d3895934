import type { ReactElement } from 'react';

import type { BackupProgress } from '../../services/backup/progress';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { NavigationBar } from '../common/NavigationBar';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';

interface JobProgressScreenProps {
  screenTitle: string;
  title: string;
  /** Starts the bar's label, as in "Checking photos…". */
  verb: string;
  progress: BackupProgress;
  isCancelling: boolean;
  onCancel: () => void;
}

export function JobProgressScreen({
  screenTitle,
  title,
  verb,
  progress,
  isCancelling,
  onCancel,
}: JobProgressScreenProps): ReactElement {
  return (
    <Screen header={<NavigationBar title={screenTitle} />}>
      <EmptyState
        icon="archive-outline"
        title={title}
        message="Keep Mitten open. A diary with many photos can take a few minutes."
      >
        <ProgressBar label={`${verb} ${progress.step}…`} fraction={progress.fraction} />
        {/* Not in the footer, where the second tap of a double tap would cancel. */}
        <Button label="Cancel" variant="plain" isBusy={isCancelling} onPress={onCancel} />
      </EmptyState>
    </Screen>
  );
}
