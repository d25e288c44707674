import { useStore } from 'zustand';
import type { AppState } from '../store/appState';
import { useAppDependencies } from './appContext';

/** `selector` must return the same reference for the same state. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppDependencies().store, selector);
}
