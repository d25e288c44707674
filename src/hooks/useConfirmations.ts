import { useDialog } from '../ui';

/** Returns a function that asks "Delete this {noun}?" and resolves with the answer. */
export function useConfirmDelete(): (noun: string, message: string) => Promise<boolean> {
  const showDialog = useDialog();
  return async (noun, message) =>
    (await showDialog({
      title: `Delete this ${noun}?`,
      message,
      actions: [{ label: 'Delete', value: true, variant: 'danger' }],
    })) ?? false;
}

/** Returns a function that asks whether to discard unsaved edits, and resolves with the answer. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const showDialog = useDialog();
  return async () =>
    (await showDialog({
      title: 'Discard your changes?',
      actions: [{ label: 'Discard changes', value: true, variant: 'danger' }],
      cancelLabel: 'Keep editing',
    })) ?? false;
}
