import type { ReactElement } from 'react';

import { EmptyState } from '../../src/components/common/EmptyState';
import { QueryView } from '../../src/components/common/QueryView';
import { Screen } from '../../src/components/common/Screen';
import { ScreenTitle } from '../../src/components/common/ScreenTitle';
import { LogAttackButton } from '../../src/components/diary/LogAttackButton';
import { NewReportCards } from '../../src/components/reports/NewReportCards';
import { PastReports } from '../../src/components/reports/PastReports';
import { useReportsOverview } from '../../src/hooks/reports/useReportsOverview';

const SKELETON_HEIGHTS = [320, 72, 72];

export function ReportsScreen(): ReactElement {
  const query = useReportsOverview();
  return (
    <Screen isTab>
      <ScreenTitle title="Reports" />
      <QueryView query={query} subject="your reports" skeletonHeights={SKELETON_HEIGHTS}>
        {({ hasEntries, reports }) => (
          <>
            {hasEntries ? (
              <NewReportCards />
            ) : (
              <EmptyState
                icon="document-text-outline"
                title="Nothing to report yet"
                message="Once you've logged an attack, you can create a PDF for your clinician or a CSV for a spreadsheet."
              >
                <LogAttackButton />
              </EmptyState>
            )}
            {(hasEntries || reports.length > 0) && <PastReports reports={reports} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
