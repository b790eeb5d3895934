import type { ReactElement } from 'react';

import type { ValidatedField } from '../../domain/logging/validation';
import { useFormState, useFormStore } from '../../hooks/logging/useAttackForm';
import { useAction } from '../../hooks/useAction';
import { useTrackEvent } from '../../hooks/useAnalytics';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { Button } from '../common/Button';

interface SaveButtonProps {
  onInvalid: (field: ValidatedField) => void;
  onDone: () => void;
}

export function SaveButton({ onInvalid, onDone }: SaveButtonProps): ReactElement {
  const { playHaptic } = useServices();
  const showToast = useToast();
  const trackEvent = useTrackEvent();
  const store = useFormStore();
  const isBusy = useFormState((state) => state.status === 'saving' || state.isAddingPhotos);

  const saveAction = useAction(async () => {
    const { status, validateForm, saveForm } = store.getState();
    if (status !== 'editing') return;
    const invalidField = validateForm();
    if (invalidField !== undefined) {
      playHaptic('warning');
      onInvalid(invalidField);
      return;
    }
    if ((await saveForm()) === 'saved') {
      trackEvent('action:save_attack');
      showToast({ tone: 'success', message: 'Attack saved' });
    } else {
      showToast({ tone: 'error', message: "This attack was deleted, so it can't be changed." });
    }
    onDone();
  }, "Couldn't save the attack.");

  return <Button label="Save attack" isBusy={isBusy} onPress={saveAction.run} />;
}
