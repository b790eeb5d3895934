import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="overline" color="textSecondary" style={styles.text}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="overline" color="textSecondary" style={styles.text}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  text: { textTransform: 'uppercase' },
});
