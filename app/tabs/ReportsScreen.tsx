import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../src/components/common/Button';
import { EmptyState } from '../../src/components/common/EmptyState';
import { QueryView } from '../../src/components/common/QueryView';
import { Screen } from '../../src/components/common/Screen';
import { ScreenTitle } from '../../src/components/common/ScreenTitle';
import { NewReportCards } from '../../src/components/reports/NewReportCards';
import { PastReports } from '../../src/components/reports/PastReports';
import { useReportsOverview } from '../../src/hooks/reports/useReportsOverview';

const SKELETON_HEIGHTS = [320, 72, 72];

export function ReportsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useReportsOverview();
  return (
    <Screen isTab>
      <ScreenTitle title="Reports" />
      <QueryView query={query} subject="your reports" skeletonHeights={SKELETON_HEIGHTS}>
        {({ hasAttacks, reports }) => (
          <>
            {hasAttacks ? (
              <NewReportCards />
            ) : (
              <EmptyState
                icon="document-text-outline"
                title="Nothing to report yet"
                message="Once you've logged an attack, you can create a PDF for your clinician or a CSV for a spreadsheet."
              >
                <Button
                  label="Log attack"
                  icon="add"
                  onPress={() => navigation.navigate('AttackForm', {})}
                />
              </EmptyState>
            )}
            {(hasAttacks || reports.length > 0) && <PastReports reports={reports} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
