import { createContext, useContext } from 'react';

import type { AppDependencies, Services } from '../services/dependencies';
import type { AppRuntime } from '../stores/appRuntime';

export const DependenciesContext = createContext<AppDependencies | null>(null);
export const RuntimeContext = createContext<AppRuntime | null>(null);

/** For components that also render before the database opens. All others use `useServices`. */
export function useDependencies(): AppDependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext provider');
  return dependencies;
}

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
