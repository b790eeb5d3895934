import { type ReactElement, useState } from 'react';

import type { Attack } from '../../domain/attack';
import { isPresetAccurate, PRESET_AGES_MS, type StartPreset } from '../../domain/logging/startTime';
import { createZonedTime } from '../../domain/time/timeZone';
import { getLocalDay } from '../../domain/time/zonedTime';
import { useAnswer, useFormState } from '../../hooks/logging/useAttackForm';
import { useDateFormatter, useNow } from '../../hooks/useEnvironment';
import { useServices } from '../../hooks/useServices';
import { Card } from '../common/Card';
import { ChoiceGrid } from '../common/ChoiceGrid';
import { InlineMessage } from '../common/InlineMessage';
import { CustomTimeSheet } from './CustomTimeSheet';
import { TemperatureWarning } from './TemperatureSection';

type StartChoice = StartPreset | 'custom';

const CHOICES: readonly StartChoice[] = ['now', '30_min_ago', '1_h_ago', 'custom'];
const CHOICE_LABELS: Record<StartChoice, string> = {
  now: 'Now',
  '30_min_ago': '30 min ago',
  '1_h_ago': '1 h ago',
  custom: 'Custom',
};

export function StartTimeCard({ storedAttack }: { storedAttack: Attack | null }): ReactElement {
  const { clock } = useServices();
  const now = useNow();
  const { formatRelativeTime } = useDateFormatter();
  const [startedAt, setStartedAt] = useAnswer('startedAt');
  const isNew = useFormState((state) => state.draft.isNew);
  const errorMessage = useFormState((state) => state.errors?.startedAt);
  const [preset, setPreset] = useState<StartPreset | null>(isNew ? 'now' : null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedChoice =
    preset !== null && isPresetAccurate(preset, startedAt, clock.getNowMs()) ? preset : 'custom';

  function selectChoice(choice: StartChoice): void {
    if (choice === 'custom') {
      setIsSheetOpen(true);
      return;
    }
    setPreset(choice);
    setStartedAt(createZonedTime(clock.getNowMs() - PRESET_AGES_MS[choice], clock.getTimeZone()));
  }

  return (
    <Card
      title="When did it start?"
      detail={formatRelativeTime(startedAt, getLocalDay(now))}
      tone={errorMessage === undefined ? 'default' : 'error'}
    >
      {errorMessage !== undefined && <InlineMessage tone="error" message={errorMessage} />}
      <ChoiceGrid
        label="Start time"
        columnCount={2}
        values={CHOICES}
        selectedValue={selectedChoice}
        getLabel={(choice) => CHOICE_LABELS[choice]}
        onSelect={selectChoice}
      />
      <TemperatureWarning storedAttack={storedAttack} />
      {isSheetOpen && (
        <CustomTimeSheet
          startedAt={startedAt}
          onChange={(time) => {
            setPreset(null);
            setStartedAt(time);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
