import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGame } from '../../components/GameContext';
import { Avatar } from '../../components/players/Avatar';
import { QWIXX_ROWS } from '../../scoring/games/qwixx/rows';
import { getQwixxSheet, type QwixxRow } from '../../scoring/games/qwixx/sheet';
import { formatCount, formatNumber } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { INK, RADII, SPACING } from '../../ui/theme';
import { ROW_COLORS } from './rowColors';

/** Every player's sheet with its marks, which a table of row scores would not show. */
export function QwixxScorecard(): ReactNode {
  const { state, rankedPlayers } = useGame();
  return rankedPlayers.map(({ seat, name, color, total }) => {
    const { rows, penaltyCount, penaltyPoints } = getQwixxSheet(state, seat);
    return (
      <Card key={seat} gap="sm" style={styles.card}>
        <Row>
          <Avatar name={name} color={color} size={32} />
          <Column fill>
            <Text weight="semibold" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted">
              {penaltyCount === 0
                ? 'No penalties'
                : `${formatCount(penaltyCount, 'penalty', 'penalties')}: ${formatNumber(penaltyPoints)}`}
            </Text>
          </Column>
          <Text variant="heading">{formatNumber(total)}</Text>
        </Row>
        <View style={styles.rows}>
          {rows.map((row) => (
            <CompactRow key={row.color} {...row} />
          ))}
        </View>
      </Card>
    );
  });
}

function CompactRow({ color, cells, points, isLocked }: QwixxRow): ReactNode {
  const { background, content } = ROW_COLORS[color];
  const markedNumbers = cells
    .filter(({ status }) => status === 'marked')
    .map(({ number }) => number);
  const label = `${QWIXX_ROWS[color].label} row, ${formatCount(points, 'point')}`;
  return (
    <View
      accessible
      role="img"
      aria-label={[label, ...markedNumbers, ...(isLocked ? ['locked'] : [])].join(', ')}
      style={styles.row}
    >
      <View style={[styles.cells, { backgroundColor: background }]}>
        {cells.map(({ number, status }) => (
          <View key={number} style={[styles.cell, status === 'marked' && styles.marked]}>
            <Text
              variant="tiny"
              weight={status === 'marked' ? 'bold' : 'regular'}
              color={status === 'marked' ? 'white' : content}
              allowFontScaling={false}
            >
              {number}
            </Text>
          </View>
        ))}
        <View style={[styles.cell, isLocked && styles.marked]}>
          {isLocked && <Icon icon={Lock} color="white" size={11} />}
        </View>
      </View>
      <Text weight="bold" align="right" allowFontScaling={false} style={styles.points}>
        {points}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  rows: { gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center' },
  cells: { flex: 1, flexDirection: 'row', gap: 1, padding: 2, borderRadius: RADII.small },
  cell: {
    flex: 1,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small - 2,
  },
  marked: { backgroundColor: INK },
  points: { width: 26 },
});
