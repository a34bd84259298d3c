import type { ReactNode } from 'react';

import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Avatar } from '../players/Avatar';
import { Medal } from './Medal';
import type { RankedPlayer } from './rankedPlayers';
import { getStandingLabel, ScoreText } from './ScoreText';

interface StandingsListProps {
  players: RankedPlayer[];
  isOnAccent?: boolean;
}

export function StandingsList({ players, isOnAccent = false }: StandingsListProps): ReactNode {
  const color = isOnAccent ? 'white' : 'text';
  return (
    <Column gap="sm">
      {players.map((player) => (
        <Row key={player.seat} accessible role="img" aria-label={getStandingLabel(player)}>
          <Medal rank={player.rank} />
          <Avatar name={player.name} color={player.color} size={32} />
          <Column fill>
            <Text weight="semibold" color={color} numberOfLines={1}>
              {player.name}
            </Text>
            {player.detail !== undefined && (
              <Text variant="caption" color={isOnAccent ? 'white' : 'textMuted'}>
                {player.detail}
              </Text>
            )}
          </Column>
          <ScoreText player={player} variant="heading" color={color} />
        </Row>
      ))}
    </Column>
  );
}
