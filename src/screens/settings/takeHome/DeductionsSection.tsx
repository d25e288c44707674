import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { formatMoney } from '../../../domain/money/moneyText';
import { useAppState } from '../../../hooks/useAppState';
import { Icon, ListCard, Row, SectionHeader } from '../../../ui';

export function DeductionsSection() {
  const navigation = useNavigation();
  const deductions = useAppState(state => state.preTaxDeductions);
  return (
    <>
      <SectionHeader title="Pre-Tax Deductions" />
      <ListCard>
        {deductions.map(({ id, name, amountPerCheck, reducesFica }) => (
          <Row
            key={id}
            title={name}
            hint={reducesFica ? 'Lowers income tax and FICA' : 'Lowers income tax'}
            value={formatMoney(amountPerCheck)}
            onPress={() => navigation.navigate('DeductionEdit', { deductionId: id })}
          />
        ))}
        <Row
          leading={<Icon icon={Plus} color="primary" />}
          title="Add a deduction"
          titleColor="primary"
          hasChevron={false}
          onPress={() => navigation.navigate('DeductionEdit')}
        />
      </ListCard>
    </>
  );
}
