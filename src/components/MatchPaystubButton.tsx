import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { CalendarDate } from '../domain/time/calendarDate';
import { Button } from '../ui';

/** Opens the period that contains `date` or, without one, the latest paid period. */
export function MatchPaystubButton({ date }: { date?: CalendarDate }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="tinted"
      icon={ReceiptText}
      label="Match my paystub"
      onPress={() => navigation.navigate('MatchPaystub', date ? { date } : undefined)}
    />
  );
}
