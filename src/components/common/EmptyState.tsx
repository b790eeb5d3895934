import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { Emblem } from './Emblem';
import type { IconName } from './Icon';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Fills the free space of a screen that has nothing else to show. */
export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Emblem icon={icon} />
      <View style={styles.group}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.group}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.lg },
  group: { gap: SPACING.sm },
});
