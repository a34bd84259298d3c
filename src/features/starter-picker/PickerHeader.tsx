import MapPin from 'lucide-react-native/icons/map-pin';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_PLAYER_COUNT } from '../../scoring/gameSetup';
import { Button } from '../../ui/Button';
import { FadeInView } from '../../ui/FadeInView';
import { Header } from '../../ui/Header';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { ThemeProvider } from '../../ui/ThemeProvider';
import { MIN_CANDIDATE_COUNT, type PickerMode, type PickerState } from './pickerState';
import { REVEAL_DELAY_MS } from './WinnerReveal';

const TITLE = 'Who starts';

function getStatusText({ mode, phase, candidates }: PickerState): string {
  if (phase !== 'collecting') return 'Picking…';
  const count = candidates.length;
  if (count < MIN_CANDIDATE_COUNT) return `Need at least ${MIN_CANDIDATE_COUNT} ${mode}`;
  return mode === 'fingers'
    ? `${count} fingers. Hold still…`
    : `${count} of ${MAX_PLAYER_COUNT} markers`;
}

interface PickerHeaderProps {
  state: PickerState;
  onChangeMode(mode: PickerMode): void;
}

/** Has the same height in every phase, so that the rings below it do not move. */
export function PickerHeader({ state, onChangeMode }: PickerHeaderProps): ReactNode {
  const isFingersMode = state.mode === 'fingers';
  const modeIcon = isFingersMode ? MapPin : Pointer;
  // With large text, the icon would truncate the title.
  const hasLargeText = useWindowDimensions().fontScale > 1;

  if (state.phase === 'finished') {
    // Player colors are light in both schemes.
    return (
      <ThemeProvider scheme="light">
        <FadeInView delayMs={REVEAL_DELAY_MS}>
          <Header title={TITLE} />
          <View style={styles.status} />
        </FadeInView>
      </ThemeProvider>
    );
  }
  return (
    <View>
      <Header title={TITLE}>
        <Button
          label={isFingersMode ? 'Markers' : 'Fingers'}
          accessibleLabel={isFingersMode ? 'Switch to markers' : 'Switch to fingers'}
          icon={hasLargeText ? undefined : modeIcon}
          variant="secondary"
          size="small"
          onPress={() => onChangeMode(isFingersMode ? 'markers' : 'fingers')}
        />
      </Header>
      <View style={styles.status}>
        <Text variant="label" align="center" maxFontSizeMultiplier={1.4}>
          {getStatusText(state)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { height: 32, marginTop: SPACING.md, justifyContent: 'center' },
});
