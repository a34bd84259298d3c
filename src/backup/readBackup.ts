import type { PickedFile } from '../platform/services';
import { getNameKey, normalizeName } from '../scoring/playerName';
import { createFailure, createSuccess, type Failure, type Result } from '../scoring/result';
import { playerSchema } from '../scoring/schemas';
import type { GameState, Player } from '../scoring/types';
import { validateGameState } from '../scoring/validation';
import { deriveSeatResults, type Backup } from './backupFormat';
import { processItems, type TaskContext } from './batches';
import { findInvalidField, fullGameStateSchema } from './findInvalidField';
import { parseBackupFile } from './parseBackupFile';

function createEntryFailure(kind: 'Player' | 'Game', index: number, reason: string): Failure {
  const message = `${kind} ${index + 1} in this backup isn’t valid. ${reason}`;
  return { code: `invalid${kind}`, message };
}

function describeInvalidField(path: string | null): string {
  return `Its data is damaged or incomplete${path === null ? '' : ` at “${path}”`}.`;
}

async function validatePlayers(context: TaskContext, values: unknown[]): Promise<Result<Player[]>> {
  const playersById = new Map<string, Player>();
  const nameKeys = new Set<string>();
  const failure = await processItems(context, null, values, (value) => {
    const refusePlayer = (reason: string): Failure =>
      createEntryFailure('Player', playersById.size, reason);
    if (!playerSchema.isValidSync(value)) {
      return refusePlayer(describeInvalidField(findInvalidField(playerSchema, value)));
    }
    const name = normalizeName(value.name);
    const isDeleted = value.deletedAt !== null;
    if (playersById.has(value.id) || (!isDeleted && nameKeys.has(getNameKey(name)))) {
      return refusePlayer(`${name} is listed twice.`);
    }
    if (!isDeleted) nameKeys.add(getNameKey(name));
    playersById.set(value.id, { ...value, name });
    return null;
  });
  return failure ? createFailure(failure) : createSuccess([...playersById.values()]);
}

function hasDerivedResults(state: GameState): boolean {
  return deriveSeatResults(state).every(({ seat, finalScore, rank, isComplete }) => {
    const stored = state.players[seat];
    return (
      stored?.finalScore === finalScore && stored.rank === rank && stored.isComplete === isComplete
    );
  });
}

/** Normalizes text as the app does when it is typed, since an editor may decompose accents. */
function normalizeGame(state: GameState): GameState {
  const { title, options } = state.game;
  const course = options.courseName && { courseName: normalizeName(options.courseName) };
  return {
    ...state,
    game: {
      ...state.game,
      title: normalizeName(title),
      options: { ...options, ...course },
      sessionId: null,
    },
    players: state.players.map((seat) => ({
      ...seat,
      displayName: normalizeName(seat.displayName),
    })),
  };
}

async function validateGames(
  context: TaskContext,
  values: unknown[],
  players: Player[],
): Promise<Result<GameState[]>> {
  const playerIds = new Set(players.map(({ id }) => id));
  const gamesById = new Map<string, GameState>();
  const failure = await processItems(context, 'validating', values, (value) => {
    const refuseGame = (reason: string): Failure =>
      createEntryFailure('Game', gamesById.size, reason);
    const result = validateGameState(value);
    if (!result.ok) {
      const { code, message } = result.failure;
      if (code !== 'invalidGame') return refuseGame(message);
      return refuseGame(describeInvalidField(findInvalidField(fullGameStateSchema, value)));
    }
    const state = result.value;
    if (gamesById.has(state.game.id)) return refuseGame('It is listed twice.');
    if (state.players.some(({ playerId }) => playerId !== null && !playerIds.has(playerId))) {
      return refuseGame('One of its players is missing from the backup.');
    }
    if (!hasDerivedResults(state)) return refuseGame('Its results don’t match its scores.');
    gamesById.set(state.game.id, normalizeGame(state));
    return null;
  });
  return failure ? createFailure(failure) : createSuccess([...gamesById.values()]);
}

/** Validates the whole of an untrusted file. It does not access the database. */
export async function readBackup(context: TaskContext, file: PickedFile): Promise<Result<Backup>> {
  const envelope = await parseBackupFile(file, context.services.errorReporter);
  if (!envelope.ok) return envelope;
  const players = await validatePlayers(context, envelope.value.players);
  if (!players.ok) return players;
  const games = await validateGames(context, envelope.value.games, players.value);
  if (!games.ok) return games;
  const { createdAt } = envelope.value;
  return createSuccess({ createdAt, players: players.value, games: games.value });
}
