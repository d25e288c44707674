import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Shift } from '../../domain/entities/shift';
import { CardSlice, spacing, useTabBarInset } from '../../ui';

export interface ShiftSection {
  key: string;
  shifts: readonly Shift[];
}

type ListItem<Section> =
  | { type: 'header'; key: string; section: Section }
  | {
      type: 'shift';
      key: string;
      section: Section;
      shift: Shift;
      isFirst: boolean;
      isLast: boolean;
    };

interface ShiftListProps<Section extends ShiftSection> {
  sections: Section[];
  renderHeader: (section: Section) => ReactElement;
  renderShift: (shift: Shift, section: Section) => ReactNode;
  banner?: ReactElement;
  emptyState: ReactElement;
}

function flattenSections<Section extends ShiftSection>(sections: Section[]): ListItem<Section>[] {
  return sections.flatMap(section => [
    { type: 'header' as const, key: section.key, section },
    ...section.shifts.map((shift, index) => ({
      type: 'shift' as const,
      key: shift.id,
      section,
      shift,
      isFirst: index === 0,
      isLast: index === section.shifts.length - 1,
    })),
  ]);
}

/** Sections of shifts as cards. Only the visible rows render, and so only their pay is calculated. */
export function ShiftList<Section extends ShiftSection>(props: ShiftListProps<Section>) {
  const { sections, renderHeader, renderShift } = props;
  const listRef = useRef<FlashListRef<ListItem<Section>>>(null);
  const items = useMemo(() => flattenSections(sections), [sections]);
  const paddingBottom = useTabBarInset();
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) =>
        item.type === 'header' ? (
          <View style={styles.header}>{renderHeader(item.section)}</View>
        ) : (
          <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
            {renderShift(item.shift, item.section)}
          </CardSlice>
        )
      }
      // By default, a shift added at the top would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={props.banner && <View style={styles.banner}>{props.banner}</View>}
      ListEmptyComponent={<View style={styles.emptyState}>{props.emptyState}</View>}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
  banner: { paddingTop: spacing.sm },
  emptyState: { paddingTop: spacing.xxl },
});
