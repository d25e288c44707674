import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { AppState } from '../store/appState';
import { useAppDependencies } from './appContext';

const subscribeToNothing = () => () => {};

/**
 * The whole state, for passing to selectors. A screen that is not focused does not follow changes,
 * so a tap never pays for the calculations of hidden screens.
 */
export function useScreenState(): AppState {
  const { store } = useAppDependencies();
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? store.subscribe : subscribeToNothing, store.getState);
}
