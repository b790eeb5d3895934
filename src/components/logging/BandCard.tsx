import type { ReactElement } from 'react';

import { BAND_LABELS } from '../../domain/labels';
import type { Answers } from '../../domain/logging/draft';
import { useAnswer } from '../../hooks/logging/useAttackForm';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Grid } from '../common/Grid';

type BandField = 'durationBand' | 'rewarmBand';

interface BandCardProps<Field extends BandField> {
  field: Field;
  title: string;
  /** Starts each accessible name, because both cards have bands with the same label. */
  labelPrefix: string;
  bands: readonly NonNullable<Answers[Field]>[];
}

export function BandCard<Field extends BandField>({
  field,
  title,
  labelPrefix,
  bands,
}: BandCardProps<Field>): ReactElement {
  const [selectedBand, setSelectedBand] = useAnswer<BandField>(field);
  return (
    <Card title={title}>
      <Grid columnCount={3} radioGroupLabel={title}>
        {bands.map((band) => (
          <Chip
            key={band}
            role="radio"
            label={BAND_LABELS[band]}
            accessibilityLabel={`${labelPrefix} ${BAND_LABELS[band]}`}
            isSelected={band === selectedBand}
            onPress={() => setSelectedBand(band === selectedBand ? null : band)}
          />
        ))}
      </Grid>
    </Card>
  );
}
