import type { ReactElement } from 'react';

import { useAttackNow } from '../../hooks/quickLog/useAttackNow';
import { Button } from '../common/Button';

export function AttackNowButton(): ReactElement {
  const { run } = useAttackNow();
  return <Button variant="secondary" icon="flash" label="Attack now" onPress={run} />;
}
