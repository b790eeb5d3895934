import type { ReactElement } from 'react';

import { NavigationBar } from '../../src/components/common/NavigationBar';
import { QueryView } from '../../src/components/common/QueryView';
import { Screen } from '../../src/components/common/Screen';
import { MissingAttack } from '../../src/components/detail/MissingAttack';
import { AttackForm } from '../../src/components/logging/AttackForm';
import { useAttackFormData } from '../../src/hooks/logging/useAttackForm';
import type { ScreenProps } from '../routes';

const SKELETON_HEIGHTS = [178, 450];

function AttackFormLoader({ navigation, route }: ScreenProps<'AttackForm'>): ReactElement {
  const { attackId } = route.params;
  const isNew = attackId === undefined;
  const query = useAttackFormData(attackId);
  const header = <NavigationBar title={isNew ? 'Log attack' : 'Edit attack'} backLabel="Cancel" />;

  function closeForm(): void {
    if (isNew) navigation.popTo('Tabs', { screen: 'Diary' });
    else navigation.goBack();
  }

  if (query.data) return <AttackForm data={query.data} header={header} onDone={closeForm} />;
  return (
    <Screen header={header}>
      <QueryView query={query} subject="the form" skeletonHeights={SKELETON_HEIGHTS}>
        {() => <MissingAttack />}
      </QueryView>
    </Screen>
  );
}

/** Navigating to the open form replaces its params, so the key starts a form for the new attack. */
export function AttackFormScreen(props: ScreenProps<'AttackForm'>): ReactElement {
  return <AttackFormLoader key={props.route.params.attackId} {...props} />;
}
