import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TapTarget } from './TapTarget';

const SIDE_WIDTH = 80;

interface NavigationBarProps {
  title?: string;
  /** "Cancel" has no chevron. Both go back, through any `usePreventRemove` of the screen. */
  backLabel?: 'Back' | 'Cancel';
  action?: { label: string; onPress: () => void };
}

/** Replaces the native header, whose buttons are smaller than 48 points. */
export function NavigationBar({
  title,
  backLabel = 'Back',
  action,
}: NavigationBarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.start}>
        <TapTarget label={backLabel} onPress={() => navigation.goBack()} style={styles.button}>
          {backLabel === 'Back' && <Icon name="chevron-back" />}
          <AppText variant="barTitle" color="textAccent" style={styles.backLabel}>
            {backLabel}
          </AppText>
        </TapTarget>
      </View>
      {title !== undefined && (
        <AppText role="heading" variant="barTitle" align="center">
          {title}
        </AppText>
      )}
      <View style={styles.end}>
        {action && (
          <TapTarget label={action.label} onPress={action.onPress} style={styles.button}>
            <AppText variant="barTitle" color="textAccent">
              {action.label}
            </AppText>
          </TapTarget>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  start: { minWidth: SIDE_WIDTH, alignItems: 'flex-start' },
  end: { minWidth: SIDE_WIDTH, alignItems: 'flex-end' },
  button: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  backLabel: { fontWeight: '400' },
});
