import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { DeleteButton } from '../../../components/DeleteButton';
import { NameRow, NumberRow } from '../../../components/FormRows';
import { amountField, nameField } from '../../../domain/input/fieldSchemas';
import { formatPlainMoney } from '../../../domain/money/moneyText';
import { useActions } from '../../../hooks/useActions';
import { useAppState } from '../../../hooks/useAppState';
import { useConfirmDelete } from '../../../hooks/useConfirmations';
import { useFormExit } from '../../../hooks/useFormExit';
import type { RootScreenProps } from '../../../navigation/routes';
import { Banner, Button, DetailScreen, ListCard, SwitchRow } from '../../../ui';

const resolver = zodResolver(
  z.object({ name: nameField, amountPerCheck: amountField, reducesFica: z.boolean() }),
);

export function DeductionEditScreen({ route }: RootScreenProps<'DeductionEdit'>) {
  const deductions = useAppState(state => state.preTaxDeductions);
  const { savePreTaxDeduction, deletePreTaxDeduction } = useActions();
  const confirmDelete = useConfirmDelete();
  const [deduction] = useState(deductions.find(({ id }) => id === route.params?.deductionId));
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: {
      name: deduction?.name ?? '',
      amountPerCheck: deduction ? formatPlainMoney(deduction.amountPerCheck) : '',
      reducesFica: deduction?.reducesFica ?? false,
    },
  });
  const finishEditing = useFormExit(formState.isDirty);
  const reducesFica = useController({ control, name: 'reducesFica' }).field;

  const saveDeduction = handleSubmit(async values =>
    finishEditing(await savePreTaxDeduction({ ...values, id: deduction?.id })),
  );

  async function deleteDeduction(deductionId: string) {
    if (await confirmDelete('deduction', 'It comes out of every take-home estimate.')) {
      finishEditing(await deletePreTaxDeduction(deductionId));
    }
  }

  return (
    <DetailScreen
      title={deduction ? 'Edit deduction' : 'New deduction'}
      headerTrailing={
        deduction && <DeleteButton noun="deduction" onPress={() => deleteDeduction(deduction.id)} />
      }
      footer={<Button label="Save" disabled={formState.isSubmitting} onPress={saveDeduction} />}
    >
      <ListCard>
        <NameRow control={control} name="name" placeholder="Like “401(k)”" />
        <NumberRow
          control={control}
          name="amountPerCheck"
          unit="money"
          title="Amount per paycheck"
          placeholder="$0.00"
        />
        <SwitchRow
          title="Reduces FICA"
          hint="It also lowers Social Security and Medicare"
          value={reducesFica.value}
          onChange={reducesFica.onChange}
        />
      </ListCard>
      <Banner
        title="Not sure about FICA?"
        message="Health, dental and vision insurance and HSA or FSA contributions usually reduce it. A 401(k) or 403(b) doesn’t."
      />
    </DetailScreen>
  );
}
