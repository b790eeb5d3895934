import { type ReactElement, useState } from 'react';

import { type Trigger, validateTriggerLabel } from '../../domain/trigger';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { addTrigger, saveTrigger } from '../../services/triggers';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

interface TriggerSheetProps {
  /** Without it, the sheet adds a trigger. */
  rename?: { trigger: Trigger; allTriggers: readonly Trigger[] };
  onSaved?: (trigger: Trigger) => void;
  onClose: () => void;
}

export function TriggerSheet({ rename, onSaved, onClose }: TriggerSheetProps): ReactElement {
  const services = useServices();
  const initialLabel = rename?.trigger.label ?? '';
  const [label, setLabel] = useState(initialLabel);
  const [errorMessage, setErrorMessage] = useState<string>();

  const saveAction = useAction(async () => {
    // Adding an existing label is no error: addTrigger returns that trigger.
    const otherTriggers = rename?.allTriggers.filter(({ id }) => id !== rename.trigger.id) ?? [];
    const validationMessage = validateTriggerLabel(label, otherTriggers);
    setErrorMessage(validationMessage);
    if (validationMessage !== undefined) return;
    const trigger = await (rename
      ? saveTrigger(services, { ...rename.trigger, label })
      : addTrigger(services, label));
    onSaved?.(trigger);
    onClose();
  }, "Couldn't save the trigger.");

  return (
    <Sheet
      title={rename ? 'Rename trigger' : 'New trigger'}
      isDismissible={label === initialLabel}
      onClose={onClose}
    >
      <TextField
        label="Trigger name"
        defaultValue={initialLabel}
        errorMessage={errorMessage}
        returnKeyType="done"
        onChangeText={setLabel}
        onSubmitEditing={() => saveAction.run()}
      />
      <Button label="Save trigger" isBusy={saveAction.isRunning} onPress={saveAction.run} />
    </Sheet>
  );
}
