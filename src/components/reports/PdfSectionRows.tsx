import type { ReactElement } from 'react';

import {
  MAX_PDF_PHOTO_COUNT,
  MAX_TABLE_ATTACK_COUNT,
  PDF_SECTIONS,
  type PdfSection,
  type PdfSections,
} from '../../domain/reports/pdfOptions';
import { formatCount, formatInteger } from '../../domain/text';
import type { RangePreview } from '../../services/reports/loadRangePreview';
import type { RowContentProps } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';

function describeAttackTable(attackCount: number): string {
  return attackCount > MAX_TABLE_ATTACK_COUNT
    ? `The latest ${formatInteger(MAX_TABLE_ATTACK_COUNT)} attacks, with your notes`
    : 'Every attack, with your notes';
}

function describePhotos(photoCount: number): string {
  if (photoCount === 0) return 'No photos on these dates';
  return photoCount > MAX_PDF_PHOTO_COUNT
    ? `The latest ${MAX_PDF_PHOTO_COUNT} photos, dated`
    : `${formatCount(photoCount, 'photo')}, dated`;
}

interface PdfSectionRowsProps {
  preview: RangePreview;
  sections: PdfSections;
  onChange: (sections: PdfSections) => void;
}

export function PdfSectionRows({ preview, sections, onChange }: PdfSectionRowsProps): ReactElement {
  const rows: Record<PdfSection, RowContentProps> = {
    summary: {
      icon: 'reader-outline',
      title: 'Summary',
      description: 'Key figures, triggers, relief and medications',
    },
    charts: {
      icon: 'stats-chart-outline',
      title: 'Charts',
      description: 'Trends over time, and temperature',
    },
    attackTable: {
      icon: 'list-outline',
      title: 'Attack table',
      description: describeAttackTable(preview.attackCount),
    },
    photos: {
      icon: 'images-outline',
      title: 'Photos',
      description: describePhotos(preview.photoCount),
    },
  };
  return (
    <RowGroup>
      {PDF_SECTIONS.map((section) => (
        <SwitchRow
          key={section}
          {...rows[section]}
          isOn={sections[section]}
          onChange={(isOn) => onChange({ ...sections, [section]: isOn })}
        />
      ))}
    </RowGroup>
  );
}
