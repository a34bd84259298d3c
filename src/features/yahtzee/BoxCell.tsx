import { memo, type ReactNode } from 'react';

import { DieFace } from '../../components/art/DieFace';
import { getBoxFace, YAHTZEE_BOXES } from '../../scoring/games/yahtzee/boxes';
import type { YahtzeeBoxName } from '../../scoring/types';
import { NO_VALUE } from '../../ui/format';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { createThemedStyles, useTheme } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';

const MAX_FONT_SCALE = 1.3;

interface BoxCellProps {
  box: YahtzeeBoxName;
  value: number | undefined;
  isNarrow: boolean;
  /** Null when the game is read-only. */
  onPress: ((box: YahtzeeBoxName) => void) | null;
}

export const BoxCell = memo(function BoxCell(props: BoxCellProps): ReactNode {
  const { box, value, isNarrow, onPress } = props;
  const styles = useStyles();
  const { label } = YAHTZEE_BOXES[box];
  const isEmpty = value === undefined;
  const isOpen = isEmpty && onPress !== null;
  return (
    <Touchable
      label={`${label}, ${value ?? 'empty'}`}
      isDisabled={onPress === null}
      onPress={() => onPress?.(box)}
      style={[styles.cell, isEmpty && styles.empty]}
    >
      <BoxLabel box={box} isNarrow={isNarrow} />
      <Text
        variant="heading"
        weight={isEmpty ? 'regular' : 'bold'}
        color={isOpen ? 'accent' : value ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isOpen && styles.plus}
      >
        {value ?? (isOpen ? '+' : NO_VALUE)}
      </Text>
    </Touchable>
  );
});

function BoxLabel({ box, isNarrow }: Pick<BoxCellProps, 'box' | 'isNarrow'>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const face = getBoxFace(box);
  return (
    <>
      {face !== null && (
        <DieFace
          value={face}
          size={isNarrow ? 24 : 28}
          faceColor={colors.surfaceMuted}
          pipColor={colors.text}
        />
      )}
      <Text
        variant={isNarrow ? 'caption' : 'body'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {YAHTZEE_BOXES[box].label}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm - 2,
    paddingHorizontal: 9,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  empty: {
    borderStyle: 'dashed',
    borderColor: `${colors.textMuted}99`,
    backgroundColor: colors.background,
  },
  label: { flex: 1 },
  plus: { fontSize: 28, lineHeight: 32 },
}));
