import { createGameState, createRoundEntries } from '../../dev/samples/createGameState';
import {
  findRoundEntry,
  getDealerSeat,
  getOpenRound,
  getRunningTotals,
  isRoundInProgress,
} from './rounds';

function createGame(type, points, playerCount = 2) {
  return createGameState({ type, playerCount, roundEntries: createRoundEntries(points) });
}

describe('the open round', () => {
  it.each([
    ['custom', [], 1, false],
    ['custom', [[5, null]], 1, true],
    ['custom', [[5, 0]], 2, false],
    [
      'custom',
      [
        [5, null],
        [1, 2],
      ],
      3,
      false,
    ],
    ['phase10', [[null, 5]], 1, true],
    ['uno', [[5, null]], 2, false],
    ['farkle', [[500, null]], 1, false],
    ['farkle', [[500, 500]], 2, false],
  ])('of %s with %j is %i, in progress: %s', (type, points, expectedRound, expectedInProgress) => {
    const state = createGame(type, points);
    expect([getOpenRound(state), isRoundInProgress(state)]).toEqual([
      expectedRound,
      expectedInProgress,
    ]);
  });
});

describe('findRoundEntry', () => {
  it('distinguishes a zero from an empty cell', () => {
    const state = createGame('custom', [[0, null]]);
    expect([findRoundEntry(state, 0, 1)?.points, findRoundEntry(state, 1, 1)]).toEqual([0, null]);
  });
});

describe('getDealerSeat', () => {
  function getDealerSeats(state) {
    return [1, 2, 3, 4, 5, 6, 7].map((round) => getDealerSeat(state, round));
  }

  it('starts at seat 0 and passes one seat each round', () => {
    expect(getDealerSeats(createGame('custom', [], 3))).toEqual([0, 1, 2, 0, 1, 2, 0]);
  });

  it.each([
    [2, [0, 1, 0, 1, 2, 0, 1]],
    [3, [0, 1, 0, 1, 2, 0, 1]],
    [4, [0, 1, 0, 1, 0, 1, 2]],
  ])(
    'keeps the current and next dealer when a third player joins in round %i',
    (round, expectedSeats) => {
      const roundEntries = [{ seat: 2, round, points: 0, meta: { startingScore: true } }];
      expect(
        getDealerSeats(createGameState({ type: 'custom', playerCount: 3, roundEntries })),
      ).toEqual(expectedSeats);
    },
  );
});

describe('getRunningTotals', () => {
  it('carries a total across empty cells', () => {
    expect(
      getRunningTotals(
        createGame('custom', [
          [4, null],
          [null, -2],
          [6, 9],
        ]),
      ),
    ).toEqual([
      [0, 4, 4, 10],
      [0, 0, -2, 7],
    ]);
  });

  it('omits Farkle points that do not count', () => {
    expect(
      getRunningTotals(
        createGame('farkle', [
          [200, 500],
          [600, 50],
        ]),
      ),
    ).toEqual([
      [0, 0, 600],
      [0, 500, 550],
    ]);
  });
});
