import { TabScreen } from '../../ui';

export function PayScreen() {
  return <TabScreen title="Pay" />;
}
