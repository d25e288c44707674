import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { findPayRate } from '../../../domain/entities/payRate';
import { formatMoney } from '../../../domain/money/moneyText';
import { formatDateWithYear } from '../../../domain/time/timeText';
import { useNow } from '../../../hooks/useNow';
import { useScreenState } from '../../../hooks/useScreenState';
import { selectToday } from '../../../store/selectors/paycheckSelectors';
import { Chip, ListCard, Row, SectionHeader } from '../../../ui';

export function PayRateList() {
  const navigation = useNavigation();
  const state = useScreenState();
  const today = selectToday(state, useNow());
  const currentRate = findPayRate(state.payRates, today);
  const openNewRate = () => navigation.navigate('PayRateEdit');

  return (
    <>
      <SectionHeader
        title="Pay Rates"
        action={currentRate && { label: 'Add rate', onPress: openNewRate }}
      />
      <ListCard>
        {[...state.payRates].reverse().map(payRate => (
          <Row
            key={payRate.id}
            title={`${formatMoney(payRate.hourlyRate)} an hour`}
            hint={`${payRate.effectiveFrom > today ? 'Starts' : 'From'} ${formatDateWithYear(payRate.effectiveFrom)}`}
            trailing={payRate === currentRate && <Chip label="Current" tone="primary" />}
            onPress={() => navigation.navigate('PayRateEdit', { payRateId: payRate.id })}
          />
        ))}
        {!currentRate && (
          <Row
            icon={Plus}
            title="Set your pay rate"
            hint="Your pay is counted from it"
            onPress={openNewRate}
          />
        )}
      </ListCard>
    </>
  );
}
