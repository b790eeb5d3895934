import { type ReactElement, useState } from 'react';

import type { EpochDay } from '../../domain/time/calendar';
import { useCheckInAnswer } from '../../hooks/checkIn/useCheckInAnswer';
import { useToday } from '../../hooks/useEnvironment';
import { useSetting } from '../../hooks/useSettings';
import type { CheckInAnswer } from '../../services/checkIns';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { QueryView } from '../common/QueryView';
import { CheckInFields, formatCheckInQuestion } from './CheckInFields';

const SKELETON_HEIGHTS = [280];

/** Sets, changes or clears the answer of `day`. It renders nothing for a future day. */
export function DayCheckInCard({ day }: { day: EpochDay }): ReactElement | null {
  const today = useToday();
  return day > today ? null : <DayCheckInEditor key={day} day={day} today={today} />;
}

function DayCheckInEditor({ day, today }: { day: EpochDay; today: EpochDay }): ReactElement | null {
  const isDailyScoreOn = useSetting('dailyScoreOn');
  const { query, updateAnswer } = useCheckInAnswer(day);
  const [isEdited, setIsEdited] = useState(false);

  // With the daily score off, an existing answer stays editable, also right after it is cleared.
  const hasScore = typeof query.data?.score === 'number';
  if (!isDailyScoreOn && !hasScore && !isEdited) return null;

  function changeAnswer(changes: Partial<CheckInAnswer>): void {
    setIsEdited(true);
    updateAnswer(changes);
  }

  return (
    <QueryView query={query} subject="the daily score" skeletonHeights={SKELETON_HEIGHTS}>
      {(answer) => (
        <Card title="Daily score">
          <AppText variant="small" color="textSecondary">
            {formatCheckInQuestion(day, today)}
          </AppText>
          <CheckInFields
            answer={answer}
            onChange={changeAnswer}
            action={{
              label: 'Clear',
              accessibilityLabel: 'Clear answer',
              onPress: () => changeAnswer({ score: null, hasSore: false }),
            }}
          />
        </Card>
      )}
    </QueryView>
  );
}
