import type { ReactElement } from 'react';

import type { DayStatus } from '../../domain/insights/calendarMonth';
import { useSetting } from '../../hooks/useSettings';
import { Card } from '../common/Card';
import { EmptyHint } from './InsightCard';

/** Says whether a day without attacks is attack-free or not logged. */
export function NoAttacksCard({
  status,
}: {
  status: Exclude<DayStatus, 'has_attacks'>;
}): ReactElement {
  const isDailyScoreOn = useSetting('dailyScoreOn');
  if (status === 'attack_free') {
    return (
      <Card title="Attack-free">
        <EmptyHint icon="sunny-outline" text="You scored this day and logged no attacks." />
      </Card>
    );
  }
  const text = isDailyScoreOn
    ? 'If you had no attacks, give the day a score and it will count as attack-free.'
    : 'No attacks were logged on this day.';
  return (
    <Card title="Not logged">
      <EmptyHint icon="calendar-clear-outline" text={text} />
    </Card>
  );
}
