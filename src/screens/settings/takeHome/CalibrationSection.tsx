import Landmark from 'lucide-react-native/icons/landmark';
import Mountain from 'lucide-react-native/icons/mountain';
import { MatchPaystubButton } from '../../../components/MatchPaystubButton';
import { Banner, ListCard, SectionHeader } from '../../../ui';
import { SignedAmountRow } from '../fields/SignedAmountRow';
import { useTaxSettings } from './useTaxSettings';

export function CalibrationSection() {
  const { bindField } = useTaxSettings();
  return (
    <>
      <SectionHeader title="Paystub Calibration" />
      <ListCard>
        <SignedAmountRow
          icon={Landmark}
          title="Extra federal"
          hint="Added to federal tax on each paycheck, like W-4 step 4(c)"
          {...bindField('extraFederalPerCheck')}
        />
        <SignedAmountRow
          icon={Mountain}
          title="Extra state"
          hint="Added to state tax on each paycheck"
          {...bindField('extraStatePerCheck')}
        />
      </ListCard>
      <Banner
        title="Compare with a real paystub."
        message="Enter the tax on your paystub minus the estimate. If your paystub shows less, tap ± to make the amount negative."
      />
      <MatchPaystubButton />
    </>
  );
}
