import { createRange } from '../../src/scoring/numbers';
import { GAME_TYPES, type GameType } from '../../src/scoring/types';
import { createPlayers, type GameStateOptions, SAMPLE_PLAYER_NAMES } from './createGameState';
import { generateGame } from './generateGame';
import { createRandom } from './random';
import { DAY_MS, HEARTS_SETUP, HOUR_MS, pickSetup, type Sample } from './sample';

const OLDER_GAME_COUNT = 26;
const OLDER_GAME_TYPES: GameType[] = [
  ...(['golf', 'custom', 'yahtzee', 'golf', 'farkle', 'golf', 'custom'] as const),
  ...(['phase10', 'golf', 'uno', 'golf', 'qwixx', 'golf'] as const),
];

/** Creates 40 games: `active-<type>`, `finished-<type>` and older finished games, newest first. */
export function createSmallSample(now: number): Sample {
  const random = createRandom(1);
  const players = createPlayers(SAMPLE_PLAYER_NAMES.slice(0, 6), now - 200 * DAY_MS);
  const getNamedGameOptions = (type: GameType): GameStateOptions => ({
    type,
    players: players.slice(0, type === 'golf' || type === 'yahtzee' ? 3 : 4),
    ...(type === 'custom' && HEARTS_SETUP),
    ...(type === 'golf' && { options: { holeCount: 18, firstHole: 1, courseName: 'Pine Hollow' } }),
  });

  const activeGames = GAME_TYPES.map((type, index) =>
    generateGame({
      ...getNamedGameOptions(type),
      id: `active-${type}`,
      seed: 100 + index,
      status: 'active',
      progress: 0.6,
      startedAt: now - HOUR_MS / 2 - index * 9 * HOUR_MS,
    }),
  );
  const finishedGames = GAME_TYPES.map((type, index) =>
    generateGame({
      ...getNamedGameOptions(type),
      id: `finished-${type}`,
      seed: 200 + index,
      startedAt: now - 2 * HOUR_MS - index * DAY_MS,
    }),
  );
  const olderGames = createRange(0, OLDER_GAME_COUNT - 1).map((index) =>
    generateGame({
      ...pickSetup(OLDER_GAME_TYPES[index % OLDER_GAME_TYPES.length] ?? 'custom', random),
      id: `game-${index + 1}`,
      seed: 300 + index,
      // The first player is in every game, which fills one Trophy Room.
      players: [
        ...players.slice(0, 1),
        ...random.pickItems(players.slice(1), random.getInteger(1, 3)),
      ],
      startedAt: now - (9 + index * 6) * DAY_MS - random.getInteger(0, 60) * HOUR_MS,
    }),
  );
  return { players, games: [...activeGames, ...finishedGames, ...olderGames] };
}
