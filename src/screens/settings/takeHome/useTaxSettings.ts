import type { TaxSettings } from '../../../domain/entities/taxSettings';
import { useActions } from '../../../hooks/useActions';
import { useAppState } from '../../../hooks/useAppState';
import { useReportError } from '../../../hooks/useReportError';

export function useTaxSettings() {
  const taxSettings = useAppState(state => state.taxSettings);
  const { updateTaxSettings } = useActions();
  const reportError = useReportError();

  function createSaver<Name extends keyof TaxSettings>(name: Name) {
    return async (value: TaxSettings[Name]) => {
      const result = await updateTaxSettings({ [name]: value });
      reportError(result);
      return result;
    };
  }

  return {
    taxSettings,
    /** The props that connect a text field to the setting `name`. */
    bindField: <Name extends keyof TaxSettings>(name: Name) => ({
      value: taxSettings[name],
      onSave: createSaver(name),
    }),
    /** The props that connect a switch or an option row to the setting `name`. */
    bindChoice: <Name extends keyof TaxSettings>(name: Name) => ({
      value: taxSettings[name],
      onChange: createSaver(name),
    }),
  };
}
