import type { ReactElement } from 'react';

import type { InProgressAttack } from '../../hooks/quickLog/useInProgressAttack';
import { Card } from '../common/Card';
import { BandQuestion } from './BandQuestion';
import { RunningTimer } from './RunningTimer';

interface InProgressCardProps {
  inProgressAttack: InProgressAttack;
}

export function InProgressCard({ inProgressAttack }: InProgressCardProps): ReactElement {
  return (
    <Card tone="accent">
      {inProgressAttack.isExpired ? (
        <BandQuestion timer={inProgressAttack} />
      ) : (
        <RunningTimer timer={inProgressAttack} />
      )}
    </Card>
  );
}
