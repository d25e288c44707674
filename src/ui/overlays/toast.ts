import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import type { Action } from '../controls/LinkButton';

export const TOAST_TYPE = 'message';

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: Action;
}

const SHORT_VISIBILITY_MS = 4000;
/** For a toast with an action or an error. */
export const LONG_VISIBILITY_MS = 8000;

/** Shows a toast, replacing the visible one, and announces it to screen readers. */
export function showToast(options: ToastOptions): void {
  Toast.show({
    type: TOAST_TYPE,
    props: options,
    visibilityTime: options.action || options.isError ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function hideToast(): void {
  Toast.hide();
}

/** The height of the focused screen's tab bar and footer. */
export const useToastInset = create<number>(() => 0);

/** Keeps toasts `inset` points above the bottom edge while the calling screen is focused. */
export function useFocusedToastInset(inset: number): void {
  useFocusEffect(useCallback(() => useToastInset.setState(inset, true), [inset]));
}
