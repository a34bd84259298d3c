import { createGameState } from '../../../../dev/samples/createGameState';
import {
  enterChanges,
  getEntryFailure,
  getRanks,
  getTotals,
} from '../../../../test/scoring/enterChanges';
import { finalizePlayers } from '../../finalizePlayers';
import { buildScorecard } from '../../scorecard';
import { scoreGame } from '../../scoreGame';
import {
  createGolfScoreChanges,
  createParChanges,
  getGolfScore,
  summarizeGolfRound,
} from './round';

const FRONT_NINE = { holeCount: 9, firstHole: 1, courseName: '' };
const BACK_NINE = { holeCount: 9, firstHole: 10, courseName: '' };

/** `strokesBySeat[seat]` maps a hole to its strokes. Every par is the default, 4. */
function createGame(strokesBySeat, options = {}) {
  const golfScores = strokesBySeat.flatMap((strokesByHole, seat) =>
    Object.entries(strokesByHole).map(([hole, strokes]) => ({
      seat,
      hole: Number(hole),
      strokes,
      putts: null,
      fairway: 'none',
      girOverride: null,
    })),
  );
  return createGameState({
    type: 'golf',
    playerCount: strokesBySeat.length,
    golfScores,
    ...options,
  });
}

function enterScore(state, fields) {
  return enterChanges(state, createGolfScoreChanges(state, 0, 1, fields));
}

const NINE_BOGEYS = { 1: 5, 2: 5, 3: 5, 4: 5, 5: 5, 6: 5, 7: 5, 8: 5, 9: 5 };

describe('golf standings', () => {
  it('rank by score to par during play, and leave a golfer without holes unranked', () => {
    expect(scoreGame(createGame([{ 1: 5 }, { 1: 4, 2: 4 }, { 1: null }])).standings).toEqual([
      { seat: 0, total: 5, rank: 2 },
      { seat: 1, total: 8, rank: 1 },
      { seat: 2, total: 0, rank: null },
    ]);
  });

  it('rank by holes played first once finished, so that leaving early cannot win', () => {
    const state = createGame([{ 1: 3 }, NINE_BOGEYS, {}], { options: FRONT_NINE });
    expect(getRanks(state)).toEqual([1, 2, null]);
    expect(finalizePlayers(state)).toMatchObject([
      { finalScore: 3, rank: 2, isComplete: false },
      { finalScore: 45, rank: 1, isComplete: true },
      { finalScore: 0, rank: null, isComplete: false },
    ]);
  });

  it.each([
    [NINE_BOGEYS, true],
    [{ ...NINE_BOGEYS, 4: null }, false],
  ])('end when every golfer has played every hole (case %#)', (strokes, expected) => {
    const state = createGame([NINE_BOGEYS, strokes], { options: FRONT_NINE });
    expect(scoreGame(state).isEndConditionMet).toBe(expected);
  });

  it('ignore holes that an option change left outside the round', () => {
    expect(getTotals(createGame([{ 1: 5, 10: 3 }], { options: BACK_NINE }))).toEqual([3]);
  });
});

describe('golf round summary', () => {
  it('splits out and in, and uses stored pars', () => {
    const state = createGame([{ 9: 5, 10: 3, 18: 6 }], { golfHoles: [{ hole: 18, par: 5 }] });
    expect(summarizeGolfRound(state, 0)).toMatchObject({ out: 5, in: 9, total: 14, toPar: 1 });
  });

  it('has no figure for an unplayed nine', () => {
    expect(summarizeGolfRound(createGame([{ 12: 4 }]), 0).out).toBeNull();
  });

  it('lists out, in and the total in an 18-hole scorecard', () => {
    const rows = buildScorecard(createGame([{ 1: 3 }]));
    expect([rows[0], rows[9], rows[19], rows[20]]).toEqual([
      { label: 'Hole 1 (par 4)', kind: 'entry', cells: [{ value: 3 }] },
      { label: 'Out', kind: 'subtotal', cells: [{ value: 3, note: '−1' }] },
      { label: 'In', kind: 'subtotal', cells: [{ value: null }] },
      { label: 'Total', kind: 'total', cells: [{ value: 3, note: '−1' }] },
    ]);
  });

  it('lists only its own holes in a back-nine scorecard', () => {
    const rows = buildScorecard(createGame([{}], { options: BACK_NINE }));
    expect([rows.length, rows[0].label]).toEqual([10, 'Hole 10 (par 4)']);
  });
});

describe('golf entry', () => {
  it('stores a fairway result before the strokes without playing the hole', () => {
    const state = enterScore(createGame([{}]), { fairway: 'left' });
    expect(getGolfScore(state, 0, 1).fairway).toBe('left');
    expect(summarizeGolfRound(state, 0)).toMatchObject({ holesPlayed: 0, fairways: null });
  });

  it('deletes the row when its strokes are cleared', () => {
    const state = enterScore(createGame([{}]), { strokes: 4, putts: 2, girOverride: false });
    expect(enterScore(state, { strokes: null }).golfScores).toEqual([]);
  });

  it.each([
    [{ putts: 4 }, undefined],
    [{ putts: 0 }, undefined],
    [{ putts: 5 }, 'puttsExceedStrokes'],
    [{ strokes: 1 }, 'puttsExceedStrokes'],
    [{ putts: -1 }, 'invalidPutts'],
    [{ strokes: 0 }, 'invalidStrokes'],
    [{ strokes: 16 }, 'invalidStrokes'],
    [{ strokes: null, putts: 1 }, 'puttsWithoutStrokes'],
  ])('with 4 strokes and 2 putts, for %j reports %s', (fields, expectedCode) => {
    const state = enterScore(createGame([{}]), { strokes: 4, putts: 2 });
    expect(getEntryFailure(state, createGolfScoreChanges(state, 0, 1, fields))?.code).toBe(
      expectedCode,
    );
  });

  it.each([
    [1, 2, 'invalidPar'],
    [1, 7, 'invalidPar'],
    [10, 4, 'unknownHole'],
  ])('on the front nine, refuses hole %i with par %i', (hole, par, expectedCode) => {
    const state = createGame([{}], { options: FRONT_NINE });
    expect(getEntryFailure(state, createParChanges(state, hole, par))?.code).toBe(expectedCode);
  });

  it('refuses a new fairway result on a par 3', () => {
    const state = createGame([{}], { golfHoles: [{ hole: 1, par: 3 }] });
    expect(
      getEntryFailure(state, createGolfScoreChanges(state, 0, 1, { fairway: 'hit' }))?.code,
    ).toBe('fairwayOnParThree');
  });

  it('accepts strokes on a hole that became a par 3 after its fairway result', () => {
    const state = enterScore(createGame([{}]), { fairway: 'hit' });
    const parThreeState = enterChanges(state, createParChanges(state, 1, 3));
    expect(getTotals(enterScore(parThreeState, { strokes: 3 }))).toEqual([3]);
  });
});
