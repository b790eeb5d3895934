import type { ReactElement } from 'react';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { retryCapture } from '../../services/temperature/retryCapture';
import { Button } from '../common/Button';

export function RetryTemperatureButton({ attackId }: { attackId: string }): ReactElement {
  const services = useServices();
  const showToast = useToast();
  const retryAction = useAction(async () => {
    const { isDeferred } = await retryCapture(services, attackId);
    if (isDeferred) showToast({ tone: 'info', message: 'Still offline. Mitten will keep trying.' });
  }, "Couldn't retry the temperature.");

  return (
    <Button
      variant="secondary"
      icon="refresh"
      label="Retry temperature"
      isBusy={retryAction.isRunning}
      onPress={retryAction.run}
    />
  );
}
