import type { ReactElement } from 'react';

import { AppText } from '../../src/components/common/AppText';
import { Card } from '../../src/components/common/Card';
import { NavigationBar } from '../../src/components/common/NavigationBar';
import { QueryView } from '../../src/components/common/QueryView';
import { Screen } from '../../src/components/common/Screen';
import { CreateReportButton } from '../../src/components/reports/CreateReportButton';
import { RangeCard } from '../../src/components/reports/RangeCard';
import { ReportJobView } from '../../src/components/reports/ReportJobView';
import { hasReportData } from '../../src/domain/reports/report';
import { useReportJob } from '../../src/hooks/reports/useReportJob';
import { useReportRange } from '../../src/hooks/reports/useReportRange';
import { useServices } from '../../src/hooks/useServices';
import { createCsvReport } from '../../src/services/reports/createCsvReport';

const SKELETON_HEIGHTS = [310, 150];

export function CreateCsvScreen(): ReactElement {
  const services = useServices();
  const { query, setSelection } = useReportRange('all');
  const job = useReportJob();
  const preview = query.data;

  return (
    <Screen
      header={<NavigationBar title="CSV export" />}
      footer={
        preview && (
          <CreateReportButton
            label="Create CSV"
            state={job.state}
            isDisabled={!hasReportData('csv', preview)}
            onPress={() =>
              job.start((onProgress) => createCsvReport(services, preview.range, onProgress))
            }
          />
        )
      }
    >
      <ReportJobView state={job.state}>
        <QueryView query={query} subject="your attacks" skeletonHeights={SKELETON_HEIGHTS}>
          {(loadedPreview) => (
            <>
              <RangeCard kind="csv" preview={loadedPreview} onChange={setSelection} />
              <Card title="What's in the file">
                <AppText variant="small" color="textSecondary">
                  One row per attack, with its ratings, temperature, triggers, relief, medications
                  and notes. It opens in any spreadsheet, and never holds your location.
                </AppText>
                <AppText variant="small" color="textSecondary">
                  To export photos and daily scores too, create a backup in Settings.
                </AppText>
              </Card>
            </>
          )}
        </QueryView>
      </ReportJobView>
    </Screen>
  );
}
