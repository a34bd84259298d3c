import type { ReactNode } from 'react';

import { CountingNumber } from '../../ui/CountingNumber';
import { formatOrdinal } from '../../ui/format';
import { Text, type TextProps } from '../../ui/Text';
import { getMedal } from './Medal';
import { formatScore, type RankedPlayer } from './rankedPlayers';

/** Returns an accessible name such as "Mia, 1st, gold, 31". */
export function getStandingLabel(player: RankedPlayer): string {
  const { name, rank, detail } = player;
  const parts = [name, rank && formatOrdinal(rank), getMedal(rank)?.name, formatScore(player)];
  return [...parts, detail].filter(Boolean).join(', ');
}

/** A player's score. A plain total counts to its new value. */
export function ScoreText({
  player,
  ...props
}: Omit<TextProps, 'children'> & { player: Pick<RankedPlayer, 'score' | 'total'> }): ReactNode {
  if (player.score !== undefined) return <Text {...props}>{player.score}</Text>;
  return <CountingNumber {...props} value={player.total} />;
}
