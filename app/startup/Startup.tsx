import { type ReactElement, useEffect, useState } from 'react';

import { RuntimeContext, useDependencies } from '../../src/hooks/useServices';
import { type AppRuntime, startAppRuntime } from '../../src/stores/appRuntime';
import { AppShell } from '../AppShell';
import { ErrorBoundary } from './ErrorBoundary';
import { LoadingScreen } from './LoadingScreen';
import { StartupErrorScreen } from './StartupErrorScreen';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; runtime: AppRuntime }
  | { status: 'failed'; error: unknown };

/** Opens the diary, and shows the app or the reason why it cannot open. */
export function Startup(): ReactElement {
  const dependencies = useDependencies();
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') {
      dependencies.hideSplashScreen();
      return;
    }
    startAppRuntime(dependencies).then(
      (runtime) => setState({ status: 'ready', runtime }),
      (error: unknown) => {
        dependencies.logError(error);
        setState({ status: 'failed', error });
      },
    );
  }, [dependencies, state.status]);

  switch (state.status) {
    case 'loading':
      return <LoadingScreen />;
    case 'failed':
      return (
        <StartupErrorScreen error={state.error} onRetry={() => setState({ status: 'loading' })} />
      );
    case 'ready':
      return (
        <ErrorBoundary logError={dependencies.logError}>
          <RuntimeContext value={state.runtime}>
            <AppShell />
          </RuntimeContext>
        </ErrorBoundary>
      );
  }
}
