import type { ReactElement } from 'react';

import { useAnswer } from '../../hooks/logging/useAttackForm';
import { Card } from '../common/Card';
import { RatingScale } from '../common/RatingScale';

interface RatingCardProps {
  field: 'severity' | 'numbness' | 'functionLoss';
  title: string;
  /** What the highest rating means. */
  maxLabel: string;
  getSelectedColor?: (rating: number) => string;
}

export function RatingCard({
  field,
  title,
  maxLabel,
  getSelectedColor,
}: RatingCardProps): ReactElement {
  const [rating, setRating] = useAnswer(field);
  return (
    <Card title={title} detail={`0 none · 10 ${maxLabel}`}>
      <RatingScale
        label={title}
        value={rating}
        onChange={setRating}
        getSelectedColor={getSelectedColor}
      />
    </Card>
  );
}
