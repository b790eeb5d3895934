import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function MissingAttack(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="document-outline"
      title="Attack not found"
      message="It has been deleted from your diary."
    >
      <Button label="Go back" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
