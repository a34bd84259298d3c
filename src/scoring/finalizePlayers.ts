import { getGameDefinition } from './games/getGameDefinition';
import type { GamePlayer, GameState } from './types';

/** Returns `state.players` with the results that are stored when the game is finished. */
export function finalizePlayers(state: GameState): GamePlayer[] {
  const definition = getGameDefinition(state.game.type);
  // Golf ranks a finished game differently from an active one.
  const finishedState: GameState = { ...state, game: { ...state.game, status: 'finished' } };
  const result = definition.scoreGame(finishedState);
  return state.players.map((player) => ({
    ...player,
    finalScore: result.standings[player.seat]?.total ?? null,
    rank: result.standings[player.seat]?.rank ?? null,
    isComplete: definition.isSeatComplete(finishedState, player.seat, result),
  }));
}
