import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RemindersOffBanner } from '../../components/RemindersOffBanner';
import { UnreadableDataBanner } from '../../components/unreadableData';
import { useScreenState } from '../../hooks/useScreenState';
import type { ShiftListName, TabParamList } from '../../navigation/routes';
import type { AppState } from '../../store/appState';
import { selectCompletedShiftsByPeriod } from '../../store/selectors/periodSelectors';
import { selectHasReminders, selectScheduledShifts } from '../../store/selectors/shiftSelectors';
import { SegmentedControl, spacing, TabScreen } from '../../ui';
import { CompletedList } from './CompletedList';
import { AddShiftMenu, MoreMenu } from './ShiftsMenus';
import { UpcomingList } from './UpcomingList';
import { useDeleteWithUndo } from './useDeleteWithUndo';

const LIST_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'completed', label: 'Completed' },
] as const;

function getInitialListName(state: AppState): ShiftListName {
  const hasOnlyUpcoming =
    selectScheduledShifts(state).length > 0 && selectCompletedShiftsByPeriod(state).length === 0;
  return hasOnlyUpcoming ? 'upcoming' : 'completed';
}

export function ShiftsScreen({ route, navigation }: BottomTabScreenProps<TabParamList, 'Shifts'>) {
  const state = useScreenState();
  const deleteShift = useDeleteWithUndo();
  const [initialListName] = useState(() => getInitialListName(state));
  const listName = route.params?.listName ?? initialListName;
  const showList = (name: ShiftListName) => navigation.setParams({ listName: name });

  return (
    <TabScreen
      title="Shifts"
      isScrollable={false}
      headerTrailing={
        <>
          <MoreMenu onShowList={showList} />
          <AddShiftMenu onShowList={showList} />
        </>
      }
    >
      <View style={styles.controls}>
        <SegmentedControl
          label="Shifts to show"
          options={LIST_OPTIONS}
          value={listName}
          onChange={showList}
        />
        <UnreadableDataBanner />
      </View>
      {listName === 'upcoming' ? (
        <UpcomingList
          onDelete={deleteShift}
          state={state}
          banner={selectHasReminders(state) ? <RemindersOffBanner /> : undefined}
        />
      ) : (
        <CompletedList state={state} onDelete={deleteShift} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
