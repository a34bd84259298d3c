import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sumValues } from '../../scoring/numbers';
import { formatNumber } from '../../ui/format';
import { Card, Column, Row } from '../../ui/layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { useGame } from '../GameContext';
import { Avatar } from '../players/Avatar';

export interface PointsPart {
  label: string;
  color: string;
  /** A negative part is listed but has no bar segment. */
  points: number;
}

function sumGains(parts: PointsPart[]): number {
  return sumValues(parts.map(({ points }) => Math.max(0, points)));
}

/** One stacked bar per player, in rank order and on one scale. */
export function PointsBreakdownCard({
  getParts,
}: {
  getParts(seat: number): PointsPart[];
}): ReactNode {
  const { rankedPlayers } = useGame();
  const players = rankedPlayers.map((player) => ({
    ...player,
    parts: getParts(player.seat).filter(({ points }) => points !== 0),
  }));
  const highestGain = Math.max(1, ...players.map(({ parts }) => sumGains(parts)));
  return (
    <Card gap="lg">
      <SectionLabel>Where the points came from</SectionLabel>
      {players.map(({ seat, name, color, total, parts }) => (
        <Column key={seat} gap="sm">
          <Row>
            <Avatar name={name} color={color} size={24} />
            <Text weight="semibold" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Text variant="label" weight="bold">
              {formatNumber(total)}
            </Text>
          </Row>
          {parts.length > 0 && <PartsBar parts={parts} fraction={sumGains(parts) / highestGain} />}
        </Column>
      ))}
    </Card>
  );
}

function PartsBar({ parts, fraction }: { parts: PointsPart[]; fraction: number }): ReactNode {
  return (
    <>
      <View style={[styles.bar, { width: `${100 * fraction}%` }]}>
        {parts
          .filter(({ points }) => points > 0)
          .map(({ label, color, points }) => (
            <View key={label} style={[styles.segment, { flex: points, backgroundColor: color }]} />
          ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ label, color, points }) => (
          <Row key={label} gap="xs">
            {points > 0 && <View style={[styles.swatch, { backgroundColor: color }]} />}
            <Text variant="caption" color={points > 0 ? 'textMuted' : 'danger'}>
              {`${label} ${formatNumber(points)}`}
            </Text>
          </Row>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  bar: { flexDirection: 'row', gap: 2, height: 14 },
  segment: { borderRadius: SPACING.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 2 },
  swatch: { width: 8, height: 8, borderRadius: RADII.full },
});
