import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { AttackFields } from '../../domain/attack';
import { formatAttackRowTitle, formatAttackTitle } from '../../domain/attackTitle';
import { BAND_LABELS, COLOR_LABELS } from '../../domain/labels';
import { formatTemperature } from '../../domain/temperature';
import { useDateFormatter, useToday } from '../../hooks/useEnvironment';
import { useSetting } from '../../hooks/useSettings';
import { AppText } from '../common/AppText';
import { TappableCard } from '../common/Card';
import { TemperatureChip } from '../temperature/TemperatureChip';
import { ColorDot } from './ColorDot';
import { IncompleteBadge } from './IncompleteBadge';
import { SeverityTile } from './SeverityTile';

const MIN_TEXT_WIDTH = 120;

/** One attack in a list. It opens Attack detail. */
export const AttackListItem = memo(function AttackListItem({
  attack,
}: {
  attack: AttackFields;
}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const unit = useSetting('unit');
  const { formatTime, formatRelativeTime } = useDateFormatter();
  const { tempC } = attack.temperature;
  const duration = attack.durationBand && BAND_LABELS[attack.durationBand];
  const labelParts = [
    formatAttackTitle(attack),
    formatRelativeTime(attack.startedAt, today),
    `severity ${attack.severity ?? 'not recorded'}`,
    duration,
    ...attack.colors.map((color) => COLOR_LABELS[color]),
    tempC !== null && formatTemperature(tempC, unit),
    attack.temperature.status === 'pending' && 'temperature pending',
    attack.incomplete && 'Incomplete',
  ];

  return (
    <TappableCard
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('AttackDetail', { attackId: attack.id })}
      style={styles.card}
    >
      <SeverityTile severity={attack.severity} />
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="cardTitle">{formatAttackRowTitle(attack)}</AppText>
          <View style={styles.details}>
            <AppText variant="small" color="textSecondary">
              {formatTime(attack.startedAt)}
              {duration && ' ·'}
            </AppText>
            {duration && (
              <AppText variant="small" color="textSecondary">
                {duration}
              </AppText>
            )}
            <View style={styles.dots}>
              {attack.colors.map((color) => (
                <ColorDot key={color} color={color} />
              ))}
            </View>
          </View>
        </View>
        <View style={styles.badges}>
          {attack.incomplete && <IncompleteBadge source={attack.source} />}
          <TemperatureChip temperature={attack.temperature} />
        </View>
      </View>
    </TappableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  dots: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.xs },
  badges: { maxWidth: '100%', gap: SPACING.xs },
});
