import History from 'lucide-react-native/icons/history';
import type { Cents } from '../../../domain/money/cents';
import { formatMoney } from '../../../domain/money/moneyText';
import { Banner } from '../../../ui';

export function GrossImpactBanner({ cents, onUndo }: { cents: Cents; onUndo: () => void }) {
  return (
    <Banner
      tone="warning"
      icon={History}
      title={`Your past gross went ${cents > 0 ? 'up' : 'down'} by ${formatMoney(Math.abs(cents))}.`}
      message="Rules apply to every shift."
      action={{ label: 'Undo', onPress: onUndo }}
    />
  );
}
