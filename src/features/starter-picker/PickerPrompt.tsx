import MapPin from 'lucide-react-native/icons/map-pin';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { PLAYER_COLORS } from '../../scoring/playerColors';
import { FadeInView } from '../../ui/FadeInView';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import type { PickerState } from './pickerState';

const ART_RINGS = [
  { x: 100, y: 62, radius: 56 },
  { x: 26, y: 122, radius: 24 },
  { x: 172, y: 118, radius: 26 },
  { x: 100, y: 147, radius: 14 },
];

function getPromptText({ mode, wasCanceled }: PickerState): { title: string; message: string } {
  if (mode === 'markers') {
    return {
      title: 'Take turns to tap',
      message: 'Each player taps once to leave a marker. Then spin.',
    };
  }
  return wasCanceled
    ? {
        title: 'Too many fingers?',
        message: 'The phone stopped following them. Markers work for up to 8 players.',
      }
    : {
        title: 'Everyone, one finger down',
        message: 'Hold still for 3 seconds and the phone picks who starts.',
      };
}

/** Fills the touch surface while it is empty. */
export function PickerPrompt({ state }: { state: PickerState }): ReactNode {
  const { title, message } = getPromptText(state);
  return (
    <FadeInView style={styles.prompt}>
      <View style={styles.art}>
        <Svg width={200} height={164}>
          {ART_RINGS.map(({ x, y, radius }, index) => {
            const color = PLAYER_COLORS[index]?.value;
            const ring = { fill: 'none', stroke: color, strokeWidth: 0.16 * radius };
            return (
              <G key={index}>
                <Circle cx={x} cy={y} r={0.92 * radius} {...ring} strokeOpacity={0.4} />
                <Circle cx={x} cy={y} r={0.7 * radius} fill={color} />
              </G>
            );
          })}
        </Svg>
        <View style={styles.icon}>
          <Icon icon={state.mode === 'fingers' ? Pointer : MapPin} color="ink" size={40} />
        </View>
      </View>
      <Text variant="heading" align="center" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Text color="textMuted" align="center" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </Text>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'none',
  },
  art: { marginBottom: SPACING.lg },
  icon: { position: 'absolute', top: 42, left: 80 },
  message: { maxWidth: 260 },
});
