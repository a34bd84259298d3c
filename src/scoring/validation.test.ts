import { createGameState } from '../../dev/samples/createGameState';
import { checkRowChanges, MAX_CHANGE_COUNT, validateGameState } from './validation';

const ENTRY = { seat: 0, round: 1, points: 10, meta: {} };
const STATE = createGameState({ type: 'custom', roundEntries: [ENTRY] });

function createChange(before, after) {
  return { table: 'roundEntries', before, after };
}

describe('checkRowChanges', () => {
  it('returns the next state and leaves its input unchanged', () => {
    const result = checkRowChanges(STATE, [createChange(ENTRY, { ...ENTRY, points: 25 })]);
    expect(result.value.roundEntries).toEqual([{ ...ENTRY, points: 25 }]);
    expect(STATE.roundEntries).toEqual([ENTRY]);
  });

  it('treats an absent flag as false when it compares rows', () => {
    const before = { ...ENTRY, meta: { startingScore: false } };
    expect(checkRowChanges(STATE, [createChange(before, null)]).ok).toBe(true);
  });

  it.each(['finished', 'abandoned'])('refuses a change to a game that is %s', (status) => {
    const state = { ...STATE, game: { ...STATE.game, status } };
    expect(checkRowChanges(state, [createChange(ENTRY, null)]).failure.code).toBe('gameNotActive');
  });

  it.each([
    ['no changes', [], 'emptyMutation'],
    [
      'too many changes',
      Array(MAX_CHANGE_COUNT + 1).fill(createChange(ENTRY, ENTRY)),
      'tooManyChanges',
    ],
    ['a change that is not an object', [null], 'invalidChange'],
    ['a change without rows', [createChange(null, null)], 'invalidChange'],
    ['fractional points', [createChange(ENTRY, { ...ENTRY, points: 1.5 })], 'invalidChange'],
    ['a change of key', [createChange(ENTRY, { ...ENTRY, round: 2 })], 'invalidChange'],
    [
      'a table of another type',
      [{ table: 'golfHoles', before: null, after: { hole: 1, par: 4 } }],
      'wrongTable',
    ],
    ['a seat past the last', [createChange(null, { ...ENTRY, seat: 2 })], 'unknownSeat'],
    ['a negative seat', [createChange(null, { ...ENTRY, seat: -1 })], 'unknownSeat'],
    ['an insert over a stored row', [createChange(null, ENTRY)], 'conflict'],
    ['a stale before', [createChange({ ...ENTRY, points: 9 }, null)], 'conflict'],
    ['the same deletion twice', [createChange(ENTRY, null), createChange(ENTRY, null)], 'conflict'],
  ])('refuses %s', (_description, changes, expectedCode) => {
    expect(checkRowChanges(STATE, changes).failure.code).toBe(expectedCode);
  });
});

describe('validateGameState', () => {
  it('returns a valid state', () => {
    expect(validateGameState(JSON.parse(JSON.stringify(STATE)))).toEqual({
      ok: true,
      value: STATE,
    });
  });

  it.each([null, undefined, 7, 'game', [], {}])('refuses %j', (value) => {
    expect(validateGameState(value).failure.code).toBe('invalidGame');
  });

  it.each([
    ['an unknown key', { notes: [] }, 'invalidGame'],
    ['a missing table', { golfScores: undefined }, 'invalidGame'],
    ['an unknown type', { game: { ...STATE.game, type: 'chess' } }, 'invalidGame'],
    ['a null player', { players: [null] }, 'invalidGame'],
    ['a null row', { roundEntries: [null] }, 'invalidGame'],
    ['points as a string', { roundEntries: [{ ...ENTRY, points: '10' }] }, 'invalidGame'],
    ['a row without meta', { roundEntries: [{ ...ENTRY, meta: undefined }] }, 'invalidGame'],
    ['an unknown flag', { roundEntries: [{ ...ENTRY, meta: { doubled: true } }] }, 'invalidGame'],
    ['an unknown box', { yahtzeeBoxes: [{ seat: 0, box: 'sevens', value: 7 }] }, 'invalidGame'],
    ['fractional points', { roundEntries: [{ ...ENTRY, points: 0.5 }] }, 'invalidPoints'],
    ['a fractional seat', { roundEntries: [{ ...ENTRY, seat: 0.5 }] }, 'unknownSeat'],
    ['a duplicate key', { roundEntries: [ENTRY, ENTRY] }, 'duplicateRow'],
    ['rows of another type', { golfHoles: [{ hole: 1, par: 4 }] }, 'wrongTable'],
    ['a gap in the seats', { players: STATE.players.slice(1) }, 'invalidSeats'],
    ['an invalid setup', { game: { ...STATE.game, target: -5 } }, 'invalidTarget'],
    [
      'a finished game without results',
      { game: { ...STATE.game, status: 'finished', endedAt: 1 } },
      'missingResults',
    ],
  ])('refuses %s', (_description, fields, expectedCode) => {
    expect(validateGameState({ ...STATE, ...fields }).failure.code).toBe(expectedCode);
  });

  it('refuses a golf hole past 18', () => {
    const state = createGameState({ type: 'golf', golfHoles: [{ hole: 19, par: 4 }] });
    expect(validateGameState(state).failure.code).toBe('unknownHole');
  });
});
