import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { createRange } from '../../../scoring/numbers';
import { formatCount } from '../../../ui/format';
import { Icon } from '../../../ui/Icon';
import { useIsShortScreen } from '../../../ui/layout';
import { useIsReduceMotionEnabled } from '../../../ui/motion';
import { Text } from '../../../ui/Text';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII } from '../../../ui/theme';
import { createThemedStyles } from '../../../ui/ThemeProvider';
import { Touchable } from '../../../ui/Touchable';

export const VISIBLE_VALUE_COUNT = 6;

const HINT_SIZE = 14;

interface DialProps {
  /** A singular noun, for accessible names such as "4 strokes". */
  unit: string;
  min: number;
  max: number;
  /** Values from here look disabled. They still call `onSelect`, whose failure gives the reason. */
  firstUnavailableValue?: number;
  /** The leftmost visible value, unless that would hide `value`. */
  initialFirstValue: number;
  value: number | null;
  width: number;
  /** Scrolls to the initial position when its identity changes. A new `value` does not scroll. */
  resetKey: object;
  onSelect(value: number): void;
  /** Called for a tap on the selected value. */
  onDeselect?(): void;
}

/** Returns the first value nearest to `firstValue` that shows `value` and both its neighbors. */
function revealValue(firstValue: number, value: number): number {
  return Math.min(Math.max(firstValue, value + 2 - VISIBLE_VALUE_COUNT), value - 1);
}

/** A strip of numbers. Dragging scrolls it, and so does a tap on a value at its edge. */
export function Dial(props: DialProps): ReactNode {
  const { unit, min, max, firstUnavailableValue = Infinity, initialFirstValue, value } = props;
  const { width, resetKey, onSelect, onDeselect } = props;
  const styles = useStyles();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const height = useIsShortScreen() ? MIN_TOUCH_SIZE : BUTTON_HEIGHT;
  const cellWidth = width / VISIBLE_VALUE_COUNT;
  const scrollView = useRef<ScrollView>(null);
  const [firstValue, setFirstValue] = useState(min);

  function scrollToValue(nextFirstValue: number, animated: boolean): void {
    scrollView.current?.scrollTo({ x: Math.max(0, nextFirstValue - min) * cellWidth, animated });
  }

  function resetPosition(): void {
    scrollToValue(
      value === null ? initialFirstValue : revealValue(initialFirstValue, value),
      false,
    );
  }
  const handleReset = useEffectEvent(resetPosition);
  useLayoutEffect(() => handleReset(), [resetKey, cellWidth]);

  function trackPosition(offsetX: number): void {
    setFirstValue(min + Math.round(offsetX / cellWidth));
  }

  const pressValue = useLatestCallback((pressedValue: number, isSelected: boolean) => {
    if (isSelected) return onDeselect?.();
    onSelect(pressedValue);
    const nextFirstValue = revealValue(firstValue, pressedValue);
    if (nextFirstValue !== firstValue) {
      scrollToValue(nextFirstValue, !isReduceMotionEnabled);
    }
  });

  return (
    <View role="radiogroup" aria-label={`Number of ${unit}s`} style={[styles.track, { height }]}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cellWidth}
        decelerationRate="fast"
        scrollEventThrottle={50}
        // A native scroll view ignores `scrollTo` before its first layout.
        onLayout={resetPosition}
        onScroll={({ nativeEvent }) => trackPosition(nativeEvent.contentOffset.x)}
      >
        {createRange(min, max).map((cellValue) => (
          <DialCell
            key={cellValue}
            value={cellValue}
            unit={unit}
            width={cellWidth}
            isSelected={cellValue === value}
            isAvailable={cellValue < firstUnavailableValue}
            onPress={pressValue}
          />
        ))}
      </ScrollView>
      <View style={[styles.hint, styles.leftHint, firstValue <= min && styles.hidden]}>
        <Icon icon={ChevronLeft} color="textMuted" size={HINT_SIZE} />
      </View>
      <View
        style={[
          styles.hint,
          styles.rightHint,
          firstValue + VISIBLE_VALUE_COUNT > max && styles.hidden,
        ]}
      >
        <Icon icon={ChevronRight} color="textMuted" size={HINT_SIZE} />
      </View>
    </View>
  );
}

interface DialCellProps {
  value: number;
  unit: string;
  width: number;
  isSelected: boolean;
  isAvailable: boolean;
  onPress(value: number, isSelected: boolean): void;
}

const DialCell = memo(function DialCell(props: DialCellProps): ReactNode {
  const { value, unit, width, isSelected, isAvailable, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={`${formatCount(value, unit)}${isAvailable ? '' : ', not available'}`}
      isSelected={isSelected}
      onPress={() => onPress(value, isSelected)}
      style={[styles.cell, isSelected && styles.selected, { width }]}
    >
      <Text
        variant={isSelected ? 'title' : isAvailable ? 'heading' : 'body'}
        weight={isSelected ? 'bold' : isAvailable ? 'semibold' : 'regular'}
        color={isSelected ? 'onAccent' : isAvailable ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={isSelected ? 1 : 1.3}
      >
        {value}
      </Text>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: RADII.control, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
  selected: { backgroundColor: colors.accent },
  hint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  leftHint: { left: -1 },
  rightHint: { right: -1 },
  hidden: { opacity: 0 },
}));
