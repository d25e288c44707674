import { zodResolver } from '@hookform/resolvers/zod';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { OptionRow } from '../../../components/OptionRow';
import { ReadableEntityGuard } from '../../../components/unreadableData';
import { findPayRate } from '../../../domain/entities/payRate';
import { getPayday } from '../../../domain/pay/payPeriod';
import { comparePaystub } from '../../../domain/tax/paystub';
import { PAYSTUB_LINES } from '../../../domain/tax/paystubLines';
import { formatDateRange } from '../../../domain/time/timeText';
import { useFormExit } from '../../../hooks/useFormExit';
import { useNow } from '../../../hooks/useNow';
import { useScreenState } from '../../../hooks/useScreenState';
import type { RootScreenProps } from '../../../navigation/routes';
import {
  selectCurrentPeriod,
  selectPaycheck,
  selectPaycheckContext,
  selectPreviousPeriods,
  selectToday,
} from '../../../store/selectors/paycheckSelectors';
import { getPeriodOfDate } from '../../../store/selectors/periodSelectors';
import { Button, ButtonRow, DetailScreen, ListCard, SectionHeader } from '../../../ui';
import { NetComparisonCard } from './NetComparisonCard';
import { PaystubFindings } from './PaystubFindings';
import { BLANK_PAYSTUB_INPUT, lenientPaystubSchema, paystubFormSchema } from './paystubForm';
import { PaystubRow } from './PaystubRow';
import { useUndoableTaxChanges } from './useUndoableTaxChanges';

const MAX_PERIOD_OPTION_COUNT = 12;

const resolver = zodResolver(paystubFormSchema);

const TITLE = 'Match my paystub';

export function MatchPaystubScreen(props: RootScreenProps<'MatchPaystub'>) {
  return (
    <ReadableEntityGuard entityName="taxSettings" screenTitle={TITLE}>
      <MatchPaystubForm {...props} />
    </ReadableEntityGuard>
  );
}

function MatchPaystubForm({ route }: RootScreenProps<'MatchPaystub'>) {
  const state = useScreenState();
  const now = useNow();
  const currentPeriod = selectCurrentPeriod(state, now);
  const previousPeriods = selectPreviousPeriods(state, now).slice(0, MAX_PERIOD_OPTION_COUNT);
  const today = selectToday(state, now);
  const lastPaidPeriod = previousPeriods.find(
    previous => (getPayday(state.payRules, previous) ?? today) <= today,
  );
  const [date, setDate] = useState(
    route.params?.date ?? (lastPaidPeriod ?? previousPeriods[0] ?? currentPeriod).startDate,
  );
  const period = getPeriodOfDate(state.payRules, date);
  const periodOptions = [...new Set([currentPeriod, ...previousPeriods, period])].map(option => ({
    value: option.startDate,
    label: formatDateRange(option, today),
  }));

  const { control, formState } = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: BLANK_PAYSTUB_INPUT,
  });
  const paystub = lenientPaystubSchema.parse(useWatch({ control }));
  const { totals } = selectPaycheck(state, period, now);
  const comparison = comparePaystub(
    paystub,
    totals.grossCents,
    selectPaycheckContext(state, period).taxContext,
  );
  const hasAdjustments = Object.keys(comparison.adjustments).length > 0;
  const { applyChanges, undoChanges, canUndo } = useUndoableTaxChanges();
  useFormExit(formState.isDirty && !canUndo);

  return (
    <DetailScreen
      title={TITLE}
      footer={
        <ButtonRow>
          {canUndo && <Button label="Undo" variant="tinted" onPress={undoChanges} />}
          <Button
            label="Apply adjustments"
            disabled={!hasAdjustments || !formState.isValid}
            onPress={() => applyChanges(comparison.adjustments)}
          />
        </ButtonRow>
      }
    >
      <NetComparisonCard estimatedCents={comparison.estimated.net} paystubCents={paystub.net} />
      <ListCard>
        <OptionRow
          icon={CalendarDays}
          title="Pay period"
          options={periodOptions}
          value={period.startDate}
          onChange={setDate}
        />
      </ListCard>
      <SectionHeader title="Line by line" trailingText="Your paystub" />
      <ListCard>
        {PAYSTUB_LINES.map(line => (
          <PaystubRow key={line} control={control} line={line} comparison={comparison} />
        ))}
      </ListCard>
      <PaystubFindings
        comparison={comparison}
        rateCents={findPayRate(state.payRates, period.endDate)?.hourlyRate}
        onApply={applyChanges}
      />
    </DetailScreen>
  );
}
