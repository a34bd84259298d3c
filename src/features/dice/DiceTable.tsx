import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { sumValues } from '../../scoring/numbers';
import { FadeInView } from '../../ui/FadeInView';
import { useIsShortScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { getValues, type DiceState } from './diceState';
import { DieView } from './DieView';
import { DIE_GAP, layoutDice } from './layoutDice';

const FELT_CENTER_COLOR = '#17805A';
const FELT_EDGE_COLOR = '#0A452E';

interface DiceTableProps {
  state: DiceState;
  onToggleHold(dieIndex: number): void;
}

export function DiceTable({ state, onToggleHold }: DiceTableProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  const [area, setArea] = useState({ width: 280, height: 160 });
  const { columnCount, dieSize } = layoutDice(state.dice.length, area.width, area.height);

  return (
    <View style={[styles.table, !isShortScreen && styles.tallTable]}>
      <Felt />
      <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
        <View
          key={state.dice.length}
          style={[styles.grid, { width: columnCount * (dieSize + DIE_GAP) }]}
        >
          {state.dice.map((die, index) => (
            <DieView
              key={index}
              die={die}
              index={index}
              phase={state.phase}
              size={dieSize}
              onToggleHold={() => onToggleHold(index)}
            />
          ))}
        </View>
      </View>
      <View style={isShortScreen ? styles.shortResult : styles.tallResult}>
        {state.phase === 'landed' && <Sum values={getValues(state)} isInline={isShortScreen} />}
        {state.phase === 'idle' && (
          <Text variant="label" color="white" align="center" maxFontSizeMultiplier={1.4}>
            Ready to roll
          </Text>
        )}
      </View>
    </View>
  );
}

function Felt(): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id="felt" gradientUnits="userSpaceOnUse" cx={50} cy={42} r={76}>
            <Stop offset={0} stopColor={FELT_CENTER_COLOR} />
            <Stop offset={1} stopColor={FELT_EDGE_COLOR} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill="url(#felt)" />
      </Svg>
    </View>
  );
}

function Sum({ values, isInline }: { values: number[]; isInline: boolean }): ReactNode {
  const total = sumValues(values);
  return (
    <FadeInView initialScale={0.6} style={[styles.sum, isInline && styles.inlineSum]}>
      <Text
        variant="display"
        color="white"
        aria-label={`Total ${total}`}
        maxFontSizeMultiplier={1}
        style={!isInline && styles.largeTotal}
      >
        {total}
      </Text>
      {values.length > 1 && (
        <Text color="white" maxFontSizeMultiplier={1.3}>
          {values.join(' + ')}
        </Text>
      )}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  table: {
    flex: 1,
    minHeight: 220,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: FELT_EDGE_COLOR,
    overflow: 'hidden',
  },
  tallTable: { paddingTop: SPACING.xl },
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the dice cannot enlarge the area that sizes them.
  grid: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: DIE_GAP,
  },
  shortResult: { height: 62, justifyContent: 'center', paddingBottom: SPACING.xs },
  tallResult: { height: 116, justifyContent: 'center', paddingBottom: SPACING.sm },
  sum: { alignItems: 'center', justifyContent: 'center' },
  inlineSum: { flexDirection: 'row', gap: SPACING.md },
  largeTotal: { fontSize: 64, lineHeight: 72 },
});
