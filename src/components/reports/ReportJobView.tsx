import type { ReactElement, ReactNode } from 'react';

import type { ReportJobState } from '../../hooks/reports/useReportJob';
import type { ReportProgress } from '../../services/reports/storeReport';
import { EmptyState } from '../common/EmptyState';
import { ProgressBar } from '../common/ProgressBar';

const STAGE_LABELS: Record<ReportProgress['stage'], string> = {
  attacks: 'Gathering your attacks…',
  photos: 'Adding photos…',
  printing: 'Laying out the pages…',
};

interface ReportJobViewProps {
  state: ReportJobState;
  children: ReactNode;
}

/** Replaces `children` with the progress of a running job, whose options can no longer change. */
export function ReportJobView({ state, children }: ReportJobViewProps): ReactElement {
  if (state.status !== 'running') return <>{children}</>;
  return (
    <EmptyState
      icon="document-text-outline"
      title="Creating your report"
      message="You can leave this screen. The report will be waiting in Past reports."
    >
      <ProgressBar label={STAGE_LABELS[state.progress.stage]} fraction={state.progress.fraction} />
    </EmptyState>
  );
}
