import type { ReactElement } from 'react';

import { ATTACK_COLORS } from '../../domain/attack';
import { COLOR_LABELS } from '../../domain/labels';
import { toggleColor } from '../../domain/logging/selection';
import { useAnswer } from '../../hooks/logging/useAttackForm';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Grid } from '../common/Grid';
import { ColorDot } from '../diary/ColorDot';

export function ColorsCard(): ReactElement {
  const [colors, setColors] = useAnswer('colors');
  return (
    <Card title="Which colors?">
      <Grid columnCount={2}>
        {ATTACK_COLORS.map((color) => (
          <Chip
            key={color}
            label={COLOR_LABELS[color]}
            leading={<ColorDot color={color} />}
            isSelected={colors.includes(color)}
            onPress={() => setColors(toggleColor(colors, color))}
          />
        ))}
      </Grid>
    </Card>
  );
}
