import { useDeferredValue } from 'react';
import { formatMoney } from '../../domain/money/moneyText';
import { formatDuration } from '../../domain/time/durationText';
import { usePaycheck } from '../../hooks/usePaycheck';
import type { AppState } from '../../store/appState';
import { selectAllTimeTotals } from '../../store/selectors/paycheckSelectors';
import { Card, StatisticRow } from '../../ui';

const PENDING_TEXT = '…';

export function AllTimeCard() {
  const { state, now } = usePaycheck();
  // These totals grow with the history, so the rest of the screen is drawn first.
  const deferredState = useDeferredValue<AppState | null>(state, null);
  const totals = deferredState && selectAllTimeTotals(deferredState, now);
  return (
    <Card>
      <StatisticRow
        statistics={[
          {
            value: totals ? formatMoney(totals.grossCents) : PENDING_TEXT,
            label: 'All-time gross',
          },
          {
            value: totals ? formatDuration(totals.paidSeconds) : PENDING_TEXT,
            label: 'All-time hours',
          },
        ]}
      />
    </Card>
  );
}
