import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function Badge({ label, icon, color = 'textSecondary' }: BadgeProps): ReactElement {
  return (
    <View style={useStyles().badge}>
      {icon && <Icon name={icon} size="sm" color={color} />}
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceRaised,
  },
}));
