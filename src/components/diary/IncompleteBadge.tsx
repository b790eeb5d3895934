import type { ReactElement } from 'react';

import type { AttackSource } from '../../domain/attack';
import { Badge } from '../common/Badge';

export function IncompleteBadge({ source }: { source: AttackSource }): ReactElement {
  return (
    <Badge
      label="Incomplete"
      icon={source === 'watch' ? 'watch-outline' : 'flash-outline'}
      color="textAccent"
    />
  );
}
