import { formatToPar, getScoreClass, isGreenInRegulation, isScramble } from './holeResult';

describe('isGreenInRegulation', () => {
  it.each([
    [4, 4, 2, null, true],
    [4, 4, 1, null, false],
    [3, 1, 0, null, true],
    [5, 7, 4, null, true],
    [6, 6, 1, null, false],
    [4, 4, null, null, null],
    [4, null, null, null, null],
    [4, 4, null, true, true],
    [4, 4, 2, false, false],
  ])(
    'on par %i with %s strokes, %s putts and override %s is %s',
    (par, strokes, putts, girOverride, expected) => {
      expect(isGreenInRegulation({ par, strokes, putts, girOverride })).toBe(expected);
    },
  );
});

describe('isScramble', () => {
  it.each([
    [4, 1, true],
    [3, 0, true],
    [5, 2, false],
    [4, 2, null],
    [4, null, null],
  ])('on par 4 with %i strokes and %s putts is %s', (strokes, putts, expected) => {
    expect(isScramble({ par: 4, strokes, putts, fairway: 'none', girOverride: null })).toBe(
      expected,
    );
  });
});

describe('score to par', () => {
  it.each([
    [-3, 'eagleOrBetter', '−3'],
    [-2, 'eagleOrBetter', '−2'],
    [-1, 'birdie', '−1'],
    [0, 'par', 'E'],
    [1, 'bogey', '+1'],
    [2, 'doubleBogeyOrWorse', '+2'],
  ])('of %i is %s and is written %s', (toPar, expectedClass, expectedText) => {
    expect([getScoreClass(toPar), formatToPar(toPar)]).toEqual([expectedClass, expectedText]);
  });
});
