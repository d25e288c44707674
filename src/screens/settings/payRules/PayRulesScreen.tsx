import { useState } from 'react';
import { ReadableEntityGuard } from '../../../components/unreadableData';
import type { PayRules } from '../../../domain/entities/payRules';
import { useActions } from '../../../hooks/useActions';
import { useReportError } from '../../../hooks/useReportError';
import { useScreenState } from '../../../hooks/useScreenState';
import type { RootScreenProps } from '../../../navigation/routes';
import { Button, DetailScreen } from '../../../ui';
import { GrossImpactBanner } from './GrossImpactBanner';
import { NightSection } from './NightSection';
import { OvertimeSection } from './OvertimeSection';
import { ScheduleSection } from './ScheduleSection';
import { useGrossImpact } from './useGrossImpact';

const TITLE = 'Pay Rules';

export function PayRulesScreen(props: RootScreenProps<'PayRules'>) {
  return (
    <ReadableEntityGuard entityName="payRules" screenTitle={TITLE}>
      <PayRulesForm {...props} />
    </ReadableEntityGuard>
  );
}

function PayRulesForm({ navigation }: RootScreenProps<'PayRules'>) {
  const state = useScreenState();
  const actions = useActions();
  const reportError = useReportError();
  const [initialRules] = useState(state.payRules);
  const [needsConfirmation] = useState(!state.preferences.isPayScheduleConfirmed);
  const impactCents = useGrossImpact(state, initialRules);

  async function saveRules(changes: Partial<PayRules>) {
    const result = await actions.updatePayRules(changes);
    reportError(result);
    return result;
  }

  async function confirmSchedule() {
    const result = await actions.updatePreferences({ isPayScheduleConfirmed: true });
    reportError(result);
    return result;
  }

  async function saveSchedule(changes: Partial<PayRules>) {
    const result = await saveRules(changes);
    return result.ok && !state.preferences.isPayScheduleConfirmed ? confirmSchedule() : result;
  }

  async function confirmAndLeave() {
    if ((await confirmSchedule()).ok) {
      navigation.goBack();
    }
  }

  function undoGrossChanges() {
    const { frequency, anchorDate, paydayOffsetDays } = state.payRules;
    saveRules({ ...initialRules, frequency, anchorDate, paydayOffsetDays });
  }

  return (
    <DetailScreen
      title={TITLE}
      footer={
        (impactCents !== 0 || needsConfirmation) && (
          <>
            {impactCents !== 0 && (
              <GrossImpactBanner cents={impactCents} onUndo={undoGrossChanges} />
            )}
            {needsConfirmation && (
              <Button label="This is my pay schedule" onPress={confirmAndLeave} />
            )}
          </>
        )
      }
    >
      <ScheduleSection payRules={state.payRules} onSave={saveSchedule} />
      <OvertimeSection payRules={state.payRules} onSave={saveRules} />
      <NightSection payRules={state.payRules} onSave={saveRules} />
    </DetailScreen>
  );
}
