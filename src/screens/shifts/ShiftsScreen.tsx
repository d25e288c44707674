import { TabScreen } from '../../ui';

export function ShiftsScreen() {
  return <TabScreen title="Shifts" />;
}
