import { computeStatistics, createCompleteRound, createGolfRound } from './statisticsFixtures';

async function computeGolf(games) {
  return (await computeStatistics(games)).golf;
}

it('pools the holes of 18-hole, 9-hole and partial rounds and scales them to 18', async () => {
  // 10 + 5 + 5 over par on 18 + 9 + 3 holes.
  const games = [
    createCompleteRound(18, 10),
    createCompleteRound(9, 5),
    createGolfRound(18, [6, 6, 5]),
  ];
  expect(await computeGolf(games)).toMatchObject({ roundCount: 3, toParPer18: 12 });
});

it('averages putts over the holes that have them', async () => {
  const round = createGolfRound(9, [{ putts: 2 }, { putts: 0 }, { putts: 3 }, 4, 4]);
  expect((await computeGolf([round])).puttsPer18).toBe(30);
});

it('has no putting, fairway or green figures from strokes alone', async () => {
  expect(await computeGolf([createCompleteRound(9, 0)])).toMatchObject({
    puttsPer18: null,
    summary: { fairways: null, greens: null, scrambling: null },
  });
});

it('reads the pars, fairways, putts and overrides of the player’s holes', async () => {
  const holes = [
    { strokes: 3, putts: 2, fairway: 'left' },
    { strokes: 5, putts: 1, fairway: 'right' },
    { strokes: 5, putts: 3, fairway: 'hit', girOverride: false },
    { strokes: null, fairway: 'left' },
    { seat: 1, strokes: 9, fairway: 'left' },
  ];
  const golfHoles = [
    { hole: 1, par: 3 },
    { hole: 2, par: 5 },
  ];
  const { summary } = await computeGolf([createGolfRound(9, holes, { golfHoles, playerCount: 2 })]);
  expect(summary).toMatchObject({
    holesPlayed: 3,
    toPar: 1,
    fairways: { percent: 50, leftCount: 0, rightCount: 1 },
    greens: { count: 1, attemptCount: 3 },
    scrambling: { count: 1, attemptCount: 2 },
  });
});

it('reads only holes 10 to 18 of a back nine', async () => {
  const options = { holeCount: 9, firstHole: 10, courseName: '' };
  const round = createGolfRound(9, [9, { hole: 10, strokes: 5 }], { options });
  expect((await computeGolf([round])).summary).toMatchObject({ holesPlayed: 1, toPar: 1 });
});

it('has no figures from a round with no holes', async () => {
  expect(await computeGolf([createGolfRound(18, [])])).toBeNull();
});

it('doubles a 9-hole round in the trend and leaves out a partial round', async () => {
  const games = [createCompleteRound(18, 7), createGolfRound(18, [9]), createCompleteRound(9, -1)];
  expect((await computeGolf(games)).trend).toEqual([7, -2]);
});

it('limits the trend to the last 12 rounds', async () => {
  const games = [9, 8, ...Array(11).fill(1)].map((toPar) => createCompleteRound(18, toPar));
  const { trend } = await computeGolf(games);
  expect(trend).toHaveLength(12);
  expect(trend[0]).toBe(8);
});

it.each([
  { toPars: [9, 5, 1], expected: null },
  { toPars: [6, 6, 5, 5], expected: 'improving' },
  { toPars: [6, 6, 0, 6, 7], expected: 'steady' },
  { toPars: [2, 4, 3, 5], expected: 'worsening' },
])('the direction of $toPars is $expected', async ({ toPars, expected }) => {
  const games = toPars.map((toPar) => createCompleteRound(18, toPar));
  expect((await computeGolf(games)).trendDirection).toBe(expected);
});
