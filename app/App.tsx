import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DependenciesContext } from '../src/hooks/useServices';
import type { AppDependencies } from '../src/services/dependencies';
import { Startup } from './startup/Startup';
import { ThemeProvider } from './ThemeProvider';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DependenciesContext value={dependencies}>
            <ThemeProvider appearance="system">
              <Startup />
            </ThemeProvider>
          </DependenciesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
