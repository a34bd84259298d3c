import { selectGameLabels, type GameLabel } from '../db/backupRepository';
import { createFailure, createSuccess, type Result } from '../scoring/result';
import type { GameState } from '../scoring/types';
import { validateGameState } from '../scoring/validation';
import { readGameState } from '../store/readGameState';
import { deriveSeatResults } from './backupFormat';
import { processItems, type TaskContext } from './batches';

interface SerializedGames {
  gameTexts: string[];
  skippedGames: GameLabel[];
}

/** Returns the game only if it passes the validation that a restore applies. */
function readExportableGame({ stores, services }: TaskContext, gameId: string): Result<GameState> {
  const state = readGameState(stores.storage.database, gameId, services.errorReporter);
  if (!state.ok) return state;
  return validateGameState({ ...state.value, players: deriveSeatResults(state.value) });
}

/** Reads the games oldest first, keeping only their text, so that few rows are in memory at once. */
export async function serializeGames(
  context: TaskContext,
  serializeGame: (state: GameState, index: number) => string,
): Promise<Result<SerializedGames>> {
  const gameTexts: string[] = [];
  const skippedGames: GameLabel[] = [];
  const labels = selectGameLabels(context.stores.storage.database);
  const failure = await processItems(context, 'reading', labels, (label) => {
    const state = readExportableGame(context, label.id);
    if (state.ok) gameTexts.push(serializeGame(state.value, gameTexts.length));
    else skippedGames.push(label);
    return null;
  });
  return failure ? createFailure(failure) : createSuccess({ gameTexts, skippedGames });
}
