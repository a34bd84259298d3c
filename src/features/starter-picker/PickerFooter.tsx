import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { MAX_PLAYER_COUNT } from '../../scoring/gameSetup';
import { Button } from '../../ui/Button';
import { FadeInView } from '../../ui/FadeInView';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { ThemeProvider } from '../../ui/ThemeProvider';
import { findFreePosition } from './geometry';
import { MIN_CANDIDATE_COUNT, type PickerAction, type PickerState } from './pickerState';
import { REVEAL_DELAY_MS } from './WinnerReveal';

interface PickerFooterProps {
  state: PickerState;
  dispatch(action: PickerAction): void;
  onSpin(): void;
}

export function PickerFooter({ state, dispatch, onSpin }: PickerFooterProps): ReactNode {
  const { mode, phase, candidates } = state;

  if (phase === 'finished') {
    // A dark button has contrast on every player color.
    return (
      <ThemeProvider scheme="dark">
        <FadeInView delayMs={REVEAL_DELAY_MS}>
          <Button
            label="Go again"
            icon={RotateCcw}
            variant="secondary"
            onPress={() => dispatch({ type: 'restart' })}
          />
        </FadeInView>
      </ThemeProvider>
    );
  }
  if (state.wasCanceled) {
    return (
      <Button
        label="Use markers"
        icon={MapPin}
        onPress={() => dispatch({ type: 'changeMode', mode: 'markers' })}
      />
    );
  }
  if (mode === 'fingers') return null;

  const isSpinning = phase === 'spinning';
  const freePosition = findFreePosition(candidates.map(({ position }) => position));
  return (
    <Row>
      <IconButton
        label="Remove last marker"
        icon={Undo2}
        variant="footer"
        isDisabled={isSpinning || candidates.length === 0}
        isRepeatable
        onPress={() => dispatch({ type: 'removeLastMarker' })}
      />
      <IconButton
        label="Add marker"
        icon={Plus}
        variant="footer"
        isDisabled={isSpinning || candidates.length === MAX_PLAYER_COUNT}
        isRepeatable
        onPress={() => dispatch({ type: 'addMarker', position: freePosition })}
      />
      <Button
        label="Spin"
        flex={1}
        isDisabled={isSpinning || candidates.length < MIN_CANDIDATE_COUNT}
        onPress={onSpin}
      />
    </Row>
  );
}
