import { zodResolver } from '@hookform/resolvers/zod';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { DateField } from '../../../components/DateField';
import { DeleteButton } from '../../../components/DeleteButton';
import { useTextField } from '../../../components/FormRows';
import { ERROR_TEXTS } from '../../../domain/errorText';
import { rateField } from '../../../domain/input/fieldSchemas';
import { formatPlainMoney } from '../../../domain/money/moneyText';
import { useActions } from '../../../hooks/useActions';
import { useConfirmDelete } from '../../../hooks/useConfirmations';
import { useFormExit } from '../../../hooks/useFormExit';
import { useNow } from '../../../hooks/useNow';
import { useScreenState } from '../../../hooks/useScreenState';
import type { RootScreenProps } from '../../../navigation/routes';
import { selectToday } from '../../../store/selectors/paycheckSelectors';
import { selectCanDeletePayRate } from '../../../store/selectors/shiftSelectors';
import { Button, DetailScreen, ListCard, Row, Text } from '../../../ui';
import { RateInputCard } from './RateInputCard';
import { useRateQuestions } from './useRateQuestions';

const resolver = zodResolver(z.object({ hourlyRate: rateField, effectiveFrom: z.string() }));

export function PayRateEditScreen({ route }: RootScreenProps<'PayRateEdit'>) {
  const state = useScreenState();
  const today = selectToday(state, useNow());
  const actions = useActions();
  const confirmDelete = useConfirmDelete();
  const { resolveEditedRate, resolveNewRate } = useRateQuestions(today);
  const [payRate] = useState(state.payRates.find(({ id }) => id === route.params?.payRateId));
  const [isFirstRate] = useState(state.payRates.length === 0);
  const { control, handleSubmit, formState, setError } = useForm({
    resolver,
    defaultValues: {
      hourlyRate: payRate ? formatPlainMoney(payRate.hourlyRate) : '',
      effectiveFrom: payRate?.effectiveFrom ?? today,
    },
  });
  const finishEditing = useFormExit(formState.isDirty);
  const rate = useTextField({ control, name: 'hourlyRate' });
  const date = useController({ control, name: 'effectiveFrom' });

  const savePayRate = handleSubmit(async values => {
    const drafts = await (payRate ? resolveEditedRate(payRate, values) : resolveNewRate(values));
    if (drafts === null) {
      return;
    }
    const result = await actions.savePayRates(drafts);
    if (!result.ok && result.error.code === 'duplicateRateDate') {
      setError('effectiveFrom', { message: ERROR_TEXTS.duplicateRateDate });
    } else {
      finishEditing(result);
    }
  });

  async function deletePayRate(payRateId: string) {
    // A deletion that the store will refuse goes straight to its explanation.
    const shouldTry =
      !selectCanDeletePayRate(state) ||
      (await confirmDelete('rate', 'Shifts that used it are recalculated with your other rates.'));
    if (shouldTry) {
      finishEditing(await actions.deletePayRate(payRateId));
    }
  }

  return (
    <DetailScreen
      title={payRate ? 'Edit pay rate' : 'New pay rate'}
      headerTrailing={
        payRate && <DeleteButton noun="rate" onPress={() => deletePayRate(payRate.id)} />
      }
      footer={<Button label="Save" disabled={formState.isSubmitting} onPress={savePayRate} />}
    >
      <RateInputCard {...rate} autoFocus={!payRate} onSubmit={savePayRate} />
      <ListCard>
        <Row
          icon={CalendarDays}
          title="Effective from"
          error={date.fieldState.error?.message}
          trailing={
            <DateField
              label="Effective from"
              showsYear
              isInvalid={date.fieldState.invalid}
              value={date.field.value}
              onChange={date.field.onChange}
            />
          }
        />
      </ListCard>
      <Text variant="hint" align="center">
        {isFirstRate
          ? 'Use your rate before taxes. If you get a raise, add a new rate and your past shifts keep their pay.'
          : 'A shift uses the rate in effect on the day it starts.'}
      </Text>
    </DetailScreen>
  );
}
