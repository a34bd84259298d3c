import { createGameState, createRoundEntries } from '../../../../dev/samples/createGameState';
import { enterChanges, getEntryFailure, getTotals } from '../../../../test/scoring/enterChanges';
import { createRowDeletion, createRowUpsert } from '../../rowChanges';
import { buildScorecard } from '../../scorecard';
import { scoreGame } from '../../scoreGame';
import { createFarkleTurnChanges, getFarkleProgress } from './turns';

function playTurns(outcomes, options = {}) {
  return outcomes.reduce(
    (state, outcome) => {
      const { nextSeat: seat, nextRound: round } = getFarkleProgress(state);
      return enterChanges(state, createFarkleTurnChanges(state, { seat, round }, outcome));
    },
    createGameState({ type: 'farkle', target: 5000, ...options }),
  );
}

function editTurn(state, seat, round, outcome) {
  return enterChanges(state, createFarkleTurnChanges(state, { seat, round }, outcome));
}

function getStatuses(state) {
  return getFarkleProgress(state).turns.map(({ status }) => status);
}

describe('Farkle entry threshold', () => {
  it.each([
    [500, 450, 0],
    [500, 500, 500],
    [1000, 950, 0],
    [1000, 1000, 1000],
  ])('of %i counts a first bank of %i as %i', (entryThreshold, points, expectedTotal) => {
    expect(getTotals(playTurns([points], { options: { entryThreshold } }))[0]).toBe(expectedTotal);
  });

  it('is needed once per player, in a single turn', () => {
    const state = playTurns([600, 400, 'farkle', 400, 100]);
    expect(getTotals(state)).toEqual([700, 0]);
    expect(getStatuses(state)).toEqual([
      'counted',
      'belowThreshold',
      'farkled',
      'belowThreshold',
      'counted',
    ]);
    expect(getFarkleProgress(state).hasMetEntryThreshold).toEqual([true, false]);
  });

  it('scores a lowered entry turn as if it had been entered that way', () => {
    const edited = editTurn(playTurns([550, 700, 200, 100, 650]), 0, 1, 350);
    expect(getTotals(edited)).toEqual([650, 800]);
    expect(scoreGame(edited)).toEqual(scoreGame(playTurns([350, 700, 200, 100, 650])));
  });
});

describe('Farkle final round', () => {
  it.each([
    [[500, 4950], false],
    [[500, 5000], false],
    [[500, 5000, 500], false],
    [[500, 5000, 500, 'farkle'], true],
    [[500, 5000, 6000, 500], true],
    [[5000, 500, 500], true],
  ])('with three players and the turns %j is complete: %s', (outcomes, expected) => {
    expect(scoreGame(playTurns(outcomes, { playerCount: 3 })).isEndConditionMet).toBe(expected);
  });

  it('keeps its trigger and raises the score to beat when a player overtakes', () => {
    expect(getFarkleProgress(playTurns([500, 5000, 5600], { playerCount: 3 }))).toMatchObject({
      finalRound: { triggerSeat: 1, scoreToBeat: 5600 },
      nextSeat: 0,
      nextRound: 2,
    });
  });

  it('counts 0 for turns that an edit leaves beyond it', () => {
    const edited = editTurn(playTurns([500, 600, 700, 800]), 0, 1, 5000);
    expect(getTotals(edited)).toEqual([5000, 600]);
    expect(getStatuses(edited).slice(2)).toEqual(['afterFinalRound', 'afterFinalRound']);
  });

  it('resumes play when an edit removes its trigger', () => {
    const edited = editTurn(playTurns([5000, 600]), 0, 1, 4000);
    expect(getFarkleProgress(edited)).toMatchObject({
      finalRound: null,
      isFinalRoundComplete: false,
    });
  });
});

describe('Farkle validation', () => {
  it.each([
    ['a bank of 0', [], { seat: 0, round: 1 }, 0, 'invalidPoints'],
    ['a negative bank', [], { seat: 0, round: 1 }, -50, 'invalidPoints'],
    ['a bank that is not a multiple of 50', [], { seat: 0, round: 1 }, 525, 'invalidPoints'],
    ['a turn out of order', [], { seat: 1, round: 1 }, 500, 'outOfTurn'],
    ['a turn after the final round', [5000, 500], { seat: 0, round: 2 }, 500, 'finalRoundComplete'],
  ])('refuses %s', (_description, outcomes, turn, outcome, expectedCode) => {
    const state = playTurns(outcomes);
    expect(getEntryFailure(state, createFarkleTurnChanges(state, turn, outcome))?.code).toBe(
      expectedCode,
    );
  });

  it('refuses a Farkle that has points', () => {
    const state = playTurns([]);
    const entry = { seat: 0, round: 1, points: 50, meta: { farkled: true } };
    expect(getEntryFailure(state, [createRowUpsert(state, 'roundEntries', entry)])?.message).toBe(
      'A Farkle scores 0 points.',
    );
  });

  it.each([
    [0, 'notLastTurn'],
    [1, undefined],
  ])('for the deletion of turn index %i reports %s', (index, expectedCode) => {
    const state = playTurns([500, 600]);
    const changes = [createRowDeletion('roundEntries', state.roundEntries[index])];
    expect(getEntryFailure(state, changes)?.code).toBe(expectedCode);
  });

  it('accepts a turn that fills a gap', () => {
    const state = createGameState({
      type: 'farkle',
      roundEntries: createRoundEntries([[null, 500]]),
    });
    expect(getTotals(editTurn(state, 0, 1, 750))).toEqual([750, 500]);
  });
});

describe('Farkle scorecard', () => {
  it('shows 0 and the reason for a turn that does not count', () => {
    expect(buildScorecard(playTurns([300, 'farkle', 800])).map(({ cells }) => cells)).toEqual([
      [
        { value: 0, note: 'too low' },
        { value: 0, note: 'Farkle' },
      ],
      [{ value: 800 }, { value: null }],
      [{ value: 800 }, { value: 0 }],
    ]);
  });
});
