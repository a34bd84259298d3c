import { createRoundEntries } from '../../dev/samples/createGameState';
import { createRange } from '../../src/scoring/numbers';
import {
  computeStatistics,
  createCompleteRound,
  createCustomGame,
  createFinishedGame,
  createGolfRound,
} from './statisticsFixtures';

async function computeBestScores(games) {
  return (await computeStatistics(games)).categories[0].bestScores;
}

function createPhase10Game(phaseCount, pointsPerRound) {
  const roundEntries = createRange(1, 10).flatMap((round) => [
    { seat: 0, round, points: pointsPerRound, meta: { phaseDone: round <= phaseCount } },
    { seat: 1, round, points: 0, meta: { phaseDone: true } },
  ]);
  return createFinishedGame({ type: 'phase10', roundEntries });
}

it('groups custom games by title, without regard to case, and by win mode', async () => {
  const { categories } = await computeStatistics([
    createCustomGame([5, 9], { title: 'HEARTS', winMode: 'low' }),
    createCustomGame([9, 5], { title: 'Hearts', winMode: 'low' }),
    createCustomGame([9, 5], { title: 'Hearts', winMode: 'high' }),
    createCustomGame([5, 9], { title: 'UNO' }),
    createFinishedGame({
      type: 'uno',
      roundEntries: [{ seat: 0, round: 1, points: 9, meta: { unoWinner: true } }],
    }),
  ]);
  expect(categories).toMatchObject([
    { type: 'custom', title: 'Hearts', winMode: 'low', gameCount: 2, winPercent: 50 },
    { type: 'uno', title: 'UNO', gameCount: 1, winPercent: 100 },
    { type: 'custom', title: 'UNO', gameCount: 1, winPercent: 0 },
    { type: 'custom', title: 'Hearts', winMode: 'high', gameCount: 1, winPercent: 100 },
  ]);
});

it.each([
  { winMode: 'high', expected: { gameId: 'game-2', score: 80 } },
  { winMode: 'low', expected: { gameId: 'game-3', score: -5 } },
])('the best score of a $winMode game is $expected.score', async ({ winMode, expected }) => {
  const games = [40, 80, -5, 0].map((total) => createCustomGame([total, 10], { winMode }));
  expect(await computeBestScores(games)).toMatchObject([expected]);
});

it('links an equaled best score to the game that set it', async () => {
  const games = [createCustomGame([80, 1]), createCustomGame([80, 2])];
  expect(await computeBestScores(games)).toMatchObject([{ gameId: 'game-1' }]);
});

it('takes no best score from a game that ended before its target', async () => {
  const setup = { winMode: 'low', target: 100 };
  const endedEarly = createCustomGame([2, 24], setup);
  const complete = createCustomGame([0, 0], {
    ...setup,
    roundEntries: createRoundEntries([
      [30, 50],
      [15, 55],
    ]),
  });
  expect(await computeBestScores([endedEarly])).toEqual([]);
  expect(await computeBestScores([endedEarly, complete])).toMatchObject([{ score: 45 }]);
});

it('takes no best score from an unfinished Yahtzee sheet', async () => {
  const yahtzeeBoxes = [{ seat: 0, box: 'yahtzee', value: 50 }];
  expect(await computeBestScores([createFinishedGame({ type: 'yahtzee', yahtzeeBoxes })])).toEqual(
    [],
  );
});

it('takes the lowest Phase 10 total with all ten phases', async () => {
  const games = [createPhase10Game(10, 20), createPhase10Game(9, 5), createPhase10Game(10, 15)];
  expect(await computeBestScores(games)).toMatchObject([{ gameId: 'game-3', score: 150 }]);
});

it('keeps separate golf bests for 18 and 9 holes, and none for a partial round', async () => {
  const games = [
    createCompleteRound(18, 8),
    createCompleteRound(18, 4),
    createCompleteRound(9, 3),
    createGolfRound(18, Array(9).fill(3)),
    createGolfRound(9, [4, 4]),
  ];
  expect(await computeBestScores(games)).toEqual([
    { gameId: 'game-2', score: 76, holeCount: 18 },
    { gameId: 'game-3', score: 39, holeCount: 9 },
  ]);
});
