import { DisplayModeSwitch } from '../../components/DisplayModeSwitch';
import { UnreadableDataBanner } from '../../components/unreadableData';
import { TabScreen } from '../../ui';
import { AllTimeCard } from './AllTimeCard';
import { AwaitingPaydayCard } from './AwaitingPaydayCard';
import { PaycheckCard } from './PaycheckCard';
import { PeriodChart } from './PeriodChart';
import { PayRateList } from './rates/PayRateList';

export function PayScreen() {
  return (
    <TabScreen title="Pay" headerTrailing={<DisplayModeSwitch isCompact />}>
      <UnreadableDataBanner />
      <PaycheckCard />
      <AwaitingPaydayCard />
      <PeriodChart />
      <AllTimeCard />
      <PayRateList />
    </TabScreen>
  );
}
