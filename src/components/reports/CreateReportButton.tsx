import type { ReactElement } from 'react';

import { formatFailureMessage } from '../../domain/errorMessages';
import { REPORT_FAILURE_SUMMARY, type ReportJobState } from '../../hooks/reports/useReportJob';
import { TimeoutError } from '../../services/scheduling';
import { Button } from '../common/Button';
import { InlineMessage } from '../common/InlineMessage';

function formatReportFailure(error: unknown): string {
  return error instanceof TimeoutError
    ? `${REPORT_FAILURE_SUMMARY} It took too long. Try fewer dates, or leave out the photos.`
    : formatFailureMessage(REPORT_FAILURE_SUMMARY, error);
}

interface CreateReportButtonProps {
  label: string;
  state: ReportJobState;
  isDisabled: boolean;
  onPress: () => void;
}

/** Becomes the retry after a failure, below the error. */
export function CreateReportButton({
  label,
  state,
  isDisabled,
  onPress,
}: CreateReportButtonProps): ReactElement {
  const hasFailed = state.status === 'failed';
  const labels = { idle: label, running: 'Creating…', failed: 'Try again' };
  return (
    <>
      {hasFailed && <InlineMessage tone="error" message={formatReportFailure(state.error)} />}
      <Button
        label={labels[state.status]}
        icon={hasFailed ? 'refresh' : 'share-outline'}
        isBusy={state.status === 'running'}
        isDisabled={isDisabled}
        onPress={onPress}
      />
    </>
  );
}
