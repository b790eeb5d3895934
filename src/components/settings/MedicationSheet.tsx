import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import {
  isDoseChange,
  type Medication,
  type MedicationInput,
  medicationInputSchema,
} from '../../domain/medication';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { saveMedication, startNewDose } from '../../services/medications';
import { Button } from '../common/Button';
import { DateField } from '../common/DateField';
import { InlineMessage } from '../common/InlineMessage';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

const EMPTY_INPUT: MedicationInput = { name: '', dose: '', startDay: null, stopDay: null };

interface MedicationSheetProps {
  /** Without it, the sheet adds a medication. */
  medication?: Medication;
  /** The log form leaves the dates out, to keep logging short. */
  hasDates?: boolean;
  onSaved?: (medication: Medication) => void;
  onClose: () => void;
}

export function MedicationSheet({
  medication,
  hasDates = false,
  onSaved,
  onClose,
}: MedicationSheetProps): ReactElement {
  const services = useServices();
  const initialInput = medication ?? EMPTY_INPUT;
  const [changes, setChanges] = useState<Partial<MedicationInput>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const input = { ...initialInput, ...changes };
  const { error } = medicationInputSchema.safeParse(input);
  const fieldErrors = isSubmitted && error ? z.flattenError(error).fieldErrors : {};
  const changeInput = (change: Partial<MedicationInput>): void =>
    setChanges((previous) => ({ ...previous, ...change }));

  const saveAction = useAction(async (save: () => Promise<Medication>) => {
    setIsSubmitted(true);
    if (error) return;
    const savedMedication = await save();
    onSaved?.(savedMedication);
    onClose();
  }, "Couldn't save the medication.");
  const saveInPlace = (): void => saveAction.run(() => saveMedication(services, input));

  return (
    <Sheet
      title={medication ? 'Edit medication' : 'New medication'}
      isDismissible={Object.keys(changes).length === 0}
      onClose={onClose}
    >
      <TextField
        label="Name"
        autoCorrect={false}
        defaultValue={initialInput.name}
        errorMessage={fieldErrors.name?.[0]}
        onChangeText={(name) => changeInput({ name })}
      />
      <TextField
        label="Dose (optional)"
        autoCapitalize="none"
        defaultValue={initialInput.dose}
        errorMessage={fieldErrors.dose?.[0]}
        onChangeText={(dose) => changeInput({ dose })}
      />
      {hasDates && (
        <>
          <DateField
            label="Start date"
            day={input.startDay}
            onChange={(startDay) => changeInput({ startDay })}
            onClear={() => changeInput({ startDay: null })}
          />
          <DateField
            label="Stop date"
            day={input.stopDay}
            errorMessage={fieldErrors.stopDay?.[0]}
            onChange={(stopDay) => changeInput({ stopDay })}
            onClear={() => changeInput({ stopDay: null })}
          />
          <InlineMessage message="With a start date, Insights shows the weeks before and after side by side." />
        </>
      )}
      {medication && isDoseChange(medication, input.dose) ? (
        <>
          <InlineMessage
            message={`A new dose keeps ${medication.dose} on your past attacks. A correction changes them too.`}
          />
          <Button
            label="Start new dose today"
            onPress={() => saveAction.run(() => startNewDose(services, medication, input))}
          />
          <Button label="Correct the dose" variant="secondary" onPress={saveInPlace} />
        </>
      ) : (
        <Button label="Save medication" isBusy={saveAction.isRunning} onPress={saveInPlace} />
      )}
    </Sheet>
  );
}
