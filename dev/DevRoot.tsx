import { type ReactElement, Suspense, use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { App } from '../app/App';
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

export function DevRoot({ dependenciesPromise }: DevRootProps): ReactElement {
  return (
    <Suspense fallback={<ActivityIndicator size="large" style={StyleSheet.absoluteFill} />}>
      <LoadedApp dependenciesPromise={dependenciesPromise} />
    </Suspense>
  );
}
