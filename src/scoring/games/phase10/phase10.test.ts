import { createGameState } from '../../../../dev/samples/createGameState';
import { enterChanges, getEntryFailure, getRanks } from '../../../../test/scoring/enterChanges';
import { finalizePlayers } from '../../finalizePlayers';
import { createRowUpsert } from '../../rowChanges';
import { buildScorecard } from '../../scorecard';
import { scoreGame } from '../../scoreGame';
import { PHASE10_CARD_POINTS } from './cards';
import { getCurrentPhase, getPhaseRequirement } from './phases';

/** Creates one entry per character of `outcomes`: "y" completes a phase, "n" does not. */
function createEntries(seat, outcomes, points = 0) {
  return [...outcomes].map((outcome, index) => ({
    seat,
    round: index + 1,
    points,
    meta: { phaseDone: outcome === 'y' },
  }));
}

function createGame(...entriesBySeat) {
  return createGameState({ type: 'phase10', roundEntries: entriesBySeat.flat() });
}

const TEN_PHASES = 'yyyyyyyyyy';

describe('Phase 10 scoring', () => {
  it('values cards at 5, 10, 15 and 25', () => {
    expect(PHASE10_CARD_POINTS).toEqual({ low: 5, high: 10, skip: 15, wild: 25 });
  });

  it('describes a phase as text and as card groups', () => {
    expect(getPhaseRequirement(3)).toEqual({
      phase: 3,
      text: 'Set of 4 + run of 4',
      groups: [
        { kind: 'set', size: 4 },
        { kind: 'run', size: 4 },
      ],
    });
  });

  it('throws for a phase that does not exist', () => {
    expect(() => getPhaseRequirement(11)).toThrow('phase must be 1 to 10, received 11');
  });

  it.each([
    ['', 1],
    ['nn', 1],
    ['yny', 3],
    [`${TEN_PHASES}y`, 10],
  ])('after the outcomes "%s" is on phase %i', (outcomes, expectedPhase) => {
    expect(getCurrentPhase(createGame(createEntries(0, outcomes)), 0)).toBe(expectedPhase);
  });

  it('returns the phase attempted in an earlier round', () => {
    expect(getCurrentPhase(createGame(createEntries(0, 'ynyy')), 0, 3)).toBe(2);
  });

  it('ranks more phases above a lower total', () => {
    expect(getRanks(createGame(createEntries(0, 'yn', 0), createEntries(1, 'yy', 50)))).toEqual([
      2, 1,
    ]);
  });

  it('breaks a tie at ten phases by the lowest total, ignoring an eleventh completion', () => {
    const state = createGame(
      createEntries(0, `${TEN_PHASES}y`, 10),
      createEntries(1, `n${TEN_PHASES}`, 5),
    );
    expect(getRanks(state)).toEqual([2, 1]);
  });

  it.each([
    ['waits for the rest of the round', TEN_PHASES, 'yyyyyyyyy', false],
    ['is met once the round is whole', TEN_PHASES, 'yyyyyyyyyn', true],
    ['stays met while a later round is open', `${TEN_PHASES}n`, 'yyyyyyyyyn', true],
    ['is not met at nine phases', 'yyyyyyyyyn', 'yyyyyyyyyn', false],
  ])('has an end condition that %s', (_description, first, second, expected) => {
    const state = createGame(createEntries(0, first), createEntries(1, second));
    expect(scoreGame(state).isEndConditionMet).toBe(expected);
  });

  it('scores a phase switched off as if it had been entered that way', () => {
    const opponentEntries = createEntries(1, 'yyyyyyyyyn');
    const state = createGame(createEntries(0, TEN_PHASES, 5), opponentEntries);
    const entry = { seat: 0, round: 1, points: 5, meta: {} };
    const edited = enterChanges(state, [createRowUpsert(state, 'roundEntries', entry)]);
    expect(getRanks(edited)).toEqual([2, 1]);
    expect(scoreGame(edited)).toEqual(
      scoreGame(createGame(createEntries(0, 'nyyyyyyyyy', 5), opponentEntries)),
    );
  });

  it('gives a best score only for all ten phases', () => {
    const state = createGame(createEntries(0, TEN_PHASES), createEntries(1, 'yyyyyyyyyn'));
    expect(finalizePlayers(state).map(({ isComplete }) => isComplete)).toEqual([true, false]);
  });

  it('notes each completed phase in the scorecard', () => {
    const rows = buildScorecard(createGame(createEntries(0, 'yny', 5)));
    expect(rows.map(({ cells }) => cells[0].note)).toEqual([
      'Phase 1',
      undefined,
      'Phase 2',
      '2 of 10',
    ]);
  });

  it('refuses negative points', () => {
    const state = createGame();
    const changes = [createRowUpsert(state, 'roundEntries', createEntries(0, 'y', -5)[0])];
    expect(getEntryFailure(state, changes)?.code).toBe('negativePoints');
  });
});
