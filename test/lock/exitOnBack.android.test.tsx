import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { useExitOnAndroidBack } from '../../src/hooks/useExitOnAndroidBack';
import { RuntimeContext } from '../../src/hooks/useServices';
import { createOverlayStore } from '../../src/stores/overlayStore';
import { pressAndroidBack, runAndSettle } from '../support/app';

const Stack = createNativeStackNavigator();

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

test('does not pop a screen that opens later', async () => {
  const { navigation } = await renderInterceptor();
  await runAndSettle(() => navigation.navigate('AttackForm'));

  await pressAndroidBack();

  expect(navigation.getCurrentRoute().name).toBe('AttackForm');
});

test('does not close a sheet that opens later', async () => {
  const { overlayStore } = await renderInterceptor();
  const closeSheet = jest.fn(() => true);
  const subscription = BackHandler.addEventListener('hardwareBackPress', closeSheet);
  overlayStore.setState({ openSheetCount: 1 });

  await pressAndroidBack();
  subscription.remove();

  expect(closeSheet).not.toHaveBeenCalled();
});
