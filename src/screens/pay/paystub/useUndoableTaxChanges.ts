import { useState } from 'react';
import type { TaxSettings } from '../../../domain/entities/taxSettings';
import { useAppDependencies } from '../../../hooks/appContext';
import { useReportError } from '../../../hooks/useReportError';
import { showToast } from '../../../ui';

/** Applies tax settings one step at a time, and undoes the steps in reverse order. */
export function useUndoableTaxChanges() {
  const { store, services } = useAppDependencies();
  const reportError = useReportError();
  const [earlierSettings, setEarlierSettings] = useState<TaxSettings[]>([]);

  async function applyChanges(changes: Partial<TaxSettings>) {
    const { taxSettings } = store.getState();
    const result = await store.actions.updateTaxSettings(changes);
    reportError(result);
    if (result.ok) {
      setEarlierSettings(settings => [...settings, taxSettings]);
      services.haptics.trigger('success');
      showToast({ message: 'Estimate updated' });
    }
  }

  async function undoChanges() {
    const result = await store.actions.updateTaxSettings(earlierSettings.at(-1) ?? {});
    reportError(result);
    if (result.ok) {
      setEarlierSettings(earlierSettings.slice(0, -1));
      showToast({ message: 'Change undone' });
    }
  }

  return { applyChanges, undoChanges, canUndo: earlierSettings.length > 0 };
}
