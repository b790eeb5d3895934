import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppLockContext } from '../../hooks/useAppLock';
import { useRuntime } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSettings';
import { createAppLock } from '../../stores/appLock';
import { LockScreen } from './LockScreen';
import { PrivacyCover } from './PrivacyCover';

/** Hides `children` while the app is locked or covered. They stay mounted, so a form survives. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const runtime = useRuntime();
  const [appLock] = useState(() => createAppLock(runtime));
  const { isLocked, isAppActive } = useStore(appLock.store);
  const isAppLockOn = useSetting('appLockOn');
  const isHidden = isLocked || (isAppLockOn && !isAppActive);

  useEffect(() => appLock.start(), [appLock]);

  return (
    <AppLockContext value={appLock}>
      {/* Without `collapsable`, hiding would move the native screens to a new parent view. */}
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>{isLocked ? <LockScreen /> : <PrivacyCover />}</View>
      )}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
