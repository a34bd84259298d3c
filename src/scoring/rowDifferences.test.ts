import { createGameState, createRoundEntries } from '../../dev/samples/createGameState';
import { diffScoreRows, rebaseRowChanges } from './rowDifferences';

const createState = (points) =>
  createGameState({ type: 'custom', roundEntries: createRoundEntries(points) });
const createInsert = (after) => ({ table: 'roundEntries', before: null, after });

describe('diffScoreRows', () => {
  it('returns the updates, inserts and deletes', () => {
    const source = createState([
      [1, 2],
      [3, null],
    ]);
    const target = createState([
      [1, 9],
      [null, 4],
    ]);
    expect(diffScoreRows(source, target)).toMatchObject([
      { before: { points: 2 }, after: { points: 9 } },
      { before: null, after: { points: 4 } },
      { before: { points: 3 }, after: null },
    ]);
  });

  it('ignores the order of rows', () => {
    const state = createState([[1, 2]]);
    const reversedState = { ...state, roundEntries: [...state.roundEntries].reverse() };
    expect(diffScoreRows(state, reversedState)).toEqual([]);
  });
});

describe('rebaseRowChanges', () => {
  const row = { seat: 0, round: 1, points: 5, meta: {} };

  it('takes before from the state', () => {
    expect(rebaseRowChanges(createState([[7]]), [createInsert(row)])).toMatchObject([
      { before: { points: 7 }, after: { points: 5 } },
    ]);
  });

  it('omits a value that the state already holds', () => {
    expect(rebaseRowChanges(createState([[5]]), [createInsert(row)])).toEqual([]);
  });

  it('deletes the other winner of an UNO round', () => {
    const winner = { ...row, meta: { unoWinner: true } };
    const state = createGameState({ type: 'uno', roundEntries: [{ ...winner, seat: 1 }] });
    expect(rebaseRowChanges(state, [createInsert(winner)])).toMatchObject([
      { before: null, after: { seat: 0 } },
      { before: { seat: 1 }, after: null },
    ]);
  });
});
