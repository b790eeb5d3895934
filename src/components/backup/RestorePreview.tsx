import type { ReactElement } from 'react';

import { createZonedTime } from '../../domain/time/timeZone';
import { getLocalDay } from '../../domain/time/zonedTime';
import type { ChosenBackup } from '../../hooks/backup/useRestore';
import { useDateFormatter } from '../../hooks/useEnvironment';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../common/AppText';
import { InlineMessage } from '../common/InlineMessage';
import { ContentsCard } from './ContentsCard';
import { IconLine } from './IconLine';
import { RestoreChanges } from './RestoreChanges';

export function RestorePreview({ file, backup }: ChosenBackup): ReactElement {
  const { clock } = useServices();
  const { formatDay, formatRange } = useDateFormatter();
  const { contents } = backup;
  const exportedDay = getLocalDay(createZonedTime(contents.exportedAtMs, clock.getTimeZone()));
  return (
    <>
      <ContentsCard title={`Backup of ${formatDay(exportedDay, 'dayMonthYear')}`} counts={contents}>
        {contents.range && <IconLine icon="calendar-outline" text={formatRange(contents.range)} />}
        <AppText variant="small" color="textSecondary">
          {file.name}
        </AppText>
      </ContentsCard>
      <RestoreChanges summary={backup.expectedSummary} isApplied={false} />
      <InlineMessage message="Nothing is deleted. Where an entry is in both places, the one edited last is kept." />
    </>
  );
}
