import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { FlatList, ScrollView, useWindowDimensions, View } from 'react-native';

import { getOpenRound } from '../../scoring/rounds';
import { buildScorecard, type ScorecardRow } from '../../scoring/scorecard';
import type { GameState } from '../../scoring/types';
import { formatNumber } from '../../ui/format';
import { useContentWidth } from '../../ui/layout';
import { estimateNumberWidth } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { useGame } from '../GameContext';
import { sortBySeat } from '../standings/rankedPlayers';
import type { RoundCell } from './RoundEntrySheet';
import {
  NAME_ROW_HEIGHT,
  NameRow,
  ROUND_COLUMN_WIDTH,
  RoundRow,
  TOTAL_ROW_HEIGHT,
  TotalRow,
  type RoundCells,
} from './RoundScoreRows';

const MIN_COLUMN_WIDTH = 58;

interface RoundScoreTableProps {
  dealerSeat?: number;
  /** Marks each round's best value, by the game's win mode. */
  isBestHighlighted?: boolean;
  onPressCell(cell: RoundCell): void;
}

/** Returns the stored rounds, newest first, after an empty one if a new round can be started. */
function buildRounds(state: GameState, canAddRound: boolean): RoundCells[] {
  const cellsByRound = buildScorecard(state)
    .filter(({ kind }) => kind === 'entry')
    .map(({ cells }): ScorecardRow['cells'] => cells);
  if (cellsByRound.length === 0 || (canAddRound && getOpenRound(state) > cellsByRound.length)) {
    cellsByRound.push(state.players.map(() => ({ value: null })));
  }
  return cellsByRound.map((cells, index) => ({ round: index + 1, cells })).reverse();
}

/** Rounds by players, with names and totals pinned. It needs a parent of bounded height. */
export function RoundScoreTable({
  dealerSeat,
  isBestHighlighted = false,
  onPressCell,
}: RoundScoreTableProps): ReactNode {
  const styles = useStyles();
  // Deferred, so that the keypad above the table responds before the table renders.
  const { state, result, rankedPlayers, isReadOnly } = useDeferredValue(useGame());
  const scrollView = useRef<ScrollView>(null);
  const [listHeight, setListHeight] = useState(0);
  // After Farkle's final round, only corrections are accepted.
  const isClosed = isReadOnly || (state.game.type === 'farkle' && result.isEndConditionMet);
  const rounds = buildRounds(state, !isClosed);

  const availableWidth = useContentWidth() - SPACING.sm - ROUND_COLUMN_WIDTH;
  const totalWidths = rankedPlayers.map(({ total }) =>
    estimateNumberWidth(formatNumber(total), 'body'),
  );
  const columnWidth = Math.max(
    availableWidth / state.players.length,
    MIN_COLUMN_WIDTH,
    ...totalWidths.map((width) => width + SPACING.md),
  );
  const { fontScale } = useWindowDimensions();
  const minRowHeight = Math.round(MIN_TOUCH_SIZE * Math.max(1, fontScale * 0.7));
  const maxHeight = NAME_ROW_HEIGHT + rounds.length * minRowHeight + TOTAL_ROW_HEIGHT;
  // A whole number of rows fills the list, so that none is cut off under the names. A fractional
  // height would leave gaps between measured rows, and the list would then render every row.
  const visibleRowCount = Math.floor(listHeight / minRowHeight);
  const rowHeight = visibleRowCount > 0 ? Math.floor(listHeight / visibleRowCount) : minRowHeight;

  return (
    <View style={[styles.card, { maxHeight }]}>
      <ScrollView
        ref={scrollView}
        horizontal
        alwaysBounceHorizontal={false}
        persistentScrollbar
        onLayout={() => scrollView.current?.flashScrollIndicators()}
      >
        <View style={styles.table}>
          <NameRow players={state.players} columnWidth={columnWidth} dealerSeat={dealerSeat} />
          {/* Inverted, so that the list opens on the newest round without rendering the others. */}
          <FlatList
            inverted
            data={rounds}
            style={styles.list}
            onLayout={({ nativeEvent }) => setListHeight(Math.round(nativeEvent.layout.height))}
            initialNumToRender={8}
            maxToRenderPerBatch={4}
            windowSize={3}
            keyExtractor={({ round }) => String(round)}
            getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
            renderItem={({ item }) => (
              <RoundRow
                {...item}
                players={state.players}
                winMode={isBestHighlighted ? state.game.winMode : null}
                columnWidth={columnWidth}
                height={rowHeight}
                onPressCell={isReadOnly ? null : onPressCell}
              />
            )}
          />
          <TotalRow players={sortBySeat(rankedPlayers)} columnWidth={columnWidth} />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1, borderRadius: RADII.card, backgroundColor: colors.surface, overflow: 'hidden' },
  table: { paddingRight: SPACING.sm },
  list: { flex: 1 },
}));
