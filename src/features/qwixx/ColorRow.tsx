import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QWIXX_ROWS } from '../../scoring/games/qwixx/rows';
import type { QwixxRow } from '../../scoring/games/qwixx/sheet';
import { formatCount } from '../../ui/format';
import { useContentWidth } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { INK, MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';
import { LockCell, NumberCell, type PressNumber } from './RowCells';
import { ROW_COLORS } from './rowColors';

const CELLS_PER_LINE = 6;
const PADDING = SPACING.xs;
const SCORE_WIDTH = 54;
const MAX_HEIGHT = 150;
const MIN_SIDE_BY_SIDE_WIDTH = CELLS_PER_LINE * MIN_TOUCH_SIZE + SCORE_WIDTH + 2 * PADDING;

interface ColorRowProps extends QwixxRow {
  onPressNumber: PressNumber;
}

/** `cells` is rebuilt on each change to the game, and with `isClosed` it determines the other props. */
function arePropsEqual(previous: ColorRowProps, next: ColorRowProps): boolean {
  return (
    previous.color === next.color &&
    previous.isClosed === next.isClosed &&
    previous.onPressNumber === next.onPressNumber &&
    previous.cells.every(({ status }, index) => status === next.cells[index]?.status)
  );
}

/** Eleven numbers and the lock in two lines. On a narrow screen the score moves above them. */
export const ColorRow = memo(function ColorRow(props: ColorRowProps): ReactNode {
  const { color, cells, points, isLocked, isClosed, onPressNumber } = props;
  const isStacked = useContentWidth() < MIN_SIDE_BY_SIDE_WIDTH;
  const cellProps = { color, onPress: onPressNumber };
  const numberCells = cells.map(({ number, status }) => (
    <NumberCell key={number} {...cellProps} number={number} status={status} />
  ));
  return (
    <View
      style={[
        styles.row,
        isStacked ? styles.stacked : styles.sideBySide,
        { backgroundColor: ROW_COLORS[color].background },
      ]}
    >
      <View style={styles.lines}>
        <View style={styles.line}>{numberCells.slice(0, CELLS_PER_LINE)}</View>
        <View style={styles.line}>
          {numberCells.slice(CELLS_PER_LINE)}
          <LockCell {...cellProps} status={cells.at(-1)?.status ?? 'open'} isClosed={isClosed} />
        </View>
      </View>
      <RowScore
        color={color}
        points={points}
        lockText={isLocked ? 'Locked' : isClosed ? 'Closed' : null}
        isStacked={isStacked}
      />
    </View>
  );
}, arePropsEqual);

interface RowScoreProps extends Pick<QwixxRow, 'color' | 'points'> {
  lockText: string | null;
  isStacked: boolean;
}

function RowScore({ color, points, lockText, isStacked }: RowScoreProps): ReactNode {
  const { label } = QWIXX_ROWS[color];
  const textProps = { color: ROW_COLORS[color].content, maxFontSizeMultiplier: 1.2 };
  return (
    <View
      accessible
      role="img"
      aria-label={[`${label} row`, formatCount(points, 'point'), lockText]
        .filter(Boolean)
        .join(', ')}
      style={isStacked ? styles.scoreAbove : styles.scoreBeside}
    >
      {!isStacked && (
        <Text {...textProps} variant="heading">
          {points}
        </Text>
      )}
      <Text {...textProps} variant="caption" weight="semibold">
        {label}
      </Text>
      {lockText !== null && (
        <Text variant="tiny" color="white" allowFontScaling={false} style={styles.lockText}>
          {lockText}
        </Text>
      )}
      {isStacked && (
        <Text {...textProps} weight="bold" align="right" style={styles.points}>
          {formatCount(points, 'point')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, maxHeight: MAX_HEIGHT, padding: PADDING, borderRadius: RADII.card - 2 },
  sideBySide: { flexDirection: 'row' },
  stacked: { flexDirection: 'column-reverse', paddingTop: 2 },
  lines: { flexGrow: 1 },
  line: { flexGrow: 1, flexDirection: 'row', minHeight: MIN_TOUCH_SIZE },
  scoreBeside: { width: SCORE_WIDTH, alignItems: 'center', justifyContent: 'center' },
  scoreAbove: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.sm,
  },
  points: { flex: 1 },
  lockText: {
    marginTop: 2,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.small,
    overflow: 'hidden',
    backgroundColor: INK,
  },
});
