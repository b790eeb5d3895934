import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useRuntime } from './useServices';

function exitApp(): boolean {
  BackHandler.exitApp();
  return true;
}

/** Makes Android's back action leave the app, ahead of the handler of any screen or sheet. */
export function useExitOnAndroidBack(): void {
  const navigation = useNavigation();
  const { overlayStore } = useRuntime();

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    let subscription = BackHandler.addEventListener('hardwareBackPress', exitApp);

    // The newest handler runs first, and a screen or sheet that opens later adds its own.
    function renewSubscription(): void {
      subscription.remove();
      subscription = BackHandler.addEventListener('hardwareBackPress', exitApp);
    }
    const unsubscribeFromNavigation = navigation.addListener('state', renewSubscription);
    const unsubscribeFromOverlays = overlayStore.subscribe(renewSubscription);

    return () => {
      unsubscribeFromNavigation();
      unsubscribeFromOverlays();
      subscription.remove();
    };
  }, [navigation, overlayStore]);
}
