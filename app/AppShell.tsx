import { PortalProvider } from '@gorhom/portal';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ToastHost } from '../src/components/common/ToastHost';
import { AppLockGate } from '../src/components/lock/AppLockGate';
import { useBackgroundWork } from '../src/hooks/useBackgroundWork';
import { useQuickAction } from '../src/hooks/useQuickAction';
import { useRuntime } from '../src/hooks/useServices';
import { useSetting } from '../src/hooks/useSettings';
import { NavigationRoot } from './NavigationRoot';
import { RootNavigator } from './RootNavigator';
import { ThemeProvider } from './ThemeProvider';

/** The layers of the running app, from the bottom: screens, sheets, toasts and the lock. */
export function AppShell(): ReactElement {
  const { services, overlayStore } = useRuntime();
  const appearance = useSetting('appearance');
  const isSheetOpen = useStore(overlayStore, (state) => state.openSheetCount > 0);
  useBackgroundWork();
  useEffect(() => services.setNativeAppearance(appearance), [appearance, services]);
  return (
    <ThemeProvider appearance={appearance}>
      <NavigationRoot>
        <QuickActionListener />
        <AppLockGate>
          <PortalProvider>
            {/* Without `collapsable`, hiding would move the native screens to a new parent view. */}
            <View collapsable={false} aria-hidden={isSheetOpen} style={styles.screens}>
              <RootNavigator />
            </View>
          </PortalProvider>
          <ToastHost />
        </AppLockGate>
      </NavigationRoot>
    </ThemeProvider>
  );
}

/** A component of its own, because the hook requires the navigation container. */
function QuickActionListener(): null {
  useQuickAction();
  return null;
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
