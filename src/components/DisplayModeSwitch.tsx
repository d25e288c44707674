import type { DisplayMode } from '../domain/entities/taxSettings';
import { useActions } from '../hooks/useActions';
import { useAppState } from '../hooks/useAppState';
import { useReportError } from '../hooks/useReportError';
import { useServices } from '../hooks/useServices';
import { SegmentedControl } from '../ui';

const OPTIONS = [
  { value: 'gross', label: 'Gross' },
  { value: 'net', label: 'Take-home' },
] as const;

export function DisplayModeSwitch({ isCompact }: { isCompact?: boolean }) {
  const displayMode = useAppState(state => state.taxSettings.displayMode);
  const { updateTaxSettings } = useActions();
  const { haptics } = useServices();
  const reportError = useReportError();

  async function saveDisplayMode(newMode: DisplayMode) {
    haptics.trigger('selection');
    reportError(await updateTaxSettings({ displayMode: newMode }));
  }

  return (
    <SegmentedControl
      label="Show pay as"
      options={OPTIONS}
      value={displayMode}
      onChange={saveDisplayMode}
      isCompact={isCompact}
    />
  );
}
