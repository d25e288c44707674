import { ReadableEntityGuard } from '../../../components/unreadableData';
import { DetailScreen } from '../../../ui';
import { CalibrationSection } from './CalibrationSection';
import { DeductionsSection } from './DeductionsSection';
import { FilingSection } from './FilingSection';
import { PayrollSection } from './PayrollSection';
import { ProjectionSection } from './ProjectionSection';
import { SummaryCard } from './SummaryCard';

const TITLE = 'Take-Home Estimate';

export function TakeHomeEstimateScreen() {
  return (
    <ReadableEntityGuard entityName="taxSettings" screenTitle={TITLE}>
      <TakeHomeEstimateForm />
    </ReadableEntityGuard>
  );
}

function TakeHomeEstimateForm() {
  return (
    <DetailScreen title={TITLE} pinnedContent={<SummaryCard />}>
      <FilingSection />
      <ProjectionSection />
      <PayrollSection />
      <DeductionsSection />
      <CalibrationSection />
    </DetailScreen>
  );
}
