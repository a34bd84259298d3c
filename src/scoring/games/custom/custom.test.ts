import { createGameState, createRoundEntries } from '../../../../dev/samples/createGameState';
import { getEntryFailure, getRanks, getTotals } from '../../../../test/scoring/enterChanges';
import { finalizePlayers } from '../../finalizePlayers';
import { createRowUpsert } from '../../rowChanges';
import { buildScorecard } from '../../scorecard';
import { scoreGame } from '../../scoreGame';

function createGame(points, options = {}) {
  const roundEntries = createRoundEntries(points);
  return createGameState({ type: 'custom', playerCount: 3, roundEntries, ...options });
}

describe('custom scoring', () => {
  it('sums the rounds, including negative points and empty cells', () => {
    expect(
      getTotals(
        createGame([
          [12, -4, null],
          [8, -6, 3],
        ]),
      ),
    ).toEqual([20, -10, 3]);
  });

  it.each([
    ['high', [30, 10, 20], [1, 3, 2]],
    ['low', [30, 10, 20], [3, 1, 2]],
    ['high', [30, 30, 20], [1, 1, 3]],
    ['low', [30, 30, 20], [2, 2, 1]],
  ])('in %s mode ranks %j as %j', (winMode, points, expectedRanks) => {
    expect(getRanks(createGame([points], { winMode }))).toEqual(expectedRanks);
  });

  it.each([
    ['high', 100, 99, false],
    ['high', 100, 100, true],
    ['low', 100, 99, false],
    ['low', 100, 101, true],
    ['high', null, 999_999, false],
  ])(
    'in %s mode with target %s, a total of %i ends the game: %s',
    (winMode, target, total, expected) => {
      const state = createGame([[0, total, 0]], { winMode, target });
      expect(scoreGame(state).isEndConditionMet).toBe(expected);
    },
  );

  it.each([
    ['no target', null, true],
    ['a reached target', 40, true],
    ['an unreached target', 41, false],
  ])('with %s (%s), sets isComplete to %s', (_description, target, expected) => {
    expect(finalizePlayers(createGame([[40, 1, 2]], { target }))[1].isComplete).toBe(expected);
  });

  it('gives no best score to a late player or to a player without entries', () => {
    const lateEntry = { seat: 1, round: 1, points: 5, meta: { startingScore: true } };
    const roundEntries = [...createRoundEntries([[40]]), lateEntry];
    const players = finalizePlayers(createGame([], { roundEntries }));
    expect(players.map(({ isComplete }) => isComplete)).toEqual([true, false, false]);
  });

  it('keeps empty cells and empty rounds in the scorecard', () => {
    expect(buildScorecard(createGame([[5, 0], [], [null, 7]], { playerCount: 2 }))).toEqual([
      { label: 'Round 1', kind: 'entry', cells: [{ value: 5 }, { value: 0 }] },
      { label: 'Round 2', kind: 'entry', cells: [{ value: null }, { value: null }] },
      { label: 'Round 3', kind: 'entry', cells: [{ value: null }, { value: 7 }] },
      { label: 'Total', kind: 'total', cells: [{ value: 5 }, { value: 7 }] },
    ]);
  });

  it.each([
    [{ points: 999_999 }, undefined],
    [{ points: -999_999 }, undefined],
    [{ round: 999 }, undefined],
    [{ points: 1_000_000 }, 'invalidPoints'],
    [{ points: -1_000_000 }, 'invalidPoints'],
    [{ round: 0 }, 'invalidRound'],
    [{ round: 1000 }, 'invalidRound'],
    [{ meta: { farkled: true } }, 'invalidMeta'],
  ])('for an entry with %j reports %s', (fields, expectedCode) => {
    const state = createGame([]);
    const entry = { seat: 0, round: 1, points: 1, meta: {}, ...fields };
    const changes = [createRowUpsert(state, 'roundEntries', entry)];
    expect(getEntryFailure(state, changes)?.code).toBe(expectedCode);
  });
});
