import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { Chip } from '../common/Chip';
import { InlineMessage } from '../common/InlineMessage';

interface SavedScoreRowProps {
  buttonLabel: string;
  onPress: () => void;
}

/** Confirms the save. It is below the fields, so that its appearance moves no target. */
export function SavedScoreRow({ buttonLabel, onPress }: SavedScoreRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <InlineMessage tone="success" message="Saved" />
      <View style={styles.button}>
        <Chip role="button" label={buttonLabel} onPress={onPress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  button: { minWidth: '33%', maxWidth: '100%' },
});
