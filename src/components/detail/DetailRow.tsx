import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { NOT_RECORDED_LABEL } from '../../domain/labels';
import { AppText } from '../common/AppText';
import { RowContainer } from '../common/RowGroup';

interface DetailRowProps {
  label: string;
  /** Null is an unanswered field. */
  value: string | null;
  valueColor?: ColorName;
  /** Decoration before the value. */
  leading?: ReactNode;
}

/** A row of a RowGroup, which screen readers announce as one item. */
export function DetailRow({
  label,
  value,
  valueColor = 'textPrimary',
  leading,
}: DetailRowProps): ReactElement {
  return (
    <RowContainer>
      <View accessible style={styles.row}>
        <AppText color="textSecondary">{label}</AppText>
        <View style={styles.value}>
          {leading}
          <AppText color={value === null ? 'textSecondary' : valueColor}>
            {value ?? NOT_RECORDED_LABEL}
          </AppText>
        </View>
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  value: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
