import { type ReactElement, useState } from 'react';

import { ChoiceGrid, type ChoiceProps } from '../common/ChoiceGrid';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

interface ChoiceRowProps<Value> extends ChoiceProps<Value> {
  icon: IconName;
  selectedValue: Value;
  columnCount: number;
}

/** A setting that shows its value, and opens a sheet of the alternatives. */
export function ChoiceRow<Value extends string | number>({
  icon,
  onSelect,
  ...choice
}: ChoiceRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectValue(value: Value): void {
    onSelect(value);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={choice.label}
        value={choice.getLabel(choice.selectedValue)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={choice.label} onClose={() => setIsSheetOpen(false)}>
          <ChoiceGrid {...choice} onSelect={selectValue} />
        </Sheet>
      )}
    </>
  );
}
