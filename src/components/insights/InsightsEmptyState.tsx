import type { ReactElement } from 'react';

import { MIN_CHART_ATTACK_COUNT } from '../../domain/insights/insights';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { LogAttackButton } from '../diary/LogAttackButton';

interface InsightsEmptyStateProps {
  attackCount: number;
  hasEarlierAttacks: boolean;
  onShowAll: () => void;
}

export function InsightsEmptyState({
  attackCount,
  hasEarlierAttacks,
  onShowAll,
}: InsightsEmptyStateProps): ReactElement {
  const countText = attackCount === 0 ? 'none' : attackCount;
  const status = hasEarlierAttacks
    ? `This range has ${countText}.`
    : `You have ${countText} so far.`;
  return (
    <EmptyState
      icon="bar-chart-outline"
      title="Log a few attacks to see insights"
      message={`With ${MIN_CHART_ATTACK_COUNT} attacks, you'll see how often they come, how bad they are and what helps. ${status}`}
    >
      <LogAttackButton />
      {hasEarlierAttacks && (
        <Button label="Show the whole diary" variant="secondary" onPress={onShowAll} />
      )}
    </EmptyState>
  );
}
