import { TabScreen } from '../../ui';

export function SettingsScreen() {
  return <TabScreen title="Settings" />;
}
