import type { ReactElement } from 'react';

import { DURATION_BANDS, REWARM_BANDS } from '../../domain/attack';
import { BAND_LABELS } from '../../domain/labels';
import type { AttackTimer } from '../../domain/quickLog';
import { useTimerActions } from '../../hooks/quickLog/useTimerActions';
import { useDateFormatter, useToday } from '../../hooks/useEnvironment';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ChoiceGrid } from '../common/ChoiceGrid';
import { TimerHeader } from './TimerHeader';

const QUESTIONS = { attack: 'How long did it last?', rewarming: 'How long to warm up?' };

/** Asks for the band that an expired timer can no longer supply. */
export function BandQuestion({ timer }: { timer: AttackTimer }): ReactElement {
  const { chooseBand, dismissTimer, openForm } = useTimerActions(timer);
  const { formatRelativeTime } = useDateFormatter();
  const today = useToday();
  const question = QUESTIONS[timer.phase];
  const gridProps = {
    label: question,
    columnCount: 3,
    selectedValue: null,
    getLabel: (band: keyof typeof BAND_LABELS) => BAND_LABELS[band],
  };

  return (
    <>
      <TimerHeader
        caption={`Attack · ${formatRelativeTime(timer.attack.startedAt, today)}`}
        onDismiss={dismissTimer}
      >
        <AppText variant="heading">{question}</AppText>
      </TimerHeader>
      {timer.phase === 'attack' ? (
        <ChoiceGrid
          {...gridProps}
          values={DURATION_BANDS}
          onSelect={(durationBand) => chooseBand({ durationBand })}
        />
      ) : (
        <ChoiceGrid
          {...gridProps}
          values={REWARM_BANDS}
          onSelect={(rewarmBand) => chooseBand({ rewarmBand })}
        />
      )}
      <Button variant="secondary" label="Add details" onPress={openForm} />
    </>
  );
}
