import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useAppLock } from '../../hooks/useAppLock';
import { useExitOnAndroidBack } from '../../hooks/useExitOnAndroidBack';
import { useRuntime } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { InlineMessage } from '../common/InlineMessage';
import { Screen } from '../common/Screen';

export function LockScreen(): ReactElement {
  const { store, requestUnlock } = useAppLock();
  const { isAuthenticating, hasFailed } = useStore(store);
  const { toast, quickLoggedAtMs } = useStore(useRuntime().overlayStore);

  useExitOnAndroidBack();
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Screen
      footer={
        <Button
          label="Unlock"
          icon="lock-open-outline"
          isBusy={isAuthenticating}
          onPress={requestUnlock}
        />
      }
    >
      {quickLoggedAtMs === null ? (
        <EmptyState title="Mitten is locked" message="Unlock it the way you unlock your phone." />
      ) : (
        <EmptyState
          icon="checkmark-circle"
          title="Attack saved"
          message="You can add the details later."
        />
      )}
      {/* Toasts are behind the lock, where a failed quick action would go unnoticed. */}
      {toast?.tone === 'error' && <InlineMessage tone="error" message={toast.message} />}
      {hasFailed && (
        <InlineMessage
          tone="error"
          message="That didn't work. Try again, and use your passcode if your fingers are cold."
        />
      )}
    </Screen>
  );
}
