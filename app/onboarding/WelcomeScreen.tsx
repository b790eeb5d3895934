import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { Emblem } from '../../src/components/common/Emblem';
import { Icon, type IconName } from '../../src/components/common/Icon';
import { Screen } from '../../src/components/common/Screen';
import { DisclaimerCard } from '../../src/components/settings/DisclaimerCard';
import { SPACING } from '../../src/constants/layout';
import type { ScreenProps } from '../routes';

const FEATURES: readonly { icon: IconName; text: string }[] = [
  { icon: 'flash-outline', text: 'Log an attack in one tap' },
  { icon: 'document-text-outline', text: 'Bring a clear report to your doctor' },
  { icon: 'lock-closed-outline', text: 'No account. Stays on your phone' },
];

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  return (
    <Screen
      footer={<Button label="I understand" onPress={() => navigation.navigate('ConditionType')} />}
    >
      <View style={styles.content}>
        <Emblem />
        <View>
          <AppText role="heading" variant="display" align="center">
            Mitten
          </AppText>
          <AppText color="textSecondary" align="center">
            A Raynaud's diary for cold fingers
          </AppText>
        </View>
        <View style={styles.features}>
          {FEATURES.map(({ icon, text }) => (
            <View key={icon} style={styles.feature}>
              <Icon name={icon} size="lg" />
              <AppText>{text}</AppText>
            </View>
          ))}
        </View>
        <DisclaimerCard />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, paddingTop: SPACING.xl },
  features: { gap: SPACING.lg, paddingHorizontal: SPACING.sm },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
