import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../theme/tokens';

const HOST_NAME = 'overlays';

/** The ids of the open overlays, from bottom to top, and their setter. */
type OverlayStack = [string[], Dispatch<SetStateAction<string[]>>];

const OverlayStackContext = createContext<OverlayStack>([[], () => {}]);

/** Draws overlays above `children`, which screen readers skip while an overlay is open. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const stack = useState<string[]>([]);
  const [openIds] = stack;
  return (
    <OverlayStackContext value={stack}>
      <PortalProvider shouldAddRootHost={false}>
        <View aria-hidden={openIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
        <PortalHost name={HOST_NAME} />
      </PortalProvider>
    </OverlayStackContext>
  );
}

interface OverlayProps {
  /** False during the exit animation, when the overlay no longer takes input. */
  isOpen: boolean;
  onRequestClose: () => void;
  children: ReactNode;
}

/** A full-screen modal layer. Android's back button closes the topmost one. */
export function Overlay({ isOpen, onRequestClose, children }: OverlayProps) {
  const id = useId();
  const [openIds, setOpenIds] = useContext(OverlayStackContext);
  const requestClose = useEffectEvent(onRequestClose);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    setOpenIds(ids => [...ids, id]);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      subscription.remove();
      setOpenIds(ids => ids.filter(openId => openId !== id));
      Keyboard.dismiss();
    };
  }, [id, isOpen, setOpenIds]);

  return (
    <Portal hostName={HOST_NAME}>
      <View
        key={id}
        aria-hidden={!isOpen || openIds.at(-1) !== id}
        collapsable={false}
        onAccessibilityEscape={onRequestClose}
        style={[StyleSheet.absoluteFill, !isOpen && styles.inert]}
      >
        {children}
        <DoubleTapBlocker />
      </View>
    </Portal>
  );
}

/** Blocks the second tap of a double tap, which would press a control of the new overlay. */
function DoubleTapBlocker() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
