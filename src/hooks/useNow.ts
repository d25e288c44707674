import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import type { Instant } from '../domain/time/instant';
import { useServices } from './useServices';

const TICK_INTERVALS_MS = { second: 1000, minute: 60_000 };

/**
 * The current time. The component renders again at each whole `tickUnit`, while its screen is
 * focused and the app is not in the background.
 */
export function useNow(tickUnit: keyof typeof TICK_INTERVALS_MS = 'minute'): Instant {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const intervalMs = TICK_INTERVALS_MS[tickUnit];
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function scheduleTick() {
      if (AppState.currentState !== 'background') {
        timeout = setTimeout(runTick, intervalMs - (Date.now() % intervalMs));
      }
    }
    function runTick() {
      clearTimeout(timeout);
      requestRender();
      scheduleTick();
    }

    scheduleTick();
    const subscription = AppState.addEventListener('change', runTick);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [isFocused, tickUnit]);

  return clock.getNow();
}
