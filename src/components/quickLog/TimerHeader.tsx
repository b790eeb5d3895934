import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface TimerHeaderProps {
  caption: string;
  children: ReactNode;
  onDismiss: () => void;
}

export function TimerHeader({ caption, children, onDismiss }: TimerHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View accessible style={styles.text}>
        <AppText variant="small" color="textSecondary">
          {caption}
        </AppText>
        {children}
      </View>
      <View style={styles.dismiss}>
        <IconButton label="Dismiss timer" icon="close" color="textSecondary" onPress={onDismiss} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1 },
  dismiss: { marginTop: -SPACING.md, marginRight: -SPACING.md },
});
