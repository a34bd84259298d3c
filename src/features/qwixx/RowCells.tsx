import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QWIXX_ROWS } from '../../scoring/games/qwixx/rows';
import type { QwixxNumberStatus } from '../../scoring/games/qwixx/sheet';
import type { QwixxColor } from '../../scoring/types';
import { Icon } from '../../ui/Icon';
import { Text, type TextColor } from '../../ui/Text';
import { INK, RADII, WHITE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ROW_COLORS } from './rowColors';

const MAX_FONT_SCALE = 1.2;

const STATUS_SUFFIXES: Record<QwixxNumberStatus, string> = {
  open: '',
  marked: '',
  skipped: ', skipped',
  closed: ', row closed',
  needsFiveMarks: ', needs five marks',
};

/** Null when the game is read-only. */
export type PressNumber = ((color: QwixxColor, number: number) => void) | null;

interface CellProps {
  color: QwixxColor;
  status: QwixxNumberStatus;
  onPress: PressNumber;
}

function getContentColor({ color, status }: CellProps): TextColor {
  if (status === 'marked') return 'white';
  return status === 'open' ? 'ink' : ROW_COLORS[color].content;
}

/** A number that is out of play loses its tile and its weight, but not its contrast. */
export const NumberCell = memo(function NumberCell(
  props: CellProps & { number: number },
): ReactNode {
  const { number, status } = props;
  const isOpen = status === 'open';
  const isMarked = status === 'marked';
  return (
    <Tile {...props} name={String(number)}>
      <Text
        variant={isOpen ? 'label' : 'body'}
        weight={isOpen || isMarked ? 'bold' : 'regular'}
        color={getContentColor(props)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {number}
      </Text>
      {isMarked && (
        <Text variant="heading" weight="semibold" color="white" allowFontScaling={false}>
          ×
        </Text>
      )}
    </Tile>
  );
});

/** Shares the status of the row's last number, because the two are marked together. */
export const LockCell = memo(function LockCell(
  props: CellProps & { isClosed: boolean },
): ReactNode {
  return (
    <Tile {...props} name="lock" number={QWIXX_ROWS[props.color].lastNumber}>
      <Icon icon={props.isClosed ? Lock : LockOpen} color={getContentColor(props)} size={20} />
    </Tile>
  );
});

interface TileProps extends CellProps {
  name: string;
  number: number;
  children: ReactNode;
}

function Tile({ color, status, name, number, onPress, children }: TileProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      label={`${QWIXX_ROWS[color].label} ${name}${STATUS_SUFFIXES[status]}`}
      isSelected={status === 'marked'}
      isDisabled={onPress === null}
      onPress={() => onPress?.(color, number)}
      style={styles.target}
    >
      <View
        style={[
          styles.tile,
          status === 'open' && styles.open,
          status === 'marked' && styles.marked,
        ]}
      >
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The gap between tiles is part of the touch target.
  target: { flex: 1, padding: 2 },
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADII.control - 2,
  },
  open: { backgroundColor: WHITE },
  marked: { backgroundColor: INK },
});
