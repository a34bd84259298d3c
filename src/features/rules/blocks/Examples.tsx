import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DieFace } from '../../../components/art/DieFace';
import { PlayingCard, type CardColor, type CardFace } from '../../../components/art/PlayingCard';
import { useTheme } from '../../../ui/ThemeProvider';

const DIE_SIZE = 26;
const DIE_GAP = 3;
const CARD_WIDTH = 34;

interface ExampleDiceProps {
  values: number[];
  /** Dice outside the pattern, drawn muted after `values`. */
  otherValues?: number[];
  /** Reserves the width of this many dice, which aligns the labels that follow. */
  minDieCount?: number;
}

export function ExampleDice({
  values,
  otherValues = [],
  minDieCount = 1,
}: ExampleDiceProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.dice, { minWidth: minDieCount * (DIE_SIZE + DIE_GAP) - DIE_GAP }]}
    >
      {[...values, ...otherValues].map((value, index) => (
        <DieFace
          key={index}
          value={value}
          size={DIE_SIZE}
          faceColor={index < values.length ? colors.accent : colors.surfaceMuted}
          pipColor={index < values.length ? colors.onAccent : colors.textMuted}
        />
      ))}
    </View>
  );
}

export function ExampleCard({ face, color }: { face: CardFace; color?: CardColor }): ReactNode {
  return <PlayingCard face={face} color={color} width={CARD_WIDTH} />;
}

const styles = StyleSheet.create({ dice: { flexDirection: 'row', gap: DIE_GAP } });
