import { getNameKey } from '../playerName';
import { groupBy } from './groupBy';
import type { OpponentSeat, PlayerHistory } from './types';

export interface HeadToHeadRecord extends Pick<OpponentSeat, 'playerId' | 'displayName' | 'color'> {
  key: string;
  isDeleted: boolean;
  gameCount: number;
  /** Games in which the player ranked above the opponent, whoever won the game. */
  winCount: number;
  lossCount: number;
  tieCount: number;
}

/** The other seats of a joined game have no `playerId`, so their name identifies them. */
function getOpponentKey({ playerId, displayName }: OpponentSeat): string {
  return playerId === null ? `name/${getNameKey(displayName)}` : `id/${playerId}`;
}

/** The result is ordered by game count, then by most recently played. */
export function computeHeadToHead({ games, opponentSeats }: PlayerHistory): HeadToHeadRecord[] {
  const seatsByGameId = groupBy(opponentSeats, ({ gameId }) => gameId);
  const comparisons = [...games]
    .reverse()
    .flatMap(({ id, rank }) =>
      (seatsByGameId.get(id) ?? []).flatMap((opponent) =>
        rank === null || opponent.rank === null ? [] : { opponent, rankLead: opponent.rank - rank },
      ),
    );
  return [...groupBy(comparisons, ({ opponent }) => getOpponentKey(opponent))]
    .map(([key, group]) => {
      const { playerId, displayName, color, deletedAt } = group[0].opponent;
      return {
        key,
        playerId,
        displayName,
        color,
        isDeleted: deletedAt !== null,
        gameCount: group.length,
        winCount: group.filter(({ rankLead }) => rankLead > 0).length,
        lossCount: group.filter(({ rankLead }) => rankLead < 0).length,
        tieCount: group.filter(({ rankLead }) => rankLead === 0).length,
      };
    })
    .sort((first, second) => second.gameCount - first.gameCount);
}
