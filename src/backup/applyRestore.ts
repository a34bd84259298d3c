import { hasGame, selectPlayersIncludingDeleted } from '../db/backupRepository';
import { insertGameState } from '../db/gameRepository';
import { insertPlayer } from '../db/playerRepository';
import { createFailure, createSuccess, type Result } from '../scoring/result';
import { processBatches, type TaskContext } from './batches';
import { linkSeats, matchPlayers } from './matchPlayers';
import type { RestorePlan } from './planRestore';

/**
 * Inserts the plan's players, then its games, in one transaction per batch of whole games. It skips
 * what is already stored, so calling it again after a failure continues where it stopped.
 */
export async function applyRestore(context: TaskContext, plan: RestorePlan): Promise<Result> {
  const { storage, games } = context.stores;
  const matches = matchPlayers(plan.backupPlayers, selectPlayersIncludingDeleted(storage.database));
  const newPlayers = [...matches.values()].filter(({ isNew }) => isNew);

  const playerFailure = await processBatches(context, null, newPlayers, (batch) => {
    const result = storage.runWrite((database) => {
      for (const { localPlayer } of batch) insertPlayer(database, localPlayer);
    });
    return result.ok ? null : result.failure;
  });
  if (playerFailure) return createFailure(playerFailure);

  const gameFailure = await processBatches(context, 'writing', plan.newGames, (batch) => {
    const stamp = games.createRowStamp();
    const result = storage.runWrite((database) => {
      const gameIds: string[] = [];
      for (const state of batch) {
        if (hasGame(database, state.game.id)) continue;
        insertGameState(database, linkSeats(state, matches), stamp);
        gameIds.push(state.game.id);
      }
      return gameIds;
    });
    if (!result.ok) return result.failure;
    // The store remembers that a deleted game does not exist.
    games.evictGames(result.value);
    return null;
  });
  return gameFailure ? createFailure(gameFailure) : createSuccess(undefined);
}
