import { DetailScreen } from '../../../ui';
import { CalibrationSection } from './CalibrationSection';
import { DeductionsSection } from './DeductionsSection';
import { FilingSection } from './FilingSection';
import { PayrollSection } from './PayrollSection';
import { ProjectionSection } from './ProjectionSection';
import { SummaryCard } from './SummaryCard';

export function TakeHomeEstimateScreen() {
  return (
    <DetailScreen title="Take-Home Estimate" pinnedContent={<SummaryCard />}>
      <FilingSection />
      <ProjectionSection />
      <PayrollSection />
      <DeductionsSection />
      <CalibrationSection />
    </DetailScreen>
  );
}
