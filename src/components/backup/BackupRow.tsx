import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { lastBackupTimeState } from '../../data/backupState';
import { useDateFormatter } from '../../hooks/useEnvironment';
import { useQuery } from '../../hooks/useQuery';
import { ListRow } from '../common/ListRow';
import { formatLastBackup } from './lastBackupText';

export function BackupRow(): ReactElement {
  const navigation = useNavigation();
  const dateFormatter = useDateFormatter();
  const { data: lastBackupTime } = useQuery(lastBackupTimeState.getValue);
  return (
    <ListRow
      icon="archive-outline"
      title="Backup and restore"
      description={
        lastBackupTime
          ? formatLastBackup(lastBackupTime, dateFormatter)
          : 'How your diary reaches a new phone'
      }
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
