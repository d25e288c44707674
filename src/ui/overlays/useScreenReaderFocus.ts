import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';
import { motion } from '../theme/tokens';

/** Returns a ref for the view that takes screen reader focus once its overlay has appeared. */
export function useScreenReaderFocus(): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const timeout = setTimeout(() => {
      if (viewRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
      }
    }, motion.mediumDurationMs);
    return () => clearTimeout(timeout);
  }, []);
  return viewRef;
}
