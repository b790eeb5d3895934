import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

interface CardProps {
  children: ReactNode;
  title?: string;
  /** Short secondary text at the end of the title row. */
  detail?: string;
  tone?: 'default' | 'accent' | 'error';
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  title,
  detail,
  tone = 'default',
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles[tone], style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText variant="small" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

interface TappableCardProps extends Pick<CardProps, 'children' | 'style'> {
  label: string;
  onPress: () => void;
}

/** A card that is one button. */
export function TappableCard({ label, onPress, children, style }: TappableCardProps): ReactElement {
  const styles = useStyles();
  return (
    <TapTarget label={label} onPress={onPress} style={[styles.card, styles.default, style]}>
      {children}
    </TapTarget>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg - BORDER_WIDTH,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    backgroundColor: colors.surface,
  },
  default: { borderColor: colors.border },
  accent: { borderColor: colors.chartMark },
  error: { borderColor: colors.destructive },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
