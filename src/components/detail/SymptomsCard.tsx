import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { type AttackFields, MAX_RATING } from '../../domain/attack';
import { formatColorSummary } from '../../domain/colorSummary';
import { BAND_LABELS } from '../../domain/labels';
import { capitalizeText } from '../../domain/text';
import { LIMB_GROUPS, listGroupZones, type Zone } from '../../domain/zones';
import { formatZoneSummary } from '../../domain/zoneSummary';
import { BodyFigure } from '../charts/BodyFigure';
import { AppText } from '../common/AppText';
import { RowContainer, RowGroup } from '../common/RowGroup';
import { ColorDot } from '../diary/ColorDot';
import { DetailRow } from './DetailRow';

function formatRating(rating: number | null): string | null {
  return rating === null ? null : `${rating} of ${MAX_RATING}`;
}

function ZonesRow({ zones }: { zones: readonly Zone[] }): ReactElement {
  const figures = LIMB_GROUPS.map((group) => ({
    group,
    digitZones: listGroupZones(group).filter((zone) => zones.includes(zone)),
  })).filter(({ digitZones }) => digitZones.length > 0);

  if (figures.length === 0) {
    return <DetailRow label="Where" value={formatZoneSummary(zones) || null} />;
  }
  return (
    <RowContainer>
      <View style={styles.figures}>
        {figures.map(({ group, digitZones }) => (
          <BodyFigure
            key={group}
            group={group}
            label={`Affected: ${formatZoneSummary(digitZones)}`}
            getIntensity={(zone) => Number(digitZones.includes(zone))}
          />
        ))}
        <AppText variant="cardTitle" align="center">
          {formatZoneSummary(zones)}
        </AppText>
      </View>
    </RowContainer>
  );
}

export function SymptomsCard({ attack }: { attack: AttackFields }): ReactElement {
  const { zones, colors, durationBand, rewarmBand } = attack;
  return (
    <RowGroup>
      <ZonesRow zones={zones} />
      <DetailRow
        label="Colors"
        value={capitalizeText(formatColorSummary(colors)) || null}
        leading={colors.map((color) => (
          <ColorDot key={color} color={color} />
        ))}
      />
      <DetailRow label="Lasted" value={durationBand && BAND_LABELS[durationBand]} />
      <DetailRow label="Warmed up in" value={rewarmBand && BAND_LABELS[rewarmBand]} />
      <DetailRow label="Numbness" value={formatRating(attack.numbness)} />
      <DetailRow label="Loss of function" value={formatRating(attack.functionLoss)} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACING.md, paddingVertical: SPACING.md },
});
