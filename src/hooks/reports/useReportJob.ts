import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { type Report, REPORT_KIND_LABELS } from '../../domain/reports/report';
import { detectBackgrounding } from '../../services/lifecycle';
import {
  DiaryDeletedError,
  type ReportProgress,
  type ReportProgressListener,
} from '../../services/reports/storeReport';
import { useAction } from '../useAction';
import { useTrackEvent } from '../useAnalytics';
import { useServices } from '../useServices';
import { useErrorToast, useToast } from '../useToast';

export const REPORT_FAILURE_SUMMARY = "Couldn't create report.";

type CreateReport = (onProgress: ReportProgressListener) => Promise<Report>;

export type ReportJobState =
  | { status: 'idle' }
  | { status: 'running'; progress: ReportProgress }
  | { status: 'failed'; error: unknown };

export interface ReportJob {
  state: ReportJobState;
  start: (createReport: CreateReport) => void;
}

/**
 * Creates a report, shares it and closes the screen. The job outlives the screen: after the user
 * has left, a toast reports its result and no share sheet opens.
 */
export function useReportJob(): ReportJob {
  const navigation = useNavigation();
  const { fileExchange, lifecycle, logError, playHaptic } = useServices();
  const trackEvent = useTrackEvent();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [state, setState] = useState<ReportJobState>({ status: 'idle' });

  async function shareReport(report: Report): Promise<void> {
    playHaptic('success');
    try {
      await fileExchange.shareFile(report.filePath, report.kind);
    } catch (error) {
      showErrorToast(error, "Your report is saved in Past reports, but sharing didn't open.");
    }
  }

  const action = useAction(async (createReport: CreateReport) => {
    setState({ status: 'running', progress: { stage: 'attacks', fraction: 0 } });
    try {
      const { result: report, wasBackgrounded } = await detectBackgrounding(lifecycle, () =>
        createReport((progress) => setState({ status: 'running', progress })),
      );
      trackEvent(`action:create_${report.kind}`);
      setState({ status: 'idle' });
      if (navigation.isFocused() && !wasBackgrounded) {
        await shareReport(report);
      } else {
        const message = `Your ${REPORT_KIND_LABELS[report.kind]} is ready in Past reports`;
        showToast({ tone: 'success', message });
      }
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      // The user deleted all data, so the report is not expected any more.
      if (error instanceof DiaryDeletedError) return;
      setState({ status: 'failed', error });
      if (!navigation.isFocused()) throw error;
      logError(error);
      playHaptic('warning');
    }
  }, REPORT_FAILURE_SUMMARY);

  return { state, start: action.run };
}
