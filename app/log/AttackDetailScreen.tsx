import { type ReactElement, useCallback, useState } from 'react';

import { Button } from '../../src/components/common/Button';
import { Card } from '../../src/components/common/Card';
import { ConfirmSheet } from '../../src/components/common/ConfirmSheet';
import { NavigationBar } from '../../src/components/common/NavigationBar';
import { QueryView } from '../../src/components/common/QueryView';
import { Screen } from '../../src/components/common/Screen';
import { ContextCard } from '../../src/components/detail/ContextCard';
import { DetailHeader } from '../../src/components/detail/DetailHeader';
import { IncompleteCard } from '../../src/components/detail/IncompleteCard';
import { MissingAttack } from '../../src/components/detail/MissingAttack';
import { PhotoGrid } from '../../src/components/detail/PhotoGrid';
import { ReliefList } from '../../src/components/detail/ReliefList';
import { SymptomsCard } from '../../src/components/detail/SymptomsCard';
import { TemperatureDetailCard } from '../../src/components/temperature/TemperatureDetailCard';
import type { Sql } from '../../src/data/database';
import { formatCount } from '../../src/domain/text';
import { useAction } from '../../src/hooks/useAction';
import { useTrackEvent } from '../../src/hooks/useAnalytics';
import { useQuery } from '../../src/hooks/useQuery';
import { useServices } from '../../src/hooks/useServices';
import { useToast } from '../../src/hooks/useToast';
import { deleteAttack } from '../../src/services/attacks/deleteAttack';
import { type AttackDetail, loadAttackDetail } from '../../src/services/attacks/loadAttackDetail';
import type { ScreenProps } from '../routes';

const SKELETON_HEIGHTS = [72, 400, 120];

function formatDeleteMessage(photoCount: number): string {
  const subject = photoCount === 0 ? 'It' : `It and its ${formatCount(photoCount, 'photo')}`;
  return `${subject} will be removed from your diary. This can't be undone.`;
}

export function AttackDetailScreen({
  navigation,
  route,
}: ScreenProps<'AttackDetail'>): ReactElement {
  const { attackId } = route.params;
  const services = useServices();
  const showToast = useToast();
  const trackEvent = useTrackEvent();
  const query = useQuery(useCallback((sql: Sql) => loadAttackDetail(sql, attackId), [attackId]));
  // It stays on screen after the deletion, so that "not found" does not flash before the exit.
  const [detailToDelete, setDetailToDelete] = useState<AttackDetail | null>(null);
  const data = detailToDelete ?? query.data;
  const openForm = (): void => navigation.navigate('AttackForm', { attackId });

  const deleteAction = useAction(async () => {
    await deleteAttack(services, attackId);
    trackEvent('action:delete_attack');
    showToast({ tone: 'success', message: 'Attack deleted' });
    navigation.goBack();
  }, "Couldn't delete the attack.");

  function renderDetail(detail: AttackDetail): ReactElement {
    const { attack } = detail;
    return (
      <>
        <DetailHeader attack={attack} />
        {attack.incomplete && <IncompleteCard source={attack.source} onAddDetails={openForm} />}
        <SymptomsCard attack={attack} />
        <TemperatureDetailCard attack={attack} />
        {attack.photos.length > 0 && (
          <Card title="Photos">
            <PhotoGrid photos={attack.photos} />
          </Card>
        )}
        {attack.reliefEntries.length > 0 && <ReliefList entries={attack.reliefEntries} />}
        <ContextCard {...detail} />
        <Button
          variant="destructive"
          label="Delete attack"
          onPress={() => setDetailToDelete(detail)}
        />
      </>
    );
  }

  return (
    <Screen
      header={<NavigationBar action={data ? { label: 'Edit', onPress: openForm } : undefined} />}
    >
      <QueryView
        query={{ ...query, data }}
        subject="this attack"
        skeletonHeights={SKELETON_HEIGHTS}
      >
        {(detail) => (detail ? renderDetail(detail) : <MissingAttack />)}
      </QueryView>
      {detailToDelete && (
        <ConfirmSheet
          title="Delete this attack?"
          message={formatDeleteMessage(detailToDelete.attack.photos.length)}
          confirmLabel="Delete"
          isBusy={deleteAction.isRunning}
          onConfirm={deleteAction.run}
          onCancel={() => setDetailToDelete(null)}
        />
      )}
    </Screen>
  );
}
