import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RowContainer } from './RowGroup';
import { TapTarget } from './TapTarget';

export interface RowContentProps {
  title: string;
  description?: string;
  value?: string;
  icon?: IconName;
  color?: ColorName;
}

export function RowContent({
  title,
  description,
  value,
  icon,
  color,
  children,
}: RowContentProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.content}>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText color={color}>{title}</AppText>
          {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
        </View>
        {description !== undefined && (
          <AppText variant="small" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  /** Without it, the row only displays information. */
  onPress?: () => void;
  /** A separate control at the end of the row, in place of the chevron. */
  trailing?: ReactNode;
  /** Shows what a tap on the row does. */
  actionIcon?: IconName;
}

export function ListRow({
  onPress,
  trailing,
  actionIcon = trailing ? undefined : 'chevron-forward',
  ...content
}: ListRowProps): ReactElement {
  const label = [content.title, content.value, content.description].filter(Boolean).join(', ');
  return (
    <RowContainer>
      <View style={styles.row}>
        <View style={styles.text}>
          {onPress ? (
            <TapTarget label={label} onPress={onPress}>
              <RowContent {...content}>
                {actionIcon && <Icon name={actionIcon} color="textSecondary" />}
              </RowContent>
            </TapTarget>
          ) : (
            <RowContent {...content} />
          )}
        </View>
        {trailing}
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
