import type { ReactElement } from 'react';

import { MAX_INCOMPLETE_COUNT } from '../../services/diaryOverview';
import { SegmentedControl } from '../common/SegmentedControl';

const FILTERS = ['all', 'incomplete'] as const;

interface IncompleteFilterProps {
  incompleteCount: number;
  incompleteOnly: boolean;
  onChange: (incompleteOnly: boolean) => void;
}

export function IncompleteFilter({
  incompleteCount,
  incompleteOnly,
  onChange,
}: IncompleteFilterProps): ReactElement {
  const countText =
    incompleteCount > MAX_INCOMPLETE_COUNT ? `${MAX_INCOMPLETE_COUNT}+` : incompleteCount;
  return (
    <SegmentedControl
      label="Attacks to show"
      role="tab"
      backdrop="screen"
      values={FILTERS}
      selectedValue={incompleteOnly ? 'incomplete' : 'all'}
      getLabel={(filter) => (filter === 'all' ? 'All attacks' : `Incomplete · ${countText}`)}
      onSelect={(filter) => onChange(filter === 'incomplete')}
    />
  );
}
