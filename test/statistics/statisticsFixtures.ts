import {
  createGameState,
  createPlayers,
  createRoundEntries,
  type GameStateOptions,
} from '../../dev/samples/createGameState';
import { endGame } from '../../dev/samples/generateGame';
import { DAY_MS } from '../../dev/samples/sample';
import { seedDatabase } from '../../dev/samples/seedDatabase';
import { selectPlayerStatistics } from '../../src/db/statisticsRepository';
import type { GameState, GolfScore } from '../../src/scoring/types';
import type { Stores } from '../../src/store/openStores';
import { createTestStores } from '../support/createTestStores';

/** The ids are `player-1` to `player-3`. The tests read the statistics of Mia, in seat 0. */
const PLAYERS = createPlayers(['Mia', 'Ravi', 'Ada']);
const FIRST_START_TIME = new Date(2026, 2, 10).getTime();

export function createFinishedGame({ playerCount = 2, ...options }: GameStateOptions) {
  const players = PLAYERS.slice(0, playerCount);
  return endGame(createGameState({ players, ...options }), 'finished');
}

/** Creates a finished one-round custom game. `totals` is indexed by seat. */
export function createCustomGame(totals: number[], options: Partial<GameStateOptions> = {}) {
  return createFinishedGame({
    type: 'custom',
    title: 'Rummy',
    playerCount: totals.length,
    roundEntries: createRoundEntries([totals]),
    ...options,
  });
}

/** Creates a finished solo round. An element of `holes` is the strokes or the score's fields. */
export function createGolfRound(
  holeCount: number,
  holes: (number | Partial<GolfScore>)[],
  options: Partial<GameStateOptions> = {},
) {
  return createFinishedGame({
    type: 'golf',
    playerCount: 1,
    options: { holeCount, firstHole: 1, courseName: '' },
    golfScores: holes.map((fields, index) => ({
      seat: 0,
      hole: index + 1,
      strokes: 4,
      putts: null,
      fairway: 'none',
      girOverride: null,
      ...(typeof fields === 'number' ? { strokes: fields } : fields),
    })),
    ...options,
  });
}

/** Creates a complete solo round of par 4 holes, with all of `toPar` on the first hole. */
export function createCompleteRound(holeCount: number, toPar: number) {
  return createGolfRound(holeCount, [4 + toPar, ...Array(holeCount - 1).fill(4)]);
}

/** Stores the players, and `games` one day apart with the ids `game-1`, `game-2` and so on. */
export function seedGames(stores: Stores, games: GameState[]) {
  const datedGames = games.map((state, index) => {
    const startedAt = FIRST_START_TIME + index * DAY_MS;
    const endedAt = state.game.endedAt === null ? null : startedAt + 1000;
    return { ...state, game: { ...state.game, id: `game-${index + 1}`, startedAt, endedAt } };
  });
  seedDatabase(
    stores.storage.database,
    { players: PLAYERS, games: datedGames },
    stores.games.createRowStamp(),
  );
}

export async function createHistory(games: GameState[]) {
  const stores = await createTestStores();
  seedGames(stores, games);
  const getStatistics = (playerId = 'player-1') =>
    selectPlayerStatistics(stores.storage.database, playerId);
  return { stores, getStatistics };
}

export async function computeStatistics(games: GameState[]) {
  return (await createHistory(games)).getStatistics();
}
