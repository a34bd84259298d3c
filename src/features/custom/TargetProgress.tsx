import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RankedPlayer } from '../../components/standings/rankedPlayers';
import { formatNumber } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

interface TargetProgressProps {
  players: RankedPlayer[];
  target: number;
}

/** Follows the highest total, which ends the game in both win modes. */
export function TargetProgress({ players, target }: TargetProgressProps): ReactNode {
  const highestPlayer = players.reduce((highest, player) =>
    player.total > highest.total ? player : highest,
  );
  const distance = target - highestPlayer.total;
  return (
    <Column gap="sm">
      <Row gap="xs">
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3} style={styles.target}>
          {`Ends at ${formatNumber(target)}`}
        </Text>
        {highestPlayer.rank !== null && (
          <>
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.name}
            >
              {highestPlayer.name}
            </Text>
            <Text
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.3}
              style={styles.fixed}
            >
              {distance > 0 ? `is ${formatNumber(distance)} away` : 'reached it'}
            </Text>
          </>
        )}
      </Row>
      <ProgressBar label="Progress to the target" fraction={highestPlayer.total / target} />
    </Column>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, flexShrink: 0 },
  name: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
});
