import { type ReactElement, useState } from 'react';

import { findTriggerByLabel, type Trigger, triggerLabelSchema } from '../../domain/trigger';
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

  function validateLabel(): string | undefined {
    const duplicate = rename && findTriggerByLabel(rename.allTriggers, label);
    if (duplicate && duplicate.id !== rename.trigger.id)
      return `You already have a trigger called "${duplicate.label}".`;
    return triggerLabelSchema.safeParse(label).error?.issues[0]?.message;
  }

  const saveAction = useAction(async () => {
    const validationMessage = validateLabel();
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
