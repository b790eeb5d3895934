import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { hasChanges } from '../../domain/logging/draft';
import { useFormState, useFormStore } from '../../hooks/logging/useAttackForm';
import { useServices } from '../../hooks/useServices';
import { useErrorToast } from '../../hooks/useToast';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** Asks before Cancel, the back swipe or Android's back action drops unsaved input. */
export function DiscardGuard(): ReactElement | null {
  const navigation = useNavigation();
  const { logError } = useServices();
  const showErrorToast = useErrorToast();
  const store = useFormStore();
  const isNew = useFormState((state) => state.draft.isNew);
  const hasInput = useFormState((state) => state.isAddingPhotos || hasChanges(state.draft));
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasInput, ({ data: { action } }) => {
    const { status } = store.getState();
    if (status === 'closed') navigation.dispatch(action);
    if (status === 'editing') setBlockedAction(action);
  });

  // A draft without changes is stored only for the photo picker, and must not reopen the form.
  useEffect(() => {
    if (hasInput) return undefined;
    return navigation.addListener('beforeRemove', () => {
      const { status, discardForm } = store.getState();
      if (status === 'editing') discardForm().catch(logError);
    });
  }, [hasInput, logError, navigation, store]);

  if (!blockedAction) return null;

  // The form closes even when the write fails, so that a full disk does not block the app.
  function discardAndLeave(action: NavigationAction): void {
    const { discardForm } = store.getState();
    discardForm().catch((error: unknown) => showErrorToast(error, "Couldn't discard the draft."));
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <ConfirmSheet
      title={isNew ? 'Discard this attack?' : 'Discard your changes?'}
      message={
        isNew ? "What you've entered won't be saved." : 'The attack will stay as it was before.'
      }
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => discardAndLeave(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
