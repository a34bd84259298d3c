import { createContext, useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { useRequiredContext } from '../../../platform/useRequiredContext';
import { useTimingTransition } from '../../../ui/motion';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 56;
const DRAG_FOLLOW_RATIO = 0.4;
const SLIDE_DISTANCE = 40;

interface HoleSwipe {
  offset: SharedValue<number>;
  /** `translationX` is 0 for a canceled gesture. */
  endSwipe(translationX: number): void;
}

const HoleSwipeContext = createContext<HoleSwipe | null>(null);

interface HoleSwipeProviderProps {
  hole: number;
  onSelectHole(hole: number): void;
  children: ReactNode;
}

/** Changes the hole after a swipe in any `SwipeArea`, and slides each new hole in. */
export function HoleSwipeProvider({
  hole,
  onSelectHole,
  children,
}: HoleSwipeProviderProps): ReactNode {
  const offset = useSharedValue(0);
  const { duration } = useTimingTransition();
  const previousHole = useRef(hole);

  useLayoutEffect(() => {
    const direction = Math.sign(hole - previousHole.current);
    previousHole.current = hole;
    if (direction === 0 || duration === 0) return;
    const jump = withTiming(direction * SLIDE_DISTANCE, { duration: 0 });
    offset.set(withSequence(jump, withTiming(0, { duration })));
  }, [hole, offset, duration]);

  const endSwipe = useLatestCallback((translationX: number) => {
    offset.set(withTiming(0, { duration }));
    if (Math.abs(translationX) >= SWIPE_DISTANCE) onSelectHole(hole - Math.sign(translationX));
  });

  return <HoleSwipeContext value={{ offset, endSwipe }}>{children}</HoleSwipeContext>;
}

/** Recognizes the swipe. No area contains a dial, so the two gestures never share a touch. */
export function SwipeArea(props: ViewProps): ReactNode {
  const { offset, endSwipe } = useRequiredContext(HoleSwipeContext, 'HoleSwipeContext');
  const gesture = useSwipeGesture(offset, endSwipe);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View {...props} collapsable={false} />
    </GestureDetector>
  );
}

function useSwipeGesture(
  offset: HoleSwipe['offset'],
  endSwipe: HoleSwipe['endSwipe'],
): ReturnType<typeof Gesture.Pan> {
  return Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_FOLLOW_RATIO))
    .onEnd(({ translationX }, isSuccess) => scheduleOnRN(endSwipe, isSuccess ? translationX : 0));
}

/** Follows the finger during a swipe. */
export function SlidingView({ style, ...props }: ViewProps): ReactNode {
  const { offset } = useRequiredContext(HoleSwipeContext, 'HoleSwipeContext');
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return <Animated.View {...props} style={[style, offsetStyle]} />;
}
