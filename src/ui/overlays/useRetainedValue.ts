import { useEffect, useState } from 'react';

/**
 * Returns `value`. After `value` becomes null, returns its last non-null value for `durationMs`
 * more, so that content stays on screen during an exit animation.
 */
export function useRetainedValue<Value>(value: Value | null, durationMs: number): Value | null {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== null && value !== retainedValue) {
    setRetainedValue(value);
  }

  useEffect(() => {
    if (value !== null || retainedValue === null) {
      return undefined;
    }
    const timeout = setTimeout(() => setRetainedValue(null), durationMs);
    return () => clearTimeout(timeout);
  }, [value, retainedValue, durationMs]);

  return value ?? retainedValue;
}
