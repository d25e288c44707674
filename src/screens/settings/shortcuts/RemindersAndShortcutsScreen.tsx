import { DetailScreen } from '../../../ui';
import { DataSection } from '../data/DataSection';
import { RemindersSection } from './RemindersSection';
import { VoiceSection } from './VoiceSection';
import { WidgetSection } from './WidgetSection';

export function RemindersAndShortcutsScreen() {
  return (
    <DetailScreen title="Reminders & Shortcuts">
      <RemindersSection />
      <VoiceSection />
      <WidgetSection />
      <DataSection />
    </DetailScreen>
  );
}
