import { hasGame, selectPlayersIncludingDeleted } from '../db/backupRepository';
import type { Database } from '../db/database';
import { insertGameState } from '../db/gameRepository';
import { insertPlayer } from '../db/playerRepository';
import { createFailure, createSuccess, type Result } from '../scoring/result';
import type { Player } from '../scoring/types';
import { processBatches, type TaskContext } from './batches';
import { linkSeats, matchPlayers, type PlayerMatches } from './matchPlayers';
import type { RestorePlan } from './planRestore';

function insertNewPlayers(database: Database, backupPlayers: Player[]): PlayerMatches {
  const matches = matchPlayers(backupPlayers, selectPlayersIncludingDeleted(database));
  for (const { localPlayer, isNew } of matches.values()) {
    if (isNew) insertPlayer(database, localPlayer);
  }
  return matches;
}

/**
 * Inserts the plan's players, then its games, in one transaction per batch of whole games. It skips
 * what is already stored, so calling it again after a failure continues where it stopped.
 */
export async function applyRestore(context: TaskContext, plan: RestorePlan): Promise<Result> {
  const { storage, games } = context.stores;
  const matches = storage.runWrite((database) => insertNewPlayers(database, plan.backupPlayers));
  if (!matches.ok) return matches;

  const failure = await processBatches(context, 'writing', plan.newGames, (batch) => {
    const stamp = games.createRowStamp();
    const result = storage.runWrite((database) => {
      const gameIds: string[] = [];
      for (const state of batch) {
        if (hasGame(database, state.game.id)) continue;
        insertGameState(database, linkSeats(state, matches.value), stamp);
        gameIds.push(state.game.id);
      }
      return gameIds;
    });
    if (!result.ok) return result.failure;
    // The store remembers that a deleted game does not exist.
    games.evictGames(result.value);
    return null;
  });
  return failure ? createFailure(failure) : createSuccess(undefined);
}
