import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { lastBackupTimeState } from '../../data/backupState';
import { getLocalDay } from '../../domain/time/zonedTime';
import { useDateFormatter } from '../../hooks/useEnvironment';
import { useQuery } from '../../hooks/useQuery';
import { ListRow } from '../common/ListRow';

export function BackupRow(): ReactElement {
  const navigation = useNavigation();
  const { formatDay } = useDateFormatter();
  const { data: lastBackupTime } = useQuery(lastBackupTimeState.getValue);
  return (
    <ListRow
      icon="archive-outline"
      title="Backup and restore"
      description={
        lastBackupTime
          ? `Last backup made ${formatDay(getLocalDay(lastBackupTime), 'dayMonthYear')}`
          : 'How your diary reaches a new phone'
      }
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
