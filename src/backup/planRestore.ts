import { selectPlayersIncludingDeleted, type GameLabel } from '../db/backupRepository';
import type { PickedFile } from '../platform/services';
import { createFailure, createSuccess, type Result } from '../scoring/result';
import type { GameState, Player } from '../scoring/types';
import { readGameState } from '../store/readGameState';
import { areGamesEqual } from './areGamesEqual';
import { processItems, type TaskContext } from './batches';
import { matchPlayers, type PlayerMatch } from './matchPlayers';
import { readBackup } from './readBackup';

/** What restoring a valid backup would add to this device. */
export interface RestorePlan {
  createdAt: number;
  backupPlayers: Player[];
  /** Includes deleted players. */
  newPlayers: PlayerMatch[];
  newGames: GameState[];
  identicalGameCount: number;
  /** Stored games that differ from the backup's copy or cannot be read. They are kept. */
  differingGames: GameLabel[];
}

/** Validates `file` and compares it with the database, which it does not change. */
export async function planRestore(
  context: TaskContext,
  file: PickedFile,
): Promise<Result<RestorePlan>> {
  const backup = await readBackup(context, file);
  if (!backup.ok) return backup;

  const { database } = context.stores.storage;
  const { createdAt, players, games } = backup.value;
  const matches = matchPlayers(players, selectPlayersIncludingDeleted(database));
  const plan: RestorePlan = {
    createdAt,
    backupPlayers: players,
    newPlayers: [...matches.values()].filter(({ isNew }) => isNew),
    newGames: [],
    identicalGameCount: 0,
    differingGames: [],
  };
  const failure = await processItems(context, 'comparing', games, (state) => {
    const stored = readGameState(database, state.game.id, context.services.errorReporter);
    if (!stored.ok && stored.failure.code === 'gameNotFound') plan.newGames.push(state);
    else if (stored.ok && areGamesEqual(stored.value, state)) plan.identicalGameCount += 1;
    else plan.differingGames.push(stored.ok ? stored.value.game : state.game);
    return null;
  });
  return failure ? createFailure(failure) : createSuccess(plan);
}
