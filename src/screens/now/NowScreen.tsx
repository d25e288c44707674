import { TabScreen } from '../../ui';

export function NowScreen() {
  return <TabScreen title="Now" />;
}
