import { createGameState } from '../../../../dev/samples/createGameState';
import { enterChanges, getEntryFailure, getTotals } from '../../../../test/scoring/enterChanges';
import { createRowUpsert } from '../../rowChanges';
import { buildScorecard } from '../../scorecard';
import { scoreGame } from '../../scoreGame';
import {
  createQwixxPenaltyChanges,
  createQwixxToggleChanges,
  getLockedColors,
  getQwixxRow,
} from './sheet';

const EMPTY_GAME = createGameState({ type: 'qwixx' });
const LOCKED_ASCENDING = [2, 4, 6, 8, 10, 12];
const LOCKED_DESCENDING = [11, 9, 7, 5, 3, 2];

function toggleNumbers(initialState, seat, row, numbers) {
  return numbers.reduce(
    (state, number) => enterChanges(state, createQwixxToggleChanges(state, { seat, row, number })),
    initialState,
  );
}

function setPenalties(state, seat, count) {
  return enterChanges(state, createQwixxPenaltyChanges(state, seat, count));
}

describe('Qwixx scoring', () => {
  it.each([
    ['red', [], 0],
    ['red', [7], 1],
    ['yellow', [3, 5, 8, 9], 10],
    ['red', LOCKED_ASCENDING, 28],
    ['blue', LOCKED_DESCENDING, 28],
    ['green', [12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2], 78],
  ])('scores %s %j as %i', (row, numbers, expectedTotal) => {
    expect(getTotals(toggleNumbers(EMPTY_GAME, 0, row, numbers))).toEqual([expectedTotal, 0]);
  });

  it.each([
    [3, -15, false],
    [4, -20, true],
  ])('scores %i penalties as %i and ends the game: %s', (count, expectedTotal, expectedEnd) => {
    const state = setPenalties(EMPTY_GAME, 1, count);
    expect(getTotals(state)).toEqual([0, expectedTotal]);
    expect(scoreGame(state).isEndConditionMet).toBe(expectedEnd);
  });

  it('does not pool penalties across players', () => {
    expect(scoreGame(setPenalties(setPenalties(EMPTY_GAME, 0, 2), 1, 2)).isEndConditionMet).toBe(
      false,
    );
  });

  it.each([
    ['red', ['red'], false],
    ['yellow', ['red', 'yellow'], true],
  ])(
    'after red, a lock of %s by another player closes %j and ends the game: %s',
    (row, colors, expectedEnd) => {
      const state = toggleNumbers(
        toggleNumbers(EMPTY_GAME, 0, 'red', LOCKED_ASCENDING),
        1,
        row,
        LOCKED_ASCENDING,
      );
      expect(getLockedColors(state)).toEqual(colors);
      expect(scoreGame(state).isEndConditionMet).toBe(expectedEnd);
    },
  );

  it('clears the lock together with the last number', () => {
    const state = toggleNumbers(EMPTY_GAME, 0, 'red', [...LOCKED_ASCENDING, 12]);
    expect(getQwixxRow(state, 0, 'red')).toMatchObject({
      isLocked: false,
      markCount: 5,
      points: 15,
    });
  });

  it('lists rows, locks and penalties in the scorecard', () => {
    const state = setPenalties(toggleNumbers(EMPTY_GAME, 0, 'blue', LOCKED_DESCENDING), 0, 1);
    expect(buildScorecard(state).slice(3)).toEqual([
      { label: 'Blue', kind: 'entry', cells: [{ value: 28, note: 'locked' }, { value: 0 }] },
      { label: 'Penalties', kind: 'entry', cells: [{ value: -5 }, { value: 0 }] },
      { label: 'Total', kind: 'total', cells: [{ value: 23 }, { value: 0 }] },
    ]);
  });
});

describe('Qwixx number status', () => {
  function getStatus(state, seat, row, number) {
    return getQwixxRow(state, seat, row).cells.find((cell) => cell.number === number).status;
  }

  it.each([
    ['red', [6], 6, 'marked'],
    ['red', [6], 5, 'skipped'],
    ['red', [6], 7, 'open'],
    ['green', [6], 7, 'skipped'],
    ['green', [6], 5, 'open'],
    ['red', [3, 5, 7, 9], 12, 'needsFiveMarks'],
    ['red', [3, 5, 7, 9, 10], 12, 'open'],
  ])('in %s with %j, number %i is %s', (row, numbers, number, expectedStatus) => {
    expect(getStatus(toggleNumbers(EMPTY_GAME, 0, row, numbers), 0, row, number)).toBe(
      expectedStatus,
    );
  });

  it('is closed in a color that another player locked', () => {
    expect(getStatus(toggleNumbers(EMPTY_GAME, 0, 'red', LOCKED_ASCENDING), 1, 'red', 7)).toBe(
      'closed',
    );
  });
});

describe('Qwixx validation', () => {
  it.each([
    ['a lock after four marks', [2, 3, 4, 5], 12, 'lockNeedsFiveMarks'],
    ['removing a mark that a lock needs', LOCKED_ASCENDING, 4, 'lockNeedsFiveMarks'],
    ['removing a spare mark of a locked row', [3, ...LOCKED_ASCENDING], 4, undefined],
    ['a skipped number, as a correction', [9], 4, undefined],
    ['a number outside the row', [], 13, 'invalidMark'],
  ])('validates %s', (_description, numbers, number, expectedCode) => {
    const state = toggleNumbers(EMPTY_GAME, 0, 'red', numbers);
    const changes = createQwixxToggleChanges(state, { seat: 0, row: 'red', number });
    expect(getEntryFailure(state, changes)?.code).toBe(expectedCode);
  });

  it('validates each change of a mutation against the previous ones', () => {
    const state = toggleNumbers(EMPTY_GAME, 0, 'red', [3, ...LOCKED_ASCENDING]);
    const changes = [3, 4].flatMap((number) =>
      createQwixxToggleChanges(state, { seat: 0, row: 'red', number }),
    );
    expect(getEntryFailure(state, changes)?.code).toBe('lockNeedsFiveMarks');
  });

  it.each([
    [7, true],
    [12, false],
  ])('refuses red %i with locked = %s', (number, locked) => {
    const change = createRowUpsert(EMPTY_GAME, 'qwixxMarks', {
      seat: 0,
      row: 'red',
      number,
      locked,
    });
    expect(getEntryFailure(EMPTY_GAME, [change])?.code).toBe('invalidLock');
  });

  it.each([-1, 5])('refuses %i penalties', (count) => {
    expect(getEntryFailure(EMPTY_GAME, createQwixxPenaltyChanges(EMPTY_GAME, 0, count))?.code).toBe(
      'invalidPenaltyCount',
    );
  });
});
