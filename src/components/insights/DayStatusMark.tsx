import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import type { CalendarDay } from '../../domain/insights/calendarMonth';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const MARK_SIZE = 18;

/** Each status has its own shape, so that none depends on color alone. */
export function DayStatusMark({ status, attackCount }: Omit<CalendarDay, 'day'>): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.mark, status === 'has_attacks' && styles.count]}>
      {status === 'has_attacks' && (
        <AppText variant="micro" color="onSelectedFill" style={styles.countText}>
          {attackCount}
        </AppText>
      )}
      {status === 'attack_free' && <Icon name="checkmark-circle" size="sm" color="positive" />}
      {status === 'not_logged' && <View style={styles.dash} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  mark: { minWidth: MARK_SIZE, height: MARK_SIZE, alignItems: 'center', justifyContent: 'center' },
  count: {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.selectedFill,
  },
  countText: { fontWeight: '700' },
  dash: { width: SPACING.sm, height: 2, borderRadius: 1, backgroundColor: colors.outline },
}));
