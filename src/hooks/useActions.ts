import type { AppActions } from '../store/appStore';
import { useAppDependencies } from './appContext';

export function useActions(): AppActions {
  return useAppDependencies().store.actions;
}
