import type { ReactNode } from 'react';
import { PixelRatio, ScrollView, View } from 'react-native';

import { buildScorecard, type ScorecardRow } from '../scoring/scorecard';
import { formatNumber, NO_VALUE } from '../ui/format';
import { Text, type TextVariant } from '../ui/Text';
import { GOLD, RADII, SPACING } from '../ui/theme';
import { createThemedStyles } from '../ui/ThemeProvider';
import { useGame } from './GameContext';
import { Avatar } from './players/Avatar';

const LABEL_CHARACTER_WIDTH = 6.4;
const MAX_LABEL_SCALE = 1.3;
const MIN_NAMED_COLUMN_WIDTH = 44;
/** The share of a column that a number can fill, so that adjacent numbers stay apart. */
const MAX_TEXT_WIDTH_FRACTION = 0.92;

type RowKind = ScorecardRow['kind'];

function formatValue(value: number | null): string {
  return value === null ? NO_VALUE : formatNumber(value);
}

function getMaxTextLength(rows: ScorecardRow[], kind: RowKind): number {
  const cells = rows.filter((row) => row.kind === kind).flatMap((row) => row.cells);
  return cells.reduce((length, { value }) => Math.max(length, formatValue(value).length), 1);
}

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
  const characterWidth =
    LABEL_CHARACTER_WIDTH * Math.min(PixelRatio.getFontScale(), MAX_LABEL_SCALE);
  const labelWidth = Math.min(width * 0.3, longestLabelLength * characterWidth + SPACING.md);
  const columnWidth = (width - 2 * SPACING.sm - labelWidth) / state.players.length;
  const leaderSeats = rankedPlayers.filter(({ rank }) => rank === 1).map(({ seat }) => seat);
  const isWide = columnWidth >= MIN_NAMED_COLUMN_WIDTH;
  const bodyVariant = isWide ? 'body' : 'caption';
  const maxTextLengths = {
    entry: getMaxTextLength(rows, 'entry'),
    subtotal: getMaxTextLength(rows, 'subtotal'),
    total: getMaxTextLength(rows, 'total'),
  };

  function renderRow(row: ScorecardRow): ReactNode {
    return (
      <View key={row.label} style={[styles.row, styles[row.kind]]}>
        <Text
          variant="tiny"
          color={row.kind === 'entry' ? 'textMuted' : 'text'}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={[styles.label, { width: labelWidth }]}
        >
          {row.label}
        </Text>
        {row.cells.map((cell, seat) => (
          <Cell
            key={seat}
            {...cell}
            kind={row.kind}
            variant={row.kind === 'total' ? 'label' : bodyVariant}
            maxTextLength={maxTextLengths[row.kind]}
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
            {isWide && (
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
  kind: RowKind;
  variant: TextVariant;
  /** Every number shrinks as if it had this length, so that rows of one kind have one size. */
  maxTextLength: number;
  label: string;
  width: number;
  isLeading: boolean;
};

function Cell(props: CellProps): ReactNode {
  const { value, note, kind, variant, maxTextLength, label, width, isLeading } = props;
  const styles = useStyles();
  const text = formatValue(value);
  return (
    <View
      accessible
      role="img"
      aria-label={[label, value === null ? 'empty' : text, note].filter(Boolean).join(', ')}
      style={[
        styles.cell,
        note !== undefined && styles.cellWithNote,
        isLeading && styles.leading,
        { width },
      ]}
    >
      <Text
        variant={variant}
        weight={kind === 'entry' ? 'regular' : 'bold'}
        color={isLeading ? 'ink' : value === null ? 'textMuted' : 'text'}
        fitWidth={(width * MAX_TEXT_WIDTH_FRACTION * text.length) / maxTextLength}
      >
        {text}
      </Text>
      {note !== undefined && (
        <Text
          variant="tiny"
          weight={kind === 'entry' ? 'regular' : 'semibold'}
          style={styles.note}
          color={isLeading ? 'ink' : 'textMuted'}
          fitWidth={width}
        >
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
  entry: { borderTopWidth: 1, borderColor: colors.surfaceMuted },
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
  cellWithNote: { paddingVertical: SPACING.xs },
  note: { marginTop: -2 },
  leading: { borderRadius: RADII.control - 2, backgroundColor: GOLD },
}));
