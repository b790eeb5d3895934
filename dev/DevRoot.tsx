import { type ReactElement, Suspense, use } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';

import { App } from '../app/App';
import { THEME_COLORS } from '../src/constants/colors';
import { SPACING } from '../src/constants/layout';
import type { AppDependencies } from '../src/services/dependencies';
import { DevFrame } from './panel/DevFrame';

interface DevRootProps {
  dependenciesPromise: Promise<AppDependencies>;
}

function LoadedApp({ dependenciesPromise }: DevRootProps): ReactElement {
  const dependencies = use(dependenciesPromise);
  return (
    <DevFrame>
      <App dependencies={dependencies} />
    </DevFrame>
  );
}

function LoadingView(): ReactElement {
  return (
    <View style={styles.loading}>
      <ActivityIndicator size="large" color={THEME_COLORS.dark.textAccent} />
      <Text style={styles.loadingText}>Preparing the diary…</Text>
    </View>
  );
}

export function DevRoot({ dependenciesPromise }: DevRootProps): ReactElement {
  return (
    <Suspense fallback={<LoadingView />}>
      <LoadedApp dependenciesPromise={dependenciesPromise} />
    </Suspense>
  );
}

const styles = StyleSheet.create({
  loading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    backgroundColor: THEME_COLORS.dark.background,
  },
  loadingText: { color: THEME_COLORS.dark.textSecondary },
});
