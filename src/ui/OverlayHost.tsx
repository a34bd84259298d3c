import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { useRequiredContext } from '../platform/useRequiredContext';
import { useIsReduceMotionEnabled } from './motion';

export const OVERLAY_EXIT_DURATION_MS = 180;

interface Overlay {
  id: string;
  content: ReactNode;
  isClosing: boolean;
}

interface OverlayRegistry {
  showOverlay(id: string, content: ReactNode): void;
  closeOverlay(id: string): void;
}

const RegistryContext = createContext<OverlayRegistry | null>(null);
const IsClosingContext = createContext(false);

/**
 * Draws sheets and dialogs above `children`. Native modals are not used: iOS cannot present one
 * while it dismisses another, and they would cover toasts and join requests.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const isReduceMotionEnabled = useIsReduceMotionEnabled();

  const [registry] = useState<OverlayRegistry>(() => {
    const updateOverlay = (id: string, fields: Partial<Overlay>): void =>
      setOverlays((all) => all.map((item) => (item.id === id ? { ...item, ...fields } : item)));
    const removeOverlay = (id: string): void =>
      setOverlays((all) => all.filter((item) => item.id !== id || !item.isClosing));
    return {
      showOverlay(id, content) {
        const overlay = { id, content, isClosing: false };
        setOverlays((all) => (all.some((item) => item.id === id) ? all : [...all, overlay]));
        updateOverlay(id, overlay);
      },
      closeOverlay(id) {
        updateOverlay(id, { isClosing: true });
        if (isReduceMotionEnabled) removeOverlay(id);
        else setTimeout(() => removeOverlay(id), OVERLAY_EXIT_DURATION_MS);
      },
    };
  });

  const topOverlay = overlays.findLast((overlay) => !overlay.isClosing);
  useBackGestureLock(topOverlay !== undefined);
  return (
    <RegistryContext value={registry}>
      <View style={styles.content} aria-hidden={topOverlay !== undefined} collapsable={false}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <View
          key={overlay.id}
          aria-hidden={overlay !== topOverlay}
          collapsable={false}
          style={[StyleSheet.absoluteFill, overlay.isClosing && styles.inert]}
        >
          <IsClosingContext value={overlay.isClosing}>{overlay.content}</IsClosingContext>
        </View>
      ))}
    </RegistryContext>
  );
}

/** The iOS back swipe would leave the screen and discard the input of an open sheet. */
function useBackGestureLock(isLocked: boolean): void {
  // Undefined on the recovery and error screens.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!isLocked || Platform.OS !== 'ios') return;
    navigation?.setOptions({ gestureEnabled: false });
    return () => navigation?.setOptions({ gestureEnabled: true });
  }, [navigation, isLocked]);
}

/** Renders `children` in the enclosing screen's `OverlayHost`, with that host's contexts. */
export function Portal({ children }: { children: ReactNode }): null {
  const registry = useRequiredContext(RegistryContext, 'OverlayHost');
  const id = useId();
  // An overlay's keyboard avoidance sees only a keyboard that opens after it.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => registry.showOverlay(id, children), [registry, id, children]);
  useLayoutEffect(() => () => registry.closeOverlay(id), [registry, id]);
  return null;
}

/** Returns true while an unmounted portal's content plays its exit animation. */
export function useIsOverlayClosing(): boolean {
  return use(IsClosingContext);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
