import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getScoreClass } from '../../scoring/games/golf/holeResult';
import { Text } from '../../ui/Text';
import { SCORE_CLASS_STYLES } from './scoreClassStyles';

const RING_WIDTH = 1.25;
const RING_GAP = 1.25;

interface ScoreMarkProps {
  strokes: number;
  par: number;
  size: number;
}

/** Strokes in a circle when under par and in a square when over, with a ring from two strokes. */
export function ScoreMark({ strokes, par, size }: ScoreMarkProps): ReactNode {
  const { color, shape, ringColor } = SCORE_CLASS_STYLES[getScoreClass(strokes - par)];
  const borderRadius = shape === 'circle' ? size / 2 : size / 6;
  const fontSize = Math.round(size * (strokes < 10 ? 0.62 : 0.48));
  const markStyle = { width: size, height: size, borderRadius };
  const digits = (
    <Text
      weight="bold"
      color={shape ? 'ink' : 'text'}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.2) }}
    >
      {strokes}
    </Text>
  );
  if (ringColor === undefined) {
    return (
      <View style={[styles.center, markStyle, shape && { backgroundColor: color }]}>{digits}</View>
    );
  }
  const innerRadius = borderRadius - RING_WIDTH - RING_GAP;
  return (
    <View style={[styles.ring, markStyle, { borderColor: ringColor }]}>
      <View
        style={[styles.center, styles.fill, { borderRadius: innerRadius, backgroundColor: color }]}
      >
        {digits}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  ring: { borderWidth: RING_WIDTH, padding: RING_GAP },
});
