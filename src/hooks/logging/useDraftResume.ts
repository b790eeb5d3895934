import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { Draft } from '../../domain/logging/draft';
import { findResumableDraft } from '../../services/attacks/drafts';
import { useServices } from '../useServices';

/** Reopens the log form at launch, when the previous launch ended with unsaved input. */
export function useDraftResume(): void {
  const services = useServices();
  const navigation = useNavigation();
  const openForm = useEffectEvent((draft: Draft) =>
    navigation.navigate('AttackForm', draft.isNew ? {} : { attackId: draft.attackId }),
  );

  useEffect(() => {
    findResumableDraft(services).then((draft) => {
      if (draft) openForm(draft);
    }, services.logError);
  }, [services]);
}
