import { type ReactElement, useState } from 'react';

import { InlineMessage } from '../../src/components/common/InlineMessage';
import { NavigationBar } from '../../src/components/common/NavigationBar';
import { QueryView } from '../../src/components/common/QueryView';
import { Screen } from '../../src/components/common/Screen';
import { SectionHeader } from '../../src/components/common/SectionHeader';
import { CreateReportButton } from '../../src/components/reports/CreateReportButton';
import { PdfLimitNotices } from '../../src/components/reports/PdfLimitNotices';
import { PdfSectionRows } from '../../src/components/reports/PdfSectionRows';
import { RangeCard } from '../../src/components/reports/RangeCard';
import { ReportJobView } from '../../src/components/reports/ReportJobView';
import { ALL_PDF_SECTIONS, hasPdfContent } from '../../src/domain/reports/pdfOptions';
import { hasReportData } from '../../src/domain/reports/report';
import { useReportJob } from '../../src/hooks/reports/useReportJob';
import { useReportRange } from '../../src/hooks/reports/useReportRange';
import { useServices } from '../../src/hooks/useServices';
import { createPdfReport } from '../../src/services/reports/createPdfReport';

const SKELETON_HEIGHTS = [310, 280];

export function CreatePdfScreen(): ReactElement {
  const services = useServices();
  const { query, setSelection } = useReportRange('3_months');
  const [sections, setSections] = useState(ALL_PDF_SECTIONS);
  const job = useReportJob();
  const preview = query.data;
  const hasContent = preview !== undefined && hasPdfContent(sections, preview);

  return (
    <Screen
      header={<NavigationBar title="PDF report" />}
      footer={
        preview && (
          <CreateReportButton
            label="Create PDF"
            state={job.state}
            isDisabled={!hasReportData('pdf', preview) || !hasContent}
            onPress={() =>
              job.start((onProgress) =>
                createPdfReport(services, { range: preview.range, sections }, onProgress),
              )
            }
          />
        )
      }
    >
      <ReportJobView state={job.state}>
        <QueryView query={query} subject="your attacks" skeletonHeights={SKELETON_HEIGHTS}>
          {(loadedPreview) => (
            <>
              <RangeCard kind="pdf" preview={loadedPreview} onChange={setSelection}>
                <PdfLimitNotices preview={loadedPreview} sections={sections} />
              </RangeCard>
              <SectionHeader title="Include" />
              <PdfSectionRows preview={loadedPreview} sections={sections} onChange={setSections} />
              {!hasContent && (
                <InlineMessage
                  tone="error"
                  message="The report would be empty. Turn on a section."
                />
              )}
            </>
          )}
        </QueryView>
      </ReportJobView>
    </Screen>
  );
}
