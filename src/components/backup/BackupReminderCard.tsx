import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useEnvironment';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { dismissBackupReminder, loadBackupReminder } from '../../services/backup/backupStatus';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function BackupReminderCard(): ReactElement | null {
  const navigation = useNavigation();
  const services = useServices();
  const today = useToday();
  const { data: reminder } = useQuery(
    useCallback((sql) => loadBackupReminder(sql, today), [today]),
  );
  const dismissAction = useAction(() => dismissBackupReminder(services), "Couldn't hide the card.");

  if (!reminder) return null;
  return (
    <RowGroup>
      <ListRow
        icon="archive-outline"
        title="Back up your diary"
        description={
          reminder.lastBackupTime
            ? 'Your newer entries are only on this phone.'
            : 'Your entries are only on this phone.'
        }
        onPress={() => navigation.navigate('Backup')}
        trailing={
          <View style={styles.dismissButton}>
            <IconButton
              label="Hide backup reminder for a month"
              icon="close"
              color="textSecondary"
              onPress={dismissAction.run}
            />
          </View>
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  dismissButton: { marginRight: -SPACING.md },
});
