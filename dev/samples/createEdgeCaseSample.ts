import { createRange } from '../../src/scoring/numbers';
import {
  GAME_TYPES,
  type GameSetup,
  type GameState,
  type GameType,
  type RoundEntry,
} from '../../src/scoring/types';
import { createGameState, createPlayers, createRoundEntries } from './createGameState';
import { endGame, generateGame } from './generateGame';
import { createRandom } from './random';
import { DAY_MS, HOUR_MS, type Sample } from './sample';

const PLAYER_NAMES = [
  'Maximiliana Featherstone',
  'WWWWWWWWWWWWWWWWWWWWWWWW',
  '山田さくら',
  'Александра',
  'محمد عبد الله',
  'J',
  'Zoë 🎲',
  '=O\'Neil, "Ace"',
];
const LONG_TITLE = 'The Annual Holiday Canasta Championships';
const LONG_GAME_ROUND_COUNT = 100;

const LONG_GAME_SETUPS: Partial<Record<GameType, Partial<GameSetup>>> = {
  farkle: { target: 20_000, options: { entryThreshold: 1000 } },
  uno: { target: 3000 },
  golf: {
    options: {
      holeCount: 18,
      firstHole: 1,
      courseName: 'Royal Northumberland Coastal Golf Course',
    },
  },
};

/** Even seats reach positive six-digit totals, and odd seats negative ones. */
function createLongCustomEntries(seed: number): RoundEntry[] {
  const random = createRandom(seed);
  return createRoundEntries(
    createRange(1, LONG_GAME_ROUND_COUNT).map(() =>
      PLAYER_NAMES.map((_, seat) => random.getInteger(1, 9000) * (seat % 2 === 0 ? 1 : -1)),
    ),
  );
}

/** Creates 8-player games under the ids of the small sample, and the rarer kinds of game. */
export function createEdgeCaseSample(now: number): Sample {
  const allPlayers = createPlayers([...PLAYER_NAMES, 'Former Player'], now - 400 * DAY_MS);
  const players = allPlayers.slice(0, PLAYER_NAMES.length);
  const deletedPlayers = allPlayers
    .slice(PLAYER_NAMES.length)
    .map((player) => ({ ...player, deletedAt: now - DAY_MS }));

  function createLongGame(type: GameType, index: number, status: 'active' | 'finished'): GameState {
    const startedAt = now - HOUR_MS - index * DAY_MS - (status === 'active' ? 0 : HOUR_MS);
    const options = {
      ...LONG_GAME_SETUPS[type],
      type,
      id: `${status}-${type}`,
      players,
      startedAt,
    };
    const seed = index + (status === 'active' ? 400 : 500);
    if (type !== 'custom') {
      return generateGame({ ...options, seed, status, progress: status === 'active' ? 0.8 : 1 });
    }
    const roundEntries = createLongCustomEntries(seed);
    const state = createGameState({ ...options, title: LONG_TITLE, target: 999_999, roundEntries });
    return status === 'active' ? state : endGame(state, status);
  }

  const tiedGame = createGameState({
    type: 'custom',
    id: 'finished-tie',
    title: 'Tied game',
    players,
    startedAt: now - 10 * DAY_MS,
    roundEntries: createRoundEntries([
      [20, 30, 10, 25, 40, 5, 15, -20],
      [30, 20, 40, 25, 10, 25, 15, 5],
    ]),
  });
  return {
    players: [...players, ...deletedPlayers],
    games: [
      ...GAME_TYPES.map((type, index) => createLongGame(type, index, 'active')),
      ...GAME_TYPES.map((type, index) => createLongGame(type, index, 'finished')),
      endGame(tiedGame, 'finished'),
      generateGame({
        type: 'yahtzee',
        id: 'abandoned-yahtzee',
        seed: 600,
        status: 'abandoned',
        players: players.slice(0, 3),
        startedAt: now - 40 * DAY_MS,
      }),
      generateGame({
        type: 'uno',
        id: 'finished-deleted-player',
        seed: 601,
        players: [...players.slice(0, 2), ...deletedPlayers],
        startedAt: now - 380 * DAY_MS,
      }),
    ],
  };
}
