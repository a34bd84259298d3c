import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getQwixxRowPoints, QWIXX_ROWS } from '../../../scoring/games/qwixx/rows';
import { createRange } from '../../../scoring/numbers';
import { QWIXX_COLORS, type QwixxColor } from '../../../scoring/types';
import { formatCount } from '../../../ui/format';
import { Icon } from '../../../ui/Icon';
import { Card, Column } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { RADII, SPACING } from '../../../ui/theme';
import { ROW_COLORS } from '../../qwixx/rowColors';

/** Every number of a row, and its lock. */
const MAX_MARK_COUNT = QWIXX_ROWS.red.numbers.length + 1;

export function QwixxRows(): ReactNode {
  return (
    <Section title="The rows">
      <Card>
        <Column gap="xs">
          {QWIXX_COLORS.map((color) => (
            <NumberRow key={color} color={color} />
          ))}
        </Column>
        <Text>Mark from left to right. You may skip numbers, but you can’t go back for them.</Text>
      </Card>
    </Section>
  );
}

function NumberRow({ color }: { color: QwixxColor }): ReactNode {
  const { label, numbers, lastNumber } = QWIXX_ROWS[color];
  const { background, content } = ROW_COLORS[color];
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} runs from ${numbers[0]} to ${lastNumber}`}
      style={[styles.numberRow, { backgroundColor: background }]}
    >
      {numbers.map((number) => (
        <View key={number} style={styles.numberCell}>
          <Text variant="caption" weight="bold" color={content} allowFontScaling={false}>
            {number}
          </Text>
        </View>
      ))}
      <View style={styles.numberCell}>
        <Icon icon={Lock} color={content} size={14} />
      </View>
    </View>
  );
}

export function QwixxPoints(): ReactNode {
  return (
    <Section title="Points for each row">
      <Card style={styles.pointsGrid}>
        {createRange(1, MAX_MARK_COUNT).map((markCount) => (
          <View
            key={markCount}
            accessible
            role="img"
            aria-label={`${formatCount(markCount, 'mark')}: ${getQwixxRowPoints(markCount)}`}
            style={styles.pointsCell}
          >
            <Text variant="heading" color="accent">
              {getQwixxRowPoints(markCount)}
            </Text>
            <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
              {formatCount(markCount, 'mark')}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  numberRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.small,
  },
  numberCell: { flex: 1, alignItems: 'center' },
  pointsGrid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0 },
  pointsCell: { width: '25%', alignItems: 'center' },
});
