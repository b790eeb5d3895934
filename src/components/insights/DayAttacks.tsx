import type { ReactElement } from 'react';

import { formatCount } from '../../domain/text';
import type { DayEntries } from '../../hooks/useDayEntries';
import { useSetting } from '../../hooks/useSettings';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { AttackListItem } from '../diary/AttackListItem';
import { EmptyHint } from './InsightCard';

export function DayAttacks({ attacks, status }: DayEntries): ReactElement {
  const isDailyScoreOn = useSetting('dailyScoreOn');
  switch (status) {
    case 'has_attacks':
      return (
        <>
          <SectionHeader title={formatCount(attacks.length, 'attack')} />
          {attacks.map((attack) => (
            <AttackListItem key={attack.id} attack={attack} />
          ))}
        </>
      );
    case 'attack_free':
      return (
        <Card title="Attack-free">
          <EmptyHint icon="sunny-outline" text="You scored this day and logged no attacks." />
        </Card>
      );
    case 'not_logged':
      return (
        <Card title="Not logged">
          <EmptyHint
            icon="calendar-clear-outline"
            text={
              isDailyScoreOn
                ? 'If you had no attacks, give the day a score and it will count as attack-free.'
                : 'No attacks were logged on this day.'
            }
          />
        </Card>
      );
  }
}
