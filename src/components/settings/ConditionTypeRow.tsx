import { type ReactElement, useState } from 'react';

import { CONDITION_TYPE_LABELS } from '../../domain/labels';
import { useSetting } from '../../hooks/useSettings';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { ConditionTypePicker } from './ConditionTypePicker';

export function ConditionTypeRow(): ReactElement {
  const conditionType = useSetting('conditionType');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <ListRow
        icon="hand-left-outline"
        title="Condition type"
        value={conditionType ? CONDITION_TYPE_LABELS[conditionType] : 'Not set'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Condition type" onClose={closeSheet}>
          <ConditionTypePicker />
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
