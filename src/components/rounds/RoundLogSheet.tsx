import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getOpenRound } from '../../scoring/rounds';
import { BottomSheet } from '../../ui/BottomSheet';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { useGame } from '../GameContext';
import { ChartButton } from './ChartButton';
import type { RoundCell } from './RoundEntrySheet';
import { NAME_ROW_HEIGHT, TOTAL_ROW_HEIGHT } from './RoundScoreRows';
import { RoundScoreTable } from './RoundScoreTable';

const MAX_TABLE_HEIGHT_RATIO = 0.6;

interface RoundLogSheetProps {
  title: string;
  dealerSeat?: number;
  onPressCell(cell: RoundCell): void;
  onClose(): void;
}

/** The round table and the chart, for a score screen that has no room for them. */
export function RoundLogSheet({ title, onClose, ...tableProps }: RoundLogSheetProps): ReactNode {
  const { state, isReadOnly } = useGame();
  const fullHeight = NAME_ROW_HEIGHT + getOpenRound(state) * MIN_TOUCH_SIZE + TOTAL_ROW_HEIGHT;
  const height = Math.min(fullHeight, useWindowDimensions().height * MAX_TABLE_HEIGHT_RATIO);
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      // The table scrolls by itself, so it stays out of the sheet's scroll view.
      footer={
        <>
          <View style={{ height }}>
            <RoundScoreTable {...tableProps} />
          </View>
          <Row gap="md">
            <ChartButton />
            <Column fill>
              <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
                {isReadOnly
                  ? 'See how the totals grew.'
                  : 'Tap a score to change it. Everything after it is worked out again.'}
              </Text>
            </Column>
          </Row>
        </>
      }
    >
      {null}
    </BottomSheet>
  );
}
