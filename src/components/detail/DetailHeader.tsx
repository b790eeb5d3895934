import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { type AttackFields, MAX_RATING } from '../../domain/attack';
import { getLocalDay } from '../../domain/time/zonedTime';
import { useDateFormatter, useToday } from '../../hooks/useEnvironment';
import { AppText } from '../common/AppText';
import { SeverityTile } from '../diary/SeverityTile';

export function DetailHeader({ attack }: { attack: AttackFields }): ReactElement {
  const today = useToday();
  const { formatDay, formatRelativeTime } = useDateFormatter();
  const { startedAt, severity } = attack;
  const day = getLocalDay(startedAt);
  const severityText = severity === null ? 'not recorded' : `${severity} of ${MAX_RATING}`;
  // The heading omits the date only for "Today" and "Yesterday".
  const subtitle =
    day === today || day === today - 1
      ? `${formatDay(day, 'long')} · severity ${severityText}`
      : `Severity ${severityText}`;

  return (
    <View style={styles.header}>
      <View aria-hidden>
        <SeverityTile severity={severity} isLarge />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {formatRelativeTime(startedAt, today)}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
