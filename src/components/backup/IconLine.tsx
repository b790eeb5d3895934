import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

export function IconLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} />
      <AppText>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
});
