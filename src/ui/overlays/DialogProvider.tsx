import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { motion } from '../theme/tokens';
import { Dialog, type DialogOptions } from './Dialog';
import { useRetainedValue } from './useRetainedValue';

/** Resolves with the chosen action's value, or with null when the dialog is cancelled. */
export type ShowDialog = <const Choice>(options: DialogOptions<Choice>) => Promise<Choice | null>;

interface DialogRequest {
  options: DialogOptions<unknown>;
  resolve: (choice: unknown) => void;
}

const ShowDialogContext = createContext<ShowDialog | null>(null);

/** Shows requested dialogs one at a time, in order. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<DialogRequest[]>([]);
  const currentRequest = queue[0] ?? null;
  const visibleRequest = useRetainedValue(currentRequest, motion.shortDurationMs);

  const showDialog = useCallback(
    (options: DialogOptions<unknown>) =>
      new Promise<unknown>(resolve => setQueue(requests => [...requests, { options, resolve }])),
    [],
  ) as ShowDialog;

  function resolveRequest(choice: unknown) {
    setQueue(requests => requests.filter(request => request !== currentRequest));
    currentRequest?.resolve(choice);
  }

  return (
    <ShowDialogContext value={showDialog}>
      {children}
      {visibleRequest && (
        <Dialog
          {...visibleRequest.options}
          isOpen={currentRequest !== null}
          onChoose={resolveRequest}
        />
      )}
    </ShowDialogContext>
  );
}

export function useDialog(): ShowDialog {
  const showDialog = useContext(ShowDialogContext);
  if (showDialog === null) {
    throw new Error('useDialog requires a UiProvider ancestor.');
  }
  return showDialog;
}
