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
import type { ScoreFields, Selection } from './useHoleEditor';

interface GolferListProps {
  selection: Selection;
  onSelect(hole: number, seat: number): void;
  onChangeScore(seat: number, fields: ScoreFields): void;
}

/** The golfers in seat order: a card for the selected one, and a row for each other. */
export function GolferList({ selection, onSelect, onChangeScore }: GolferListProps): ReactNode {
  const { state, rankedPlayers } = useGame();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const scrollView = useRef<ScrollView>(null);
  const card = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);

  // Centering the card keeps the neighboring rows in reach.
  useEffect(() => {
    card.current?.measure((_x, top, _width, height) => {
      const margin = Math.max(0, (viewportHeight - height) / 2);
      scrollView.current?.scrollTo({
        y: Math.max(0, top - margin),
        animated: !isReduceMotionEnabled,
      });
    });
  }, [selection, viewportHeight, isReduceMotionEnabled]);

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
        <SwipeArea style={[styles.rows, selection.seat > 0 && styles.rowsAbove]}>
          {golfers.slice(0, selection.seat).map(renderRow)}
        </SwipeArea>
        <View ref={card} collapsable={false}>
          {selectedGolfer && <GolferCard {...selectedGolfer} selection={selection} />}
        </View>
        <SwipeArea style={[styles.rows, styles.rowsBelow]}>
          {golfers.slice(selection.seat + 1).map(renderRow)}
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
  rowsAbove: { paddingBottom: SPACING.sm },
  rowsBelow: { flexGrow: 1, paddingTop: SPACING.sm },
});
