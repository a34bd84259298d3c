import type { ReactNode } from 'react';

import { useGame } from '../../components/GameContext';
import { RunningTotalsCard } from '../../components/rounds/RunningTotalsChart';
import { getCompletedPhaseCount } from '../../scoring/games/phase10/phases';
import { Card, Column } from '../../ui/layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { PhaseTrack } from './PhaseTrack';

export function Phase10Analysis(): ReactNode {
  const { state, rankedPlayers } = useGame();
  return (
    <>
      <Card>
        <SectionLabel>Phases completed</SectionLabel>
        {rankedPlayers.map(({ seat, name, color, score }) => (
          <Column key={seat} gap="xs" accessible role="img" aria-label={`${name}, ${score} phases`}>
            <Text weight="semibold" numberOfLines={1}>
              {name}
            </Text>
            <PhaseTrack completedCount={getCompletedPhaseCount(state, seat)} color={color} />
          </Column>
        ))}
      </Card>
      <RunningTotalsCard />
    </>
  );
}
