import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

import type { ScreenName } from '../domain/analyticsEvents';
import { useAttackNow } from './quickLog/useAttackNow';
import { useRuntime } from './useServices';

/** Routes that hold no input and run no task, so that leaving them loses nothing. */
const INTERRUPTIBLE_ROUTES: readonly string[] = [
  'Tabs',
  'AttackDetail',
  'PhotoViewer',
  'Day',
  'Triggers',
  'Medications',
] satisfies (ScreenName | 'Tabs')[];

/** Handles the home screen's "Attack now" action. Call it once, inside the navigation container. */
export function useQuickAction(): void {
  const { services, overlayStore } = useRuntime();
  const navigation = useContext(NavigationContainerRefContext);

  function showDiary(): void {
    // A navigator that has not mounted yet will start at the Diary.
    if (!navigation?.isReady() || overlayStore.getState().openSheetCount > 0) return;
    const routes = navigation.getRootState()?.routes ?? [];
    if (routes.every((route) => INTERRUPTIBLE_ROUTES.includes(route.name))) {
      navigation.navigate('Tabs', { screen: 'Diary' }, { pop: true });
    }
  }

  const attackNowAction = useAttackNow(() => {
    overlayStore.setState({ quickLoggedAtMs: services.clock.getNowMs() });
    showDiary();
  });
  const handleAction = useEffectEvent(attackNowAction.run);

  useEffect(() => services.quickActions.subscribe(() => handleAction()), [services]);
}
