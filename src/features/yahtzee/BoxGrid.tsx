import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LOWER_BOX_NAMES, UPPER_BOX_NAMES } from '../../scoring/games/yahtzee/boxes';
import type { YahtzeeSheet } from '../../scoring/games/yahtzee/sheet';
import type { YahtzeeBoxName } from '../../scoring/types';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { BoxCell } from './BoxCell';
import { UpperBonusProgress } from './UpperBonusProgress';

const MAX_ROW_HEIGHT = 76;

interface BoxGridProps {
  sheet: YahtzeeSheet;
  /** Null when the game is read-only. */
  onPressBox: ((box: YahtzeeBoxName) => void) | null;
}

/** The upper section beside the lower one. The rows share the parent's spare height. */
export function BoxGrid({ sheet, onPressBox }: BoxGridProps): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const renderBox = (box: YahtzeeBoxName): ReactNode => (
    <BoxCell box={box} value={sheet.values[box]} isNarrow={isNarrow} onPress={onPressBox} />
  );
  const upperBonus = (
    <UpperBonusProgress
      upperSum={sheet.upperSum}
      missingPoints={sheet.pointsToUpperBonus}
      isReachable={sheet.isUpperBonusReachable}
    />
  );
  return (
    <>
      <View style={styles.pair}>
        <SectionHeading label="Upper" points={sheet.upperSum} />
        <SectionHeading label="Lower" points={sheet.lowerSum} />
      </View>
      {LOWER_BOX_NAMES.map((lowerBox, index) => {
        const upperBox = UPPER_BOX_NAMES[index];
        return (
          <View key={lowerBox} style={[styles.pair, styles.boxRow]}>
            <View style={styles.half}>{upperBox ? renderBox(upperBox) : upperBonus}</View>
            <View style={styles.half}>{renderBox(lowerBox)}</View>
          </View>
        );
      })}
    </>
  );
}

function SectionHeading({ label, points }: { label: string; points: number }): ReactNode {
  return (
    <View
      accessible
      role="heading"
      aria-label={`${label} section, ${points}`}
      style={[styles.half, styles.heading]}
    >
      <SectionLabel>{label}</SectionLabel>
      <Text variant="caption" weight="bold" maxFontSizeMultiplier={1.4}>
        {points}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: SPACING.sm },
  boxRow: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, maxHeight: MAX_ROW_HEIGHT },
  half: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 10,
  },
});
