import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useEffectEvent, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useServices } from '../platform/ServicesContext';
import { useDoubleTapGuard } from './doubleTapGuard';
import { useIsReduceMotionEnabled } from './motion';
import { OVERLAY_EXIT_DURATION_MS, useIsOverlayClosing } from './OverlayHost';
import { MOTION_DURATION_MS } from './theme';
import { createThemedStyles } from './ThemeProvider';

const INITIAL_BACKDROP_OPACITY = 0.3;

/** Returns a value that animates to 1 as an overlay opens, and to 0 as it closes. */
export function useOverlayProgress(initialValue = 0): SharedValue<number> {
  const isClosing = useIsOverlayClosing();
  const progress = useSharedValue(useIsReduceMotionEnabled() ? 1 : initialValue);
  useEffect(() => {
    if (isClosing) progress.set(withTiming(0, { duration: OVERLAY_EXIT_DURATION_MS }));
    else if (progress.get() < 1) {
      progress.set(withSpring(1, { duration: MOTION_DURATION_MS, dampingRatio: 1 }));
    }
  }, [isClosing, progress]);
  return progress;
}

interface ModalLayerProps {
  placement: 'bottom' | 'center';
  /** Called for a press on the backdrop and for Android's back press. */
  onDismiss(): void;
  children: ReactNode;
}

/** The backdrop and keyboard avoidance that sheets and dialogs share. */
export function ModalLayer({ placement, onDismiss, children }: ModalLayerProps): ReactNode {
  const styles = useStyles();
  const { system } = useServices();
  const isClosing = useIsOverlayClosing();
  const isFocused = useIsFocused();
  // The backdrop answers the tap at once and fades in on the UI thread while the panel mounts.
  const hasPanel = useDeferredValue(true, false);
  const progress = useOverlayProgress(INITIAL_BACKDROP_OPACITY);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const handleBackdropPress = useDoubleTapGuard(onDismiss);

  const handleBackPress = useEffectEvent(onDismiss);
  useEffect(() => {
    if (isFocused && !isClosing) return system.subscribeToBackPress(() => handleBackPress());
  }, [system, isFocused, isClosing]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.layer, styles[placement]]}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]} aria-hidden>
        <Pressable style={styles.backdrop} onPress={handleBackdropPress} tabIndex={-1} />
      </Animated.View>
      {hasPanel && children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
}));
