import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';

import type { ScreenName } from '../src/domain/analyticsEvents';
import { useTrackEvent } from '../src/hooks/useAnalytics';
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
  const trackEvent = useTrackEvent();
  const trackedRouteKey = useRef<string>(undefined);

  function trackScreen(): void {
    const route = navigationRef.getCurrentRoute();
    if (!route || route.key === trackedRouteKey.current) return;
    trackedRouteKey.current = route.key;
    trackEvent(`screen:${route.name as ScreenName}`);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      onReady={trackScreen}
      onStateChange={trackScreen}
    >
      {children}
    </NavigationContainer>
  );
}
