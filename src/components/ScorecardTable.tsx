import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { buildScorecard, type ScorecardRow } from '../scoring/scorecard';
import { formatNumber, NO_VALUE } from '../ui/format';
import { Text } from '../ui/Text';
import { GOLD, RADII, SPACING } from '../ui/theme';
import { createThemedStyles } from '../ui/ThemeProvider';
import { useGame } from './GameContext';
import { Avatar } from './players/Avatar';

const LABEL_CHARACTER_WIDTH = 6.4;
const MIN_NAMED_COLUMN_WIDTH = 44;
/** A shorter number shrinks as if it had this length, so that a narrow table has even sizes. */
const TYPICAL_TEXT_LENGTHS = { entry: 2, subtotal: 3, total: 3 };

interface ScorecardTableProps {
  width: number;
  /** When given, the rows scroll between the pinned names and totals. */
  maxHeight?: number;
}

/** Every row of the game, fitted to `width`. */
export function ScorecardTable({ width, maxHeight }: ScorecardTableProps): ReactNode {
  const styles = useStyles();
  const { state, rankedPlayers } = useGame();
  const rows = buildScorecard(state);
  const longestLabelLength = Math.max(...rows.map(({ label }) => label.length));
  const labelWidth = Math.min(width * 0.3, longestLabelLength * LABEL_CHARACTER_WIDTH + SPACING.md);
  const columnWidth = (width - 2 * SPACING.sm - labelWidth) / state.players.length;
  const leaderSeats = rankedPlayers.filter(({ rank }) => rank === 1).map(({ seat }) => seat);

  function renderRow(row: ScorecardRow): ReactNode {
    return (
      <View key={row.label} style={[styles.row, styles[row.kind]]}>
        <Text
          variant="tiny"
          color={row.kind === 'entry' ? 'textMuted' : 'text'}
          allowFontScaling={false}
          style={[styles.label, { width: labelWidth }]}
        >
          {row.label}
        </Text>
        {row.cells.map((cell, seat) => (
          <Cell
            key={seat}
            {...cell}
            kind={row.kind}
            width={columnWidth}
            label={`${state.players[seat]?.displayName}, ${row.label}`}
            isLeading={row.kind === 'total' && leaderSeats.includes(seat)}
          />
        ))}
      </View>
    );
  }

  const bodyRows = rows.filter(({ kind }) => kind !== 'total').map(renderRow);
  return (
    <View style={[styles.card, { maxHeight }]}>
      <View style={[styles.header, { paddingLeft: labelWidth }]}>
        {state.players.map(({ seat, displayName, color }) => (
          <View key={seat} style={[styles.cell, { width: columnWidth }]}>
            <Avatar name={displayName} color={color} size={Math.min(30, columnWidth - 2)} />
            {columnWidth >= MIN_NAMED_COLUMN_WIDTH && (
              <Text variant="tiny" numberOfLines={1} allowFontScaling={false} style={styles.name}>
                {displayName}
              </Text>
            )}
          </View>
        ))}
      </View>
      {maxHeight === undefined ? (
        bodyRows
      ) : (
        <ScrollView nestedScrollEnabled persistentScrollbar alwaysBounceVertical={false}>
          {bodyRows}
        </ScrollView>
      )}
      {rows.filter(({ kind }) => kind === 'total').map(renderRow)}
    </View>
  );
}

type CellProps = ScorecardRow['cells'][number] & {
  kind: ScorecardRow['kind'];
  label: string;
  width: number;
  isLeading: boolean;
};

function Cell({ value, note, kind, label, width, isLeading }: CellProps): ReactNode {
  const styles = useStyles();
  const text = value === null ? NO_VALUE : formatNumber(value);
  return (
    <View
      accessible
      role="img"
      aria-label={[label, value === null ? 'empty' : text, note].filter(Boolean).join(', ')}
      style={[styles.cell, isLeading && styles.leading, { width }]}
    >
      <Text
        variant={kind === 'total' ? 'label' : 'caption'}
        weight={kind === 'entry' ? 'regular' : 'bold'}
        color={isLeading ? 'ink' : value === null ? 'textMuted' : 'text'}
        fitWidth={(width - 2) * Math.min(1, text.length / TYPICAL_TEXT_LENGTHS[kind])}
      >
        {text}
      </Text>
      {note !== undefined && (
        <Text variant="tiny" color={isLeading ? 'ink' : 'textMuted'} fitWidth={width}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: SPACING.sm, borderRadius: RADII.card, backgroundColor: colors.surface },
  header: { flexDirection: 'row', paddingBottom: SPACING.xs },
  name: { maxWidth: '100%', paddingHorizontal: 2 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 26 },
  entry: { borderTopWidth: 1, borderColor: colors.background },
  subtotal: {
    minHeight: 24,
    marginVertical: 1,
    borderRadius: RADII.small,
    backgroundColor: colors.background,
  },
  total: {
    minHeight: 38,
    marginTop: SPACING.xs,
    borderRadius: RADII.control - 2,
    backgroundColor: colors.surfaceMuted,
  },
  label: { paddingLeft: 6 },
  cell: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  leading: { borderRadius: RADII.control - 2, backgroundColor: GOLD },
}));
