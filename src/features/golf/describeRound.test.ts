import { createGameState } from '../../../dev/samples/createGameState';
import { scoreGame } from '../../scoring/scoreGame';
import { describeProgress, describeStanding, describeWin, getScoreName } from './describeRound';

const NINE_PARS = [4, 4, 4, 4, 4, 4, 4, 4, 4];

function createRound(strokesBySeat: number[][]) {
  return createGameState({
    type: 'golf',
    status: 'finished',
    options: { holeCount: 9, firstHole: 1, courseName: '' },
    playerCount: strokesBySeat.length,
    golfScores: strokesBySeat.flatMap((strokesByHole, seat) =>
      strokesByHole.map((strokes, index) => ({
        seat,
        hole: index + 1,
        strokes,
        putts: null,
        fairway: 'none',
        girOverride: null,
      })),
    ),
  });
}

it('describes a complete round, a partial round and no holes', () => {
  const state = createRound([NINE_PARS, [3, 4], []]);
  expect(scoreGame(state).standings.map((standing) => describeStanding(state, standing))).toEqual([
    { score: 'E', detail: '36 strokes', leadPhrase: 'at even par' },
    { score: '−1', detail: '7 thru 2', leadPhrase: 'at −1' },
    { score: '–', detail: 'No holes' },
  ]);
});

it.each([
  {
    strokes: [
      [5, 5],
      [4, 3],
    ],
    expected: 'by 3 strokes after 2 holes',
  },
  { strokes: [[4], [4]], expected: 'with 4 strokes after 1 hole' },
  { strokes: [[4, 4], [6]], expected: 'with 8 strokes after 2 holes' },
  { strokes: [NINE_PARS], expected: 'with 36 strokes after 9 holes' },
  { strokes: [[], []], expected: 'No holes played' },
])('describes a win as "$expected"', ({ strokes, expected }) => {
  expect(describeWin(createRound(strokes))).toBe(expected);
});

it('describes progress by the holes that anyone has played', () => {
  expect(describeProgress(createRound([[], []]))).toBe('Hole 1');
  expect(describeProgress(createRound([[4], [4, 5]]))).toBe('Through 2');
});

it.each([
  [1, 3, 'Hole in one'],
  [2, 6, '4 under par'],
  [2, 5, 'Albatross'],
  [3, 4, 'Birdie'],
  [7, 4, 'Triple bogey'],
  [9, 4, '5 over par'],
])('names %i strokes on a par %i "%s"', (strokes, par, expected) => {
  expect(getScoreName(strokes, par)).toBe(expected);
});
