import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useGame } from '../../../components/GameContext';
import { sortBySeat } from '../../../components/standings/rankedPlayers';
import { getPar } from '../../../scoring/games/golf/course';
import { getGolfScore } from '../../../scoring/games/golf/round';
import { useIsReduceMotionEnabled } from '../../../ui/motion';
import { SPACING } from '../../../ui/theme';
import { GolferCard } from './GolferCard';
import { GolferRow } from './GolferRow';
import type { GolferProps } from './GolferName';
import { SlidingView, SwipeArea } from './holeSwipe';
import type { ScoreFields, HoleSelection } from './useHoleEditor';

const MIN_VISIBLE_ROW_HEIGHT = 20;

interface GolferListProps {
  selection: HoleSelection;
  /** Scrolls above the first golfer. */
  header: ReactNode;
  /** Scrolls below the last golfer. */
  footer: ReactNode;
  onSelect(hole: number, seat: number): void;
  onChangeScore(seat: number, fields: ScoreFields): void;
}

/** Centers the card between its neighbors, unless it fits at offset 0 with part of the next row. */
function getScrollOffset(cardTop: number, cardHeight: number, viewportHeight: number): number {
  if (cardTop + cardHeight + MIN_VISIBLE_ROW_HEIGHT <= viewportHeight) return 0;
  return Math.max(0, cardTop - Math.max(0, (viewportHeight - cardHeight) / 2));
}

/** The golfers in seat order: a card for the selected one, and a row for each other. */
export function GolferList(props: GolferListProps): ReactNode {
  const { selection, header, footer, onSelect, onChangeScore } = props;
  const { state, rankedPlayers } = useGame();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const scrollView = useRef<ScrollView>(null);
  const card = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    card.current?.measure((_x, top, _width, height) => {
      const y = getScrollOffset(top, height, viewportHeight);
      scrollView.current?.scrollTo({ y, animated: !isReduceMotionEnabled });
    });
  }, [selection.hole, selection.seat, viewportHeight, isReduceMotionEnabled]);

  // Primitive props let the memoized rows skip an entry for another golfer.
  const golfers = sortBySeat(rankedPlayers).map(
    ({ seat, name, color, total, score }): GolferProps => ({
      ...getGolfScore(state, seat, selection.hole),
      par: getPar(state, selection.hole),
      name,
      color,
      roundScore: total === 0 ? undefined : score,
      onChangeScore,
    }),
  );
  const selectedGolfer = golfers[selection.seat];
  const renderRow = (golfer: GolferProps): ReactNode => (
    <GolferRow key={golfer.seat} {...golfer} onSelect={onSelect} />
  );

  return (
    <ScrollView
      ref={scrollView}
      style={styles.scrollView}
      contentContainerStyle={styles.grow}
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <SlidingView style={styles.content}>
        {header && <View style={styles.spaceBelow}>{header}</View>}
        <SwipeArea style={[styles.rows, selection.seat > 0 && styles.spaceBelow]}>
          {golfers.slice(0, selection.seat).map(renderRow)}
        </SwipeArea>
        <View ref={card} collapsable={false}>
          {selectedGolfer && <GolferCard {...selectedGolfer} selection={selection} />}
        </View>
        <SwipeArea style={[styles.rows, styles.rowsBelow]}>
          {golfers.slice(selection.seat + 1).map(renderRow)}
          {footer}
        </SwipeArea>
      </SlidingView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  rows: { gap: SPACING.sm },
  spaceBelow: { paddingBottom: SPACING.sm },
  rowsBelow: { flexGrow: 1, paddingTop: SPACING.sm },
});
