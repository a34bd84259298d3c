import type { Database } from '../db/database';
import { selectGameState } from '../db/gameRepository';
import type { ErrorReporter } from '../platform/services';
import { createFailure, createSuccess, type Result } from '../scoring/result';
import type { GameState } from '../scoring/types';
import { validateGameInvariants } from '../scoring/validation';
import { GAME_NOT_FOUND } from './gameFailures';

/** Returns a failure for a missing or corrupt game, so that one game cannot break a list. */
export function readGameState(
  database: Database,
  gameId: string,
  errorReporter: ErrorReporter,
): Result<GameState> {
  try {
    const state = selectGameState(database, gameId);
    if (!state) return createFailure(GAME_NOT_FOUND);
    const failure = validateGameInvariants(state);
    if (failure) throw new Error(`Stored game ${gameId} violates invariant ${failure.code}`);
    return createSuccess(state);
  } catch (error) {
    errorReporter.reportError(error);
    return createFailure({ code: 'gameUnreadable', message: 'This game’s scores can’t be read.' });
  }
}
