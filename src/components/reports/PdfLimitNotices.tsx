import type { ReactElement } from 'react';

import {
  MAX_PDF_PHOTO_COUNT,
  MAX_TABLE_ATTACK_COUNT,
  type PdfSections,
} from '../../domain/reports/pdfOptions';
import { formatInteger } from '../../domain/text';
import type { RangePreview } from '../../services/reports/loadRangePreview';
import { InlineMessage } from '../common/InlineMessage';

interface PdfLimitNoticesProps {
  preview: RangePreview;
  sections: PdfSections;
}

export function PdfLimitNotices({ preview, sections }: PdfLimitNoticesProps): ReactElement {
  const { attackCount, photoCount } = preview;
  return (
    <>
      {sections.attackTable && attackCount > MAX_TABLE_ATTACK_COUNT && (
        <InlineMessage
          message={`Only the latest ${formatInteger(MAX_TABLE_ATTACK_COUNT)} attacks fit in the table. The summary counts them all, and a CSV export lists them all.`}
        />
      )}
      {sections.photos && photoCount > MAX_PDF_PHOTO_COUNT && (
        <InlineMessage
          message={`Only the latest ${MAX_PDF_PHOTO_COUNT} of ${formatInteger(photoCount)} photos fit. For the rest, create another report with earlier dates.`}
        />
      )}
    </>
  );
}
