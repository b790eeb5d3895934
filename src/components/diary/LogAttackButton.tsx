import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../common/Button';

export function LogAttackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button label="Log attack" icon="add" onPress={() => navigation.navigate('AttackForm', {})} />
  );
}
