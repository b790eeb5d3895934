import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatCount } from '../../domain/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';

interface InsightCardProps {
  title: string;
  /** The number of attacks that the card rests on. At 0, the card shows only `emptyHint`. */
  sampleCount: number;
  emptyHint: string;
  emptyIcon: IconName;
  children: ReactNode;
}

export function InsightCard({
  title,
  sampleCount,
  emptyHint,
  emptyIcon,
  children,
}: InsightCardProps): ReactElement {
  if (sampleCount === 0) {
    return (
      <Card title={title}>
        <EmptyHint icon={emptyIcon} text={emptyHint} />
      </Card>
    );
  }
  return (
    <Card title={title} detail={formatCount(sampleCount, 'attack')}>
      {children}
    </Card>
  );
}

/** Says what to record to fill a card. */
export function EmptyHint({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.hint}>
      <Icon name={icon} size="lg" />
      <AppText variant="small" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

/** The sentence that a card leads with. */
export function Finding({ text, detail }: { text: string; detail?: string }): ReactElement {
  return (
    <View style={styles.lead}>
      <AppText>{text}</AppText>
      {detail !== undefined && (
        <AppText variant="small" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

/** The figure that a card leads with. */
export function LeadFigure({ value, caption }: { value: string; caption: string }): ReactElement {
  return (
    <View accessible style={[styles.lead, styles.figure]}>
      <AppText variant="figure" color="textAccent">
        {value}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lead: { marginTop: -SPACING.sm, rowGap: SPACING.xs },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
