import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import type { Shift } from '../../../domain/entities/shift';
import { completeShift } from '../../../domain/shifts/lifecycle';
import { suggestShift } from '../../../domain/shifts/suggestShift';
import type { Instant } from '../../../domain/time/instant';
import { useAppDependencies } from '../../../hooks/appContext';
import type { RootScreenProps, RootStackParamList } from '../../../navigation/routes';
import type { AppState } from '../../../store/appState';
import { selectShiftById } from '../../../store/selectors/shiftSelectors';
import { DetailScreen, EmptyState } from '../../../ui';
import { ShiftEditor } from './ShiftEditor';
import type { EditMode } from './useSaveShift';

function resolveRoute(
  params: RootStackParamList['ShiftEdit'],
  state: AppState,
  now: Instant,
): { shift: Shift; mode: EditMode } | undefined {
  if ('newState' in params) {
    return { shift: suggestShift(params.newState, state, now), mode: 'create' };
  }
  const shift = selectShiftById(state, params.shiftId);
  if (shift?.state === 'running' && params.endAt !== undefined) {
    return { shift: completeShift(shift, params.endAt), mode: 'end' };
  }
  return shift && { shift, mode: 'update' };
}

export function ShiftEditScreen({ route }: RootScreenProps<'ShiftEdit'>) {
  const { store, services } = useAppDependencies();
  const [editorProps] = useState(() =>
    resolveRoute(route.params, store.getState(), services.clock.getNow()),
  );
  return editorProps ? (
    <ShiftEditor {...editorProps} />
  ) : (
    <DetailScreen title="Edit shift">
      <EmptyState icon={CalendarX} title="This shift was deleted" />
    </DetailScreen>
  );
}
