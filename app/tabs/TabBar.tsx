import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../src/components/common/AppText';
import { Icon, type IconName } from '../../src/components/common/Icon';
import { TapTarget } from '../../src/components/common/TapTarget';
import { BORDER_WIDTH, BUTTON_HEIGHT, SPACING } from '../../src/constants/layout';
import { createStylesHook } from '../../src/hooks/useTheme';
import type { TabParamList } from '../routes';

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; idle: IconName }> = {
  Diary: { active: 'book', idle: 'book-outline' },
  Insights: { active: 'bar-chart', idle: 'bar-chart-outline' },
  Reports: { active: 'document-text', idle: 'document-text-outline' },
  Settings: { active: 'settings', idle: 'settings-outline' },
};

/** Replaces the default bar, whose fixed height is too small for cold fingers and large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();

  function selectTab(route: { key: string; name: string }): void {
    // The tabPress event scrolls the focused tab to its top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icons = TAB_ICONS[route.name as keyof TabParamList];
        const color = isSelected ? 'textAccent' : 'textSecondary';
        return (
          <TapTarget
            key={route.key}
            role="tab"
            label={route.name}
            isSelected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icons.active : icons.idle} size="lg" color={color} />
            <AppText variant="micro" color={color}>
              {route.name}
            </AppText>
          </TapTarget>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    gap: SPACING.xs / 2,
    paddingVertical: SPACING.sm,
  },
}));
