import { useReducer, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getRandomInteger } from '../../platform/getRandomInteger';
import { useServices } from '../../platform/ServicesContext';
import { BUTTON_HEIGHT, MAX_SCREEN_WIDTH, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { CandidateRing } from './CandidateRing';
import { RING_SIZES } from './geometry';
import { PickerFooter } from './PickerFooter';
import { PickerHeader } from './PickerHeader';
import { PickerPrompt } from './PickerPrompt';
import { createPickerState, getWinner, reducePickerState } from './pickerState';
import { useCountdown } from './useCountdown';
import { usePickerFeedback } from './usePickerFeedback';
import { useSpin } from './useSpin';
import { useTouchTracking } from './useTouchTracking';
import { WinnerReveal } from './WinnerReveal';

/** Does not use `Screen`: the touch surface and the winner's color reach the display's edges. */
export function StarterPickerScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { random } = useServices();
  const [surface, setSurface] = useState({ x: 0, y: 0, width, height });
  const [state, dispatch] = useReducer(reducePickerState, 'fingers', createPickerState);
  const { candidates } = state;
  const winner = getWinner(state);

  function startSpin(): void {
    dispatch({ type: 'startSpin', winnerIndex: getRandomInteger(random, candidates.length) });
  }

  const { gesture, fingers } = useTouchTracking(state, surface, dispatch);
  const countdownProgress = useCountdown(state, startSpin);
  const spinStep = useSpin(candidates.length, state.winnerIndex, () =>
    dispatch({ type: 'finishSpin' }),
  );
  usePickerFeedback(state);

  return (
    <View style={styles.screen}>
      {winner && (
        <WinnerReveal
          winner={winner}
          ringSize={RING_SIZES[state.mode]}
          surface={surface}
          fingers={fingers}
        />
      )}
      <View style={[styles.column, { marginTop: insets.top + SPACING.sm }]}>
        <PickerHeader
          state={state}
          onChangeMode={(mode) => dispatch({ type: 'changeMode', mode })}
        />
      </View>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.surface}
          onLayout={({ nativeEvent }) => setSurface(nativeEvent.layout)}
        >
          {candidates.length === 0 && <PickerPrompt key={state.mode} state={state} />}
          {(winner ? [winner] : candidates).map((candidate) => (
            <CandidateRing
              key={candidate.number}
              candidate={candidate}
              state={state}
              surface={surface}
              fingers={fingers}
              countdownProgress={countdownProgress}
              spinStep={spinStep}
            />
          ))}
        </View>
      </GestureDetector>
      <View
        style={[
          styles.column,
          styles.footer,
          { marginBottom: Math.max(insets.bottom, SPACING.md) },
        ]}
      >
        <PickerFooter state={state} dispatch={dispatch} onSpin={startSpin} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: MAX_SCREEN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  surface: { flex: 1 },
  footer: { minHeight: BUTTON_HEIGHT },
}));
