import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { useExitOnAndroidBack } from '../../src/hooks/useExitOnAndroidBack';
import { RuntimeContext } from '../../src/hooks/useServices';
import { createOverlayStore } from '../../src/stores/overlayStore';
import { runAndSettle } from '../support/app';

const Stack = createNativeStackNavigator();
const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

function EmptyScreen() {
  return null;
}

function BackInterceptor() {
  useExitOnAndroidBack();
  return null;
}

/** As in a locked launch, the hook subscribes before the navigation container does. */
async function renderInterceptor() {
  const navigation = createNavigationContainerRef();
  const overlayStore = createOverlayStore();
  jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  render(
    <RuntimeContext value={{ overlayStore }}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Tabs" component={EmptyScreen} />
          <Stack.Screen name="AttackForm" component={EmptyScreen} />
        </Stack.Navigator>
        <BackInterceptor />
      </NavigationContainer>
    </RuntimeContext>,
  );
  await runAndSettle();
  return { navigation, overlayStore };
}

function pressBack() {
  return runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

testOnAndroid('does not pop a screen that opens later', async () => {
  const { navigation } = await renderInterceptor();
  await runAndSettle(() => navigation.navigate('AttackForm'));

  await pressBack();

  expect(navigation.getCurrentRoute().name).toBe('AttackForm');
});

testOnAndroid('does not close a sheet that opens later', async () => {
  const { overlayStore } = await renderInterceptor();
  const closeSheet = jest.fn(() => true);
  const subscription = BackHandler.addEventListener('hardwareBackPress', closeSheet);
  overlayStore.setState({ openSheetCount: 1 });

  await pressBack();
  subscription.remove();

  expect(closeSheet).not.toHaveBeenCalled();
});
