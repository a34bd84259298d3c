import { useEffect, useEffectEvent, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootNavigation } from '../../navigation/routes';
import { useServices } from '../../platform/ServicesContext';
import type { HostedSession } from '../../sync/status';
import { MotionView, useTimingTransition } from '../../ui/motion';
import { MAX_SCREEN_WIDTH, RADII, SPACING } from '../../ui/theme';
import { useFeedback } from '../../ui/useFeedback';
import { JoinRequestCard } from './JoinRequestCard';

interface JoinRequestOverlayProps {
  /** Has at least one request. */
  session: HostedSession;
  navigation: RootNavigation;
}

/** Floats at the top, clear of keypads, so the host can keep scoring while a guest waits. */
export function JoinRequestOverlay({ session, navigation }: JoinRequestOverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const transition = useTimingTransition();
  const { accessibility } = useServices();
  const { playHaptic } = useFeedback();
  const isOnHostScreen = useSyncExternalStore(
    (listener) => navigation.addListener('state', listener),
    () => navigation.getCurrentRoute()?.name === 'Host',
  );

  const [request] = session.requests;
  const announceRequest = useEffectEvent(() => {
    playHaptic('impact');
    accessibility.announceText(`${request?.name} wants to join`);
  });
  useEffect(() => announceRequest(), [request?.id]);

  // That screen shows the card among its guests.
  if (isOnHostScreen) return null;
  return (
    <View style={[styles.layer, { top: insets.top + SPACING.xs }]}>
      <MotionView
        from={{ translateY: -SPACING.xl }}
        animate={{ translateY: 0 }}
        transition={transition}
        style={styles.card}
      >
        <JoinRequestCard session={session} />
      </MotionView>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: MAX_SCREEN_WIDTH,
    borderRadius: RADII.card,
    boxShadow: '0 8px 28px rgba(0, 0, 0, 0.3)',
  },
});
