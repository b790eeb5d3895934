import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { Grid } from './Grid';

export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  values: readonly Value[];
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  /** Also called for the selected value, so that the caller can clear it. */
  onSelect: (value: Value) => void;
}

/** A single choice among chips. */
export function ChoiceGrid<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
  columnCount,
}: ChoiceProps<Value> & { columnCount?: number }): ReactElement {
  return (
    <Grid columnCount={columnCount} radioGroupLabel={label}>
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </Grid>
  );
}
