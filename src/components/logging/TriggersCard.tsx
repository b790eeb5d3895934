import { type ReactElement, useState } from 'react';

import type { Trigger } from '../../domain/trigger';
import { useIdSelection } from '../../hooks/logging/useIdSelection';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Grid } from '../common/Grid';
import { Icon } from '../common/Icon';
import { TriggerSheet } from '../settings/TriggerSheet';

export function TriggersCard({ triggers }: { triggers: readonly Trigger[] }): ReactElement {
  const { isSelected, wasSelected, toggleId, selectId } = useIdSelection('triggerIds');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card title="What may have set it off?">
      <Grid columnCount={4}>
        {triggers
          .filter(({ id, archived }) => !archived || wasSelected(id))
          .map(({ id, label }) => (
            <Chip key={id} label={label} isSelected={isSelected(id)} onPress={() => toggleId(id)} />
          ))}
        <Chip
          role="button"
          label="Add trigger"
          leading={<Icon name="add" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </Grid>
      {isSheetOpen && (
        <TriggerSheet onSaved={({ id }) => selectId(id)} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
