import type { ReactNode } from 'react';

import { Avatar } from '../../components/players/Avatar';
import { getUnusedColor } from '../../scoring/playerColors';
import { useOpenGame } from '../../store/StoresContext';
import { findPlayerByName } from './findPlayerByName';

/** Uses the color of the player with that name in `gameId`, or one that no player has. */
export function GuestAvatar({ name, gameId }: { name: string; gameId: string }): ReactNode {
  const game = useOpenGame(gameId);
  const players = game.ok ? game.value.state.players : [];
  const unusedColor = getUnusedColor(players.map(({ color }) => color));
  return <Avatar name={name} color={findPlayerByName(players, name)?.color ?? unusedColor} />;
}
