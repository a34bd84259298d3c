import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useGame } from '../../../components/GameContext';
import { getPar, getTotalPar, isFrontNine, MAX_HOLE } from '../../../scoring/games/golf/course';
import { getPlayedHoles } from '../../../scoring/games/golf/round';
import { Text, type TextProps } from '../../../ui/Text';
import { GOLD, RADII, SPACING } from '../../../ui/theme';
import { createThemedStyles } from '../../../ui/ThemeProvider';
import { GolferScoresRow, type ColumnWidths } from './GolferScoresRow';

const BORDER_WIDTH = 1;
const NAME_COLUMN_FRACTION = 0.14;
const SUM_COLUMN_FRACTION = 0.13;

export interface NineTableProps {
  holes: number[];
  width: number;
  currentHole?: number;
  /** Omitted when the table is read-only. */
  onPressCell?(hole: number, seat: number): void;
}

function getColumnWidths(tableWidth: number, holeCount: number): ColumnWidths {
  const width = tableWidth - 2 * BORDER_WIDTH;
  const name = width * NAME_COLUMN_FRACTION;
  const sum = width * SUM_COLUMN_FRACTION;
  return { name, sum, hole: (width - name - sum) / holeCount };
}

export function NineTable(props: NineTableProps): ReactNode {
  const { holes, width, currentHole, onPressCell } = props;
  const styles = useStyles();
  const { state } = useGame();
  const widths = getColumnWidths(width, holes.length);
  const nineLabel = holes.every(isFrontNine) ? 'Out' : 'In';
  const sumLabel = state.game.options.holeCount === MAX_HOLE ? nineLabel : 'Total';
  return (
    <View testID="dense-grid" style={styles.table}>
      <View style={[styles.row, styles.holeRow]}>
        <HeaderCell width={widths.name} color="white">
          Hole
        </HeaderCell>
        {holes.map((hole) => (
          <View key={hole} style={hole === currentHole && styles.currentHole}>
            <HeaderCell width={widths.hole} color={hole === currentHole ? 'ink' : 'white'}>
              {hole}
            </HeaderCell>
          </View>
        ))}
        <HeaderCell width={widths.sum} color="white">
          {sumLabel}
        </HeaderCell>
      </View>
      <View style={[styles.row, styles.parRow]}>
        <HeaderCell width={widths.name}>Par</HeaderCell>
        {holes.map((hole) => (
          <HeaderCell key={hole} width={widths.hole}>
            {getPar(state, hole)}
          </HeaderCell>
        ))}
        <HeaderCell width={widths.sum}>{getTotalPar(state, holes)}</HeaderCell>
      </View>
      {state.players.map((player) => (
        <GolferScoresRow
          key={player.seat}
          player={player}
          holes={holes}
          playedHoles={getPlayedHoles(state, player.seat).filter(({ hole }) =>
            holes.includes(hole),
          )}
          sumLabel={sumLabel}
          widths={widths}
          onPressCell={onPressCell}
        />
      ))}
    </View>
  );
}

function HeaderCell({
  width,
  color = 'textMuted',
  children,
}: Pick<TextProps, 'color' | 'children'> & { width: number }): ReactNode {
  return (
    <Text
      variant="caption"
      weight="semibold"
      color={color}
      align="center"
      allowFontScaling={false}
      style={{ width, paddingVertical: SPACING.xs }}
    >
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: {
    borderRadius: RADII.card - SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  holeRow: { paddingVertical: SPACING.xs, backgroundColor: colors.accentSolid },
  parRow: { paddingVertical: 2, backgroundColor: colors.surfaceMuted },
  currentHole: { borderRadius: RADII.small, backgroundColor: GOLD },
}));
