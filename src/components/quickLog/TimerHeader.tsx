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
      <View accessible>
        <AppText variant="small" color="textSecondary" style={styles.caption}>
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
  // The header extends into the card's padding, so that it contains the whole dismiss button.
  header: {
    marginTop: -SPACING.md,
    marginRight: -SPACING.md,
    paddingTop: SPACING.md,
    paddingRight: SPACING.md,
  },
  caption: { marginRight: SPACING.xxl, marginBottom: SPACING.xs },
  dismiss: { position: 'absolute', top: 0, right: 0 },
});
