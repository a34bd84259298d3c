import { createGameState } from '../../dev/samples/createGameState';
import { endGame } from '../../dev/samples/generateGame';
import {
  computeStatistics,
  createCustomGame,
  createFinishedGame,
  createGolfRound,
  createHistory,
} from './statisticsFixtures';

const WIN = createCustomGame([20, 10]);
const LOSS = createCustomGame([10, 20]);
const SOLO = createCustomGame([50]);

it('has no rate, streak or golf figures for a player with no games', async () => {
  expect(await computeStatistics([])).toEqual({
    overall: { gameCount: 0, contestedCount: 0, winCount: 0, winPercent: null },
    streaks: null,
    firstPlayedAt: null,
    categories: [],
    opponents: [],
    golf: null,
    recentGames: [],
  });
});

it('counts finished games only', async () => {
  const active = createGameState({ type: 'custom' });
  const { overall } = await computeStatistics([WIN, active, endGame(active, 'abandoned'), LOSS]);
  expect(overall).toEqual({ gameCount: 2, contestedCount: 2, winCount: 1, winPercent: 50 });
});

it('credits the lowest score in a lowest-wins game', async () => {
  const { getStatistics } = await createHistory([createCustomGame([10, 20], { winMode: 'low' })]);
  expect(getStatistics('player-1').overall.winCount).toBe(1);
  expect(getStatistics('player-2').overall.winCount).toBe(0);
});

it('gives each tied winner the win', async () => {
  const { getStatistics } = await createHistory([createCustomGame([30, 30, 5])]);
  const playerIds = ['player-1', 'player-2', 'player-3'];
  expect(playerIds.map((id) => getStatistics(id).overall.winCount)).toEqual([1, 1, 0]);
});

it('counts a solo game as played but not toward the win rate', async () => {
  const { overall } = await computeStatistics([SOLO, WIN, LOSS, SOLO]);
  expect(overall).toEqual({ gameCount: 4, contestedCount: 2, winCount: 1, winPercent: 50 });
});

it('gives neither golfer a win or a loss if one of two played no hole', async () => {
  const { getStatistics } = await createHistory([createGolfRound(9, [4], { playerCount: 2 })]);
  const expected = { gameCount: 1, contestedCount: 0, winCount: 0, winPercent: null };
  expect(getStatistics('player-1').overall).toEqual(expected);
  expect(getStatistics('player-2').overall).toEqual(expected);
});

it.each([
  {
    name: 'ends at a loss',
    games: [WIN, WIN, WIN, LOSS, WIN],
    expected: { current: 1, longest: 3 },
  },
  { name: 'is 0 after a loss', games: [WIN, LOSS], expected: { current: 0, longest: 1 } },
  {
    name: 'ignores a solo game',
    games: [WIN, SOLO, WIN, SOLO],
    expected: { current: 2, longest: 2 },
  },
  { name: 'is absent with only solo games', games: [SOLO], expected: null },
])('the win streak $name', async ({ games, expected }) => {
  expect((await computeStatistics(games)).streaks).toEqual(expected);
});

it('lists the five newest games, newest first', async () => {
  const uno = createFinishedGame({ type: 'uno' });
  const { recentGames } = await computeStatistics([WIN, WIN, uno, SOLO, LOSS, WIN]);
  expect(recentGames.map(({ id }) => id)).toEqual([
    'game-6',
    'game-5',
    'game-4',
    'game-3',
    'game-2',
  ]);
});
