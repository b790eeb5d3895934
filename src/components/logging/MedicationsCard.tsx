import { type ReactElement, useState } from 'react';

import { formatMedication, type Medication } from '../../domain/medication';
import { useIdSelection } from '../../hooks/logging/useIdSelection';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Grid } from '../common/Grid';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { MedicationSheet } from '../settings/MedicationSheet';

export function MedicationsCard({
  medications,
}: {
  medications: readonly Medication[];
}): ReactElement {
  const { isSelected, wasSelected, toggleId, selectId } = useIdSelection('medicationIds');
  const [openSheet, setOpenSheet] = useState<'picker' | 'new' | null>(null);
  const options = medications.filter(({ id, active }) => active || wasSelected(id));
  const hasOptions = options.length > 0;
  const closeSheet = (): void => setOpenSheet(null);

  const renderChip = (medication: Medication): ReactElement => (
    <Chip
      key={medication.id}
      label={formatMedication(medication)}
      isSelected={isSelected(medication.id)}
      onPress={() => toggleId(medication.id)}
    />
  );

  return (
    <Card title="Any medication?">
      <Grid columnCount={1}>
        {options.filter(({ id }) => isSelected(id)).map(renderChip)}
        <Chip
          role="button"
          label={hasOptions ? 'Choose medications' : 'Add medication'}
          leading={<Icon name={hasOptions ? 'medkit-outline' : 'add'} />}
          onPress={() => setOpenSheet(hasOptions ? 'picker' : 'new')}
        />
      </Grid>
      {openSheet === 'picker' && (
        <Sheet title="Medications" onClose={closeSheet}>
          <Grid columnCount={1}>
            {options.map(renderChip)}
            <Chip
              role="button"
              label="Add new"
              leading={<Icon name="add" />}
              onPress={() => setOpenSheet('new')}
            />
          </Grid>
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
      {openSheet === 'new' && (
        <MedicationSheet onSaved={({ id }) => selectId(id)} onClose={closeSheet} />
      )}
    </Card>
  );
}
