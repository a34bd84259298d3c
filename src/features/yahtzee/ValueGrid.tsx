import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

import { DieFace } from '../../components/art/DieFace';
import { getBoxFace, YAHTZEE_BOXES } from '../../scoring/games/yahtzee/boxes';
import { sumValues } from '../../scoring/numbers';
import type { YahtzeeBoxName } from '../../scoring/types';
import { useContentWidth } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { createThemedStyles, useTheme } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';

const COLUMN_COUNT = 6;
const GAP = SPACING.xs;
const KEY_HEIGHT = 52;
const LARGE_KEY_HEIGHT = 92;
/** Leaves 5 and 6 in the first row, so that every later row of sums is full. */
const ZERO_SUM_COLUMN_SPAN = 4;

interface ValueGridProps {
  box: YahtzeeBoxName;
  storedValue: number | undefined;
  onSelect(value: number): void;
}

/** One key for each legal value of `box`. */
export function ValueGrid({ box, storedValue, onSelect }: ValueGridProps): ReactNode {
  const styles = useStyles();
  const columnWidth = Math.floor((useContentWidth() + GAP) / COLUMN_COUNT);
  const { legalValues } = YAHTZEE_BOXES[box];
  const face = getBoxFace(box);
  const isDiceSum = legalValues.length > COLUMN_COUNT;

  function getColumnSpan(value: number): number {
    if (isDiceSum) return value === 0 ? ZERO_SUM_COLUMN_SPAN : 1;
    return COLUMN_COUNT / (face === null ? 2 : 3);
  }

  const rowCount = Math.ceil(sumValues(legalValues.map(getColumnSpan)) / COLUMN_COUNT);
  const gridStyle = [
    styles.grid,
    {
      width: COLUMN_COUNT * columnWidth - GAP,
      height: rowCount * ((isDiceSum ? KEY_HEIGHT : LARGE_KEY_HEIGHT) + GAP) - GAP,
    },
  ];
  // The sheet's first frame is off screen, so it starts to slide in before the keys render.
  const areKeysVisible = useDeferredValue(true, false);
  if (!areKeysVisible) return <View style={gridStyle} />;

  return (
    <View role="radiogroup" style={gridStyle}>
      {!legalValues.includes(0) && (
        <Text color="textMuted" maxFontSizeMultiplier={1.2} style={styles.hint}>
          Add up all five dice
        </Text>
      )}
      {legalValues.map((value) => {
        const isSelected = value === storedValue;
        const width = getColumnSpan(value) * columnWidth - GAP;
        return (
          <Touchable
            key={value}
            role="radio"
            label={String(value)}
            isSelected={isSelected}
            onPress={() => onSelect(value)}
            style={[
              isDiceSum ? styles.key : styles.largeKey,
              isSelected && styles.selected,
              { width },
            ]}
          >
            <Text
              variant={isDiceSum ? 'heading' : 'title'}
              color={isSelected ? 'onAccent' : 'text'}
              maxFontSizeMultiplier={1.2}
            >
              {value}
            </Text>
            {(value === 0 || !isDiceSum) && (
              <ValueCaption value={value} face={face} isSelected={isSelected} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

interface ValueCaptionProps {
  value: number;
  face: number | null;
  isSelected: boolean;
}

function ValueCaption({ value, face, isSelected }: ValueCaptionProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const scoredText = face === null ? 'Rolled it' : `${value / face} ×`;
  return (
    <View style={styles.caption}>
      <Text
        variant="caption"
        weight="semibold"
        color={isSelected ? 'onAccent' : 'textMuted'}
        maxFontSizeMultiplier={1.4}
      >
        {value === 0 ? 'Cross out' : scoredText}
      </Text>
      {face !== null && value > 0 && (
        <DieFace value={face} size={20} faceColor={colors.surface} pipColor={colors.text} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const key = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  } as const;
  return {
    grid: {
      alignSelf: 'center',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: GAP,
      marginTop: SPACING.xs,
    },
    key: { ...key, flexDirection: 'row', gap: SPACING.sm, height: KEY_HEIGHT },
    largeKey: { ...key, height: LARGE_KEY_HEIGHT },
    selected: { backgroundColor: colors.accent },
    caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: 20 },
    hint: { flexGrow: 1, flexBasis: '60%' },
  };
});
