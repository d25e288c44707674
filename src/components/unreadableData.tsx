import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { EntityName } from '../domain/entities/appData';
import { useActions } from '../hooks/useActions';
import { useAppState } from '../hooks/useAppState';
import { Banner, DetailScreen, EmptyState } from '../ui';

const TITLE = 'Some of your data didn’t load.';
const MESSAGE = 'It’s still on this phone.';

function useRetryAction() {
  const { refreshDeviceState } = useActions();
  return { label: 'Try again', onPress: () => refreshDeviceState() };
}

/** Renders nothing while every entity is readable. */
export function UnreadableDataBanner() {
  const hasUnreadableData = useAppState(state => state.unreadableEntities.length > 0);
  const action = useRetryAction();
  return (
    hasUnreadableData && <Banner tone="danger" title={TITLE} message={MESSAGE} action={action} />
  );
}

interface ReadableEntityGuardProps {
  entityName: EntityName;
  screenTitle: string;
  children: ReactNode;
}

/**
 * Mounts a settings screen only once its entity has been read. Until then the state holds defaults,
 * which the screen would show as the user's own values, and could restore with Undo.
 */
export function ReadableEntityGuard({
  entityName,
  screenTitle,
  children,
}: ReadableEntityGuardProps) {
  const isUnreadable = useAppState(state => state.unreadableEntities.includes(entityName));
  const action = useRetryAction();
  return isUnreadable ? (
    <DetailScreen title={screenTitle}>
      <EmptyState icon={CircleAlert} title={TITLE} message={MESSAGE} action={action} />
    </DetailScreen>
  ) : (
    children
  );
}
