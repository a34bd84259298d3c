import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { TargetStandings } from '../standings/TargetStandings';
import type { RoundCell } from './RoundEntrySheet';
import { NAME_ROW_HEIGHT, TOTAL_ROW_HEIGHT } from './RoundScoreRows';
import { RoundScoreTable } from './RoundScoreTable';

const MIN_VISIBLE_ROW_COUNT = 2;

interface StandingsWithTableProps {
  target: number;
  dealerSeat?: number;
  onPressCell(cell: RoundCell): void;
}

/** Fills a screen that does not scroll. The standings shrink to keep some rounds in view. */
export function StandingsWithTable({
  target,
  dealerSeat,
  onPressCell,
}: StandingsWithTableProps): ReactNode {
  // The table defers its rows, and the dealer marker moves with them.
  const shownDealerSeat = useDeferredValue(dealerSeat);
  return (
    <>
      <TargetStandings target={target} />
      <View style={styles.table}>
        <RoundScoreTable dealerSeat={shownDealerSeat} onPressCell={onPressCell} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  table: {
    flex: 1,
    minHeight: NAME_ROW_HEIGHT + MIN_VISIBLE_ROW_COUNT * MIN_TOUCH_SIZE + TOTAL_ROW_HEIGHT,
  },
});
