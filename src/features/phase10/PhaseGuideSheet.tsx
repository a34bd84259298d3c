import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useGame } from '../../components/GameContext';
import { AvatarStack } from '../../components/players/AvatarStack';
import { getCompletedPhaseCount } from '../../scoring/games/phase10/phases';
import { BottomSheet } from '../../ui/BottomSheet';
import { formatList } from '../../ui/format';
import { useContentWidth } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { PhaseGuide } from './PhaseGuide';

/** The phase guide, with each player shown at their current phase. */
export function PhaseGuideSheet({ onClose }: { onClose(): void }): ReactNode {
  const { state } = useGame();
  const width = useContentWidth();

  function renderPlayers(phase: number): ReactNode {
    const players = state.players.filter(
      ({ seat }) => getCompletedPhaseCount(state, seat) === phase - 1,
    );
    if (players.length === 0) return null;
    const names = formatList(players.map(({ displayName }) => displayName));
    return (
      <View accessible role="img" aria-label={`On phase ${phase}: ${names}`}>
        <AvatarStack players={players} />
      </View>
    );
  }

  return (
    <BottomSheet title="The ten phases" onClose={onClose}>
      <Text variant="caption" color="textMuted">
        A set is cards of one number. A run is numbers in a row. Color matters only in phase 8.
      </Text>
      <PhaseGuide width={width} renderTrailing={renderPlayers} />
    </BottomSheet>
  );
}
