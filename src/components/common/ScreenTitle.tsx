import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';

/** The large title of a tab. It scrolls with the content. */
export function ScreenTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="screenTitle" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 0, paddingTop: SPACING.lg },
});
