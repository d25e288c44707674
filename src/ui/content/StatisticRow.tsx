import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export interface Statistic {
  value: string;
  label: string;
  onPress?: () => void;
}

/** Figures side by side, each read as "value, label". They wrap when they do not fit. */
export function StatisticRow({ statistics }: { statistics: Statistic[] }) {
  const [isWrapped, setIsWrapped] = useState(false);

  return (
    <View style={styles.row}>
      {statistics.map((statistic, index) => {
        const isLast = index > 0 && index === statistics.length - 1;
        return (
          <View
            key={statistic.label}
            style={styles.column}
            onLayout={isLast ? event => setIsWrapped(event.nativeEvent.layout.y > 0) : undefined}
          >
            <StatisticCell {...statistic} isRightAligned={isLast && !isWrapped} />
          </View>
        );
      })}
    </View>
  );
}

function StatisticCell({
  value,
  label,
  onPress,
  isRightAligned,
}: Statistic & { isRightAligned: boolean }) {
  const cellProps = {
    'aria-label': `${value}, ${label}`,
    style: [styles.cell, isRightAligned && styles.rightAligned],
  };
  const content = (
    <>
      <Text variant="statistic" tabular>
        {value}
      </Text>
      <View style={styles.label}>
        <Text variant="hint" style={styles.labelText}>
          {label}
        </Text>
        {onPress && <Icon icon={ChevronRight} color="mutedText" size={14} />}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...cellProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" {...cellProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  column: { maxWidth: '100%' },
  cell: { minHeight: sizes.touchTarget },
  rightAligned: { alignItems: 'flex-end' },
  label: { flexDirection: 'row', alignItems: 'center' },
  labelText: { flexShrink: 1 },
});
