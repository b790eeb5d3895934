import { useState } from 'react';

import { toggleValue } from '../../domain/logging/selection';
import { useAnswer } from './useAttackForm';

export interface IdSelection {
  isSelected: (id: string) => boolean;
  /** True for an id that the form opened with. It stays selectable even when it is archived. */
  wasSelected: (id: string) => boolean;
  toggleId: (id: string) => void;
  selectId: (id: string) => void;
}

/** The triggers or medications of the open log form. */
export function useIdSelection(field: 'triggerIds' | 'medicationIds'): IdSelection {
  const [ids, setIds] = useAnswer(field);
  const [initialIds] = useState(ids);
  return {
    isSelected: (id) => ids.includes(id),
    wasSelected: (id) => initialIds.includes(id),
    toggleId: (id) => setIds(toggleValue(ids, id)),
    selectId: (id) => setIds([...new Set([...ids, id])]),
  };
}
