import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useReminderSwitch } from '../../hooks/checkIn/useReminderSwitch';
import { useSetting } from '../../hooks/useSettings';
import { Button } from '../common/Button';
import { InlineMessage } from '../common/InlineMessage';
import { SwitchRow } from '../common/SwitchRow';
import { SystemSettingsButton } from '../common/SystemSettingsButton';
import { ReminderTimeRow } from './ReminderTimeRow';

export function ReminderRows(): ReactElement {
  const isReminderOn = useSetting('reminderOn');
  const { permission, setReminderOn } = useReminderSwitch();
  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title="Evening reminder"
        description="Skipped once you've answered. It says nothing about your health."
        isOn={isReminderOn}
        onChange={setReminderOn}
      />
      {isReminderOn && permission === 'denied' && (
        <View style={styles.notice}>
          <InlineMessage
            tone="error"
            message="Notifications are off for Mitten, so the reminder can't appear. Allow them in your phone's settings."
          />
          <SystemSettingsButton />
        </View>
      )}
      {/* Android allows another request after a first denial or a revocation. */}
      {isReminderOn && permission === 'undetermined' && (
        <View style={styles.notice}>
          <InlineMessage message="The reminder needs your permission to appear on this phone." />
          <Button
            variant="secondary"
            label="Allow notifications"
            onPress={() => setReminderOn(true)}
          />
        </View>
      )}
      {isReminderOn && <ReminderTimeRow />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
