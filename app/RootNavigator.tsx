import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useSetting } from '../src/hooks/useSettings';
import { DayScreen } from './insights/DayScreen';
import { AttackDetailScreen } from './log/AttackDetailScreen';
import { AttackFormScreen } from './log/AttackFormScreen';
import { PhotoViewerScreen } from './log/PhotoViewerScreen';
import { ConditionTypeScreen } from './onboarding/ConditionTypeScreen';
import { WelcomeScreen } from './onboarding/WelcomeScreen';
import { CreateCsvScreen } from './reports/CreateCsvScreen';
import { CreatePdfScreen } from './reports/CreatePdfScreen';
import type { RootStackParamList } from './routes';
import { BackupScreen } from './settings/BackupScreen';
import { MedicationsScreen } from './settings/MedicationsScreen';
import { RestoreScreen } from './settings/RestoreScreen';
import { TriggersScreen } from './settings/TriggersScreen';
import { TabNavigator } from './tabs/TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26, a swipe anywhere goes back. A tap that slips, or paging, must not leave the screen.
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

// No screen is a native modal, which would cover sheets, toasts and the app lock.
export function RootNavigator(): ReactElement {
  const isDisclaimerAccepted = useSetting('disclaimerAccepted');
  // react-native-screens animates the slide itself, without regard to Reduce Motion.
  const formAnimation = useReducedMotion() ? 'fade' : 'slide_from_bottom';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isDisclaimerAccepted ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="AttackForm"
            component={AttackFormScreen}
            options={{ ...EDGE_SWIPE_OPTIONS, animation: formAnimation }}
          />
          <Stack.Screen name="AttackDetail" component={AttackDetailScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ ...EDGE_SWIPE_OPTIONS, animation: 'fade' }}
          />
          <Stack.Screen name="Day" component={DayScreen} />
          <Stack.Screen name="CreatePdf" component={CreatePdfScreen} />
          <Stack.Screen name="CreateCsv" component={CreateCsvScreen} />
          <Stack.Screen name="Triggers" component={TriggersScreen} />
          <Stack.Screen name="Medications" component={MedicationsScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="ConditionType" component={ConditionTypeScreen} />
        </>
      )}
      <Stack.Screen
        name="Restore"
        component={RestoreScreen}
        navigationKey={isDisclaimerAccepted ? 'settings' : 'firstRun'}
      />
    </Stack.Navigator>
  );
}
