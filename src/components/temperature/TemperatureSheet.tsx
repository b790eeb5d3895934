import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { AttackFields } from '../../domain/attack';
import { useAction } from '../../hooks/useAction';
import { useDateFormatter, useToday } from '../../hooks/useEnvironment';
import { useServices } from '../../hooks/useServices';
import { setManualTemperature } from '../../services/temperature/setManualTemperature';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TemperatureStepper } from './TemperatureStepper';

interface TemperatureSheetProps {
  attack: AttackFields;
  initialTempC: number;
  onClose: () => void;
}

export function TemperatureSheet({
  attack,
  initialTempC,
  onClose,
}: TemperatureSheetProps): ReactElement {
  const services = useServices();
  const today = useToday();
  const { formatRelativeTime } = useDateFormatter();
  const [tempC, setTempC] = useState(initialTempC);

  const saveAction = useAction(async (manualTempC: number | null) => {
    await setManualTemperature(services, attack.id, manualTempC);
    onClose();
  }, "Couldn't save the temperature.");

  return (
    <Sheet title="Outdoor temperature" isDismissible={tempC === initialTempC} onClose={onClose}>
      <AppText color="textSecondary" align="center">
        {formatRelativeTime(attack.startedAt, today)}
      </AppText>
      <View style={styles.stepper}>
        <TemperatureStepper tempC={tempC} onChange={setTempC} />
      </View>
      <Button
        label="Save temperature"
        isBusy={saveAction.isRunning}
        onPress={() => saveAction.run(tempC)}
      />
      {attack.temperature.status === 'manual' && (
        <Button variant="plain" label="Remove temperature" onPress={() => saveAction.run(null)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The margin keeps an imprecise tap on a step from saving.
  stepper: { marginBottom: SPACING.lg },
});
