import { type ReactElement, useState } from 'react';

import { type Report, REPORT_KIND_LABELS, type ReportKind } from '../../domain/reports/report';
import { createZonedTime } from '../../domain/time/timeZone';
import { useAction } from '../../hooks/useAction';
import { useDateFormatter, useToday } from '../../hooks/useEnvironment';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { deleteReport } from '../../services/reports/deleteReport';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ConfirmSheet } from '../common/ConfirmSheet';
import type { IconName } from '../common/Icon';
import { ListRow, RowContent, type RowContentProps } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { Sheet } from '../common/Sheet';

const KIND_ICONS: Record<ReportKind, IconName> = {
  pdf: 'document-text-outline',
  csv: 'grid-outline',
};

export function PastReports({ reports }: { reports: readonly Report[] }): ReactElement {
  const services = useServices();
  const showToast = useToast();
  const today = useToday();
  const { formatRange, formatRelativeTime } = useDateFormatter();
  const [sheet, setSheet] = useState<{ report: Report; step: 'actions' | 'delete' } | null>(null);
  const closeSheet = (): void => setSheet(null);

  const shareAction = useAction(async ({ filePath, kind }: Report) => {
    closeSheet();
    await services.fileExchange.shareFile(filePath, kind);
  }, "Couldn't share the report.");

  const deleteAction = useAction(async (report: Report) => {
    closeSheet();
    await deleteReport(services, report);
    showToast({ tone: 'success', message: 'Report deleted' });
  }, "Couldn't delete the report.");

  function getRowContent({ kind, range, createdAtMs }: Report): RowContentProps {
    const createdAt = createZonedTime(createdAtMs, services.clock.getTimeZone());
    return {
      icon: KIND_ICONS[kind],
      title: formatRange(range),
      description: `${REPORT_KIND_LABELS[kind]} · ${formatRelativeTime(createdAt, today)}`,
    };
  }

  return (
    <>
      <SectionHeader title="Past reports" />
      {reports.length === 0 ? (
        <Card>
          <AppText variant="small" color="textSecondary">
            Reports you create stay here on your phone, so you can share them again.
          </AppText>
        </Card>
      ) : (
        <RowGroup>
          {reports.map((report) => (
            <ListRow
              key={report.id}
              {...getRowContent(report)}
              onPress={() => setSheet({ report, step: 'actions' })}
            />
          ))}
        </RowGroup>
      )}
      {sheet?.step === 'actions' && (
        <Sheet title="Past report" onClose={closeSheet}>
          <RowContent {...getRowContent(sheet.report)} />
          <Button
            label="Share again"
            icon="share-outline"
            onPress={() => shareAction.run(sheet.report)}
          />
          <Button
            variant="destructive"
            label="Delete"
            icon="trash-outline"
            onPress={() => setSheet({ ...sheet, step: 'delete' })}
          />
        </Sheet>
      )}
      {sheet?.step === 'delete' && (
        <ConfirmSheet
          title="Delete this report?"
          message="This removes the file from your phone. Your diary and any copies you shared are kept."
          confirmLabel="Delete report"
          onConfirm={() => deleteAction.run(sheet.report)}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
