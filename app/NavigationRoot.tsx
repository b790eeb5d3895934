import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';

import type { ScreenName } from '../src/domain/analyticsEvents';
import { useTrackEvent } from '../src/hooks/useAnalytics';
import { useRuntime } from '../src/hooks/useServices';
import { useColors, useThemeScheme } from '../src/hooks/useTheme';

function useNavigationTheme(): Theme {
  const colors = useColors();
  const isDark = useThemeScheme() === 'dark';
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.textAccent,
        background: colors.background,
        card: colors.background,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.destructive,
      },
    }),
    [colors, isDark],
  );
}

/** The navigation container, with the app's theme and screen analytics. */
export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  const navigationRef = useNavigationContainerRef();
  const { overlayStore } = useRuntime();
  const trackEvent = useTrackEvent();
  const currentRouteKey = useRef<string>(undefined);

  function handleRouteChange(): void {
    const route = navigationRef.getCurrentRoute();
    if (!route || route.key === currentRouteKey.current) return;
    currentRouteKey.current = route.key;
    trackEvent(`screen:${route.name as ScreenName}`);
    // Away from the Diary, a toast's "Undo" would lie on top of the navigation bar's "Edit".
    if (route.name !== 'Diary' && overlayStore.getState().toast?.action)
      overlayStore.setState({ toast: null });
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      onReady={handleRouteChange}
      onStateChange={handleRouteChange}
    >
      {children}
    </NavigationContainer>
  );
}
