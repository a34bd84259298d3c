import type { ReactNode } from 'react';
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
export function StandingsWithTable({ target, ...tableProps }: StandingsWithTableProps): ReactNode {
  return (
    <>
      <TargetStandings target={target} />
      <View style={styles.table}>
        <RoundScoreTable {...tableProps} />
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
