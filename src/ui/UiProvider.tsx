import type { ReactNode } from 'react';
import { DialogProvider } from './overlays/DialogProvider';
import { OverlayProvider } from './overlays/Overlay';
import { ToastHost } from './overlays/ToastHost';

/** Hosts sheets, dialogs and toasts above `children`. */
export function UiProvider({ children }: { children: ReactNode }) {
  return (
    <>
      <OverlayProvider>
        <DialogProvider>{children}</DialogProvider>
      </OverlayProvider>
      <ToastHost />
    </>
  );
}
