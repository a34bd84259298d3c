import { selectPlayersIncludingDeleted } from '../db/backupRepository';
import { createFailure, createSuccess, type Result } from '../scoring/result';
import { playerSchema } from '../scoring/schemas';
import type { GameState } from '../scoring/types';
import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_MEGABYTES,
  serializeBackup,
  serializeToAscii,
} from './backupFormat';
import type { TaskContext } from './batches';
import { createExportedFile, type HistoryExport } from './exportedFile';
import { serializeGames } from './serializeGames';

/** Removes the game's references to anything that the backup does not hold. */
function toLocalCopy(state: GameState, playerIds: Set<string | null>): GameState {
  return {
    ...state,
    game: { ...state.game, sessionId: null },
    players: state.players.map((seat) =>
      playerIds.has(seat.playerId) ? seat : { ...seat, playerId: null },
    ),
  };
}

/** Returns a file that `readBackup` accepts, or a failure if it would exceed `maxByteCount`. */
export async function createBackup(
  context: TaskContext,
  maxByteCount = MAX_BACKUP_BYTE_COUNT,
): Promise<Result<HistoryExport>> {
  const storedPlayers = selectPlayersIncludingDeleted(context.stores.storage.database);
  const players = storedPlayers.filter((player) => playerSchema.isValidSync(player));
  const playerIds = new Set(players.map(({ id }) => id));

  const games = await serializeGames(context, (state) =>
    serializeToAscii(toLocalCopy(state, playerIds)),
  );
  if (!games.ok) return games;

  const { gameTexts, skippedGames } = games.value;
  const createdAt = context.services.clock.getTime();
  const text = serializeBackup(createdAt, players, gameTexts);
  if (text.length > maxByteCount) {
    const message = `Your history is larger than the ${MAX_BACKUP_MEGABYTES} MB that a backup can hold. Export it as a spreadsheet, then delete some old games.`;
    return createFailure({ code: 'historyTooLarge', message });
  }
  return createSuccess({
    file: createExportedFile('Scorekeeper backup', createdAt, 'json', text),
    gameCount: gameTexts.length,
    playerCount: players.filter(({ deletedAt }) => deletedAt === null).length,
    skippedGames,
    skippedPlayerNames: storedPlayers
      .filter(({ id }) => !playerIds.has(id))
      .map(({ name }) => name),
  });
}
