import { createContext, useContext } from 'react';
import type { Services } from '../services/services';
import type { AppStore } from '../store/appStore';

export interface AppDependencies {
  store: AppStore;
  services: Services;
}

export const AppContext = createContext<AppDependencies | null>(null);

export function useAppDependencies(): AppDependencies {
  const dependencies = useContext(AppContext);
  if (dependencies === null) {
    throw new Error('useAppDependencies requires an AppContext provider.');
  }
  return dependencies;
}
