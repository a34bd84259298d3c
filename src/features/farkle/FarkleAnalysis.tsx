import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useGame } from '../../components/GameContext';
import { Avatar } from '../../components/players/Avatar';
import { RunningTotalsCard } from '../../components/rounds/RunningTotalsChart';
import { getFarkleProgress, summarizeTurns } from '../../scoring/games/farkle/turns';
import { formatCount, formatNumber, NO_VALUE } from '../../ui/format';
import { Card, Column, Row } from '../../ui/layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';

export function FarkleAnalysis(): ReactNode {
  const { state, rankedPlayers } = useGame();
  const { turns } = getFarkleProgress(state);
  return (
    <>
      <RunningTotalsCard />
      <Card>
        <SectionLabel>Best turn</SectionLabel>
        {rankedPlayers.map(({ seat, name, color }) => {
          const { bestPoints, farkleCount } = summarizeTurns(turns, seat);
          const bestText = bestPoints === null ? NO_VALUE : formatNumber(bestPoints);
          const farkleText = formatCount(farkleCount, 'Farkle');
          const label = `${name}, best turn ${bestText}, ${farkleText}`;
          return (
            <Row key={seat} accessible role="img" aria-label={label}>
              <Avatar name={name} color={color} size={32} />
              <Column fill>
                <Text weight="semibold" numberOfLines={1}>
                  {name}
                </Text>
                <Text variant="caption" color="textMuted">
                  {farkleText}
                </Text>
              </Column>
              <Text variant="heading" style={styles.best}>
                {bestText}
              </Text>
            </Row>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ best: { flexShrink: 0 } });
