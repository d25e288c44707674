import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { sizes, spacing, typography } from '../theme/tokens';
import { getFigureWidthEm } from './figureWidth';
import { Icon } from './Icon';
import { Text } from './Text';

export interface Statistic {
  value: string;
  label: string;
  onPress?: () => void;
}

const MIN_FONT_SIZE = 15;
const CHEVRON_SIZE = 14;
/** The average advance width of a label's letters, in em. */
const LETTER_WIDTH_EM = 0.48;

function getCellWidth({ value, label, onPress }: Statistic, fontSize: number): number {
  const labelWidth = label.length * LETTER_WIDTH_EM * typography.hint.fontSize;
  return Math.max(getFigureWidthEm(value) * fontSize, labelWidth + (onPress ? CHEVRON_SIZE : 0));
}

/** The largest size, down to `MIN_FONT_SIZE`, at which the figures share a line of `width`. */
function findFontSize(statistics: Statistic[], width: number, fontScale: number): number {
  const availableWidth = (width - spacing.sm * (statistics.length - 1)) / fontScale;
  const getTotalWidth = (fontSize: number) =>
    statistics.reduce((sum, statistic) => sum + getCellWidth(statistic, fontSize), 0);

  let { fontSize } = typography.statistic;
  while (fontSize > MIN_FONT_SIZE && getTotalWidth(fontSize) > availableWidth) {
    fontSize -= 1;
  }
  return fontSize;
}

/** Figures side by side, each read as "value, label". They shrink to fit, and then wrap. */
export function StatisticRow({ statistics }: { statistics: Statistic[] }) {
  const [width, setWidth] = useState(Infinity);
  const [isWrapped, setIsWrapped] = useState(false);
  const fontSize = findFontSize(statistics, width, useWindowDimensions().fontScale);

  return (
    <View style={styles.row} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {statistics.map((statistic, index) => {
        const isLast = index > 0 && index === statistics.length - 1;
        return (
          <View
            key={statistic.label}
            style={styles.column}
            onLayout={isLast ? event => setIsWrapped(event.nativeEvent.layout.y > 0) : undefined}
          >
            <StatisticCell
              {...statistic}
              fontSize={fontSize}
              isRightAligned={isLast && !isWrapped}
            />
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
  fontSize,
  isRightAligned,
}: Statistic & { fontSize: number; isRightAligned: boolean }) {
  const cellProps = {
    'aria-label': `${value}, ${label}`,
    style: [styles.cell, isRightAligned && styles.rightAligned],
  };
  const content = (
    <>
      <Text variant="statistic" tabular style={{ fontSize }}>
        {value}
      </Text>
      <View style={styles.label}>
        <Text variant="hint" style={styles.labelText}>
          {label}
        </Text>
        {onPress && <Icon icon={ChevronRight} color="mutedText" size={CHEVRON_SIZE} />}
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
