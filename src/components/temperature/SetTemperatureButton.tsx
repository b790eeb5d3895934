import type { ReactElement } from 'react';

import { findLatestTempC } from '../../data/temperatures';
import { getInitialTempC } from '../../domain/capture/manualTemperature';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSettings';
import { Chip } from '../common/Chip';

interface SetTemperatureButtonProps {
  currentTempC: number | null;
  /** Receives the stepper's first value: `currentTempC`, or else the diary's latest reading. */
  onStart: (initialTempC: number) => void;
}

export function SetTemperatureButton({
  currentTempC,
  onStart,
}: SetTemperatureButtonProps): ReactElement {
  const { database } = useServices();
  const unit = useSetting('unit');
  const startAction = useAction(async () => {
    onStart(getInitialTempC(currentTempC ?? (await database.read(findLatestTempC)), unit));
  }, "Couldn't set the temperature.");

  return (
    <Chip
      role="button"
      label={currentTempC === null ? 'Set temperature' : 'Change temperature'}
      onPress={startAction.run}
    />
  );
}
