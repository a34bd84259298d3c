import { createGameState } from '../../../../dev/samples/createGameState';
import {
  enterChanges,
  getEntryFailure,
  getRanks,
  getTotals,
} from '../../../../test/scoring/enterChanges';
import { createRowUpsert } from '../../rowChanges';
import { scoreGame } from '../../scoreGame';
import { getUnoCardPoints } from './cards';
import { createUnoRoundChanges } from './roundWinner';

/** `wins` holds one `[seat, points]` pair per round. */
function playRounds(wins) {
  return wins.reduce(
    (state, [seat, points], index) =>
      enterChanges(state, createUnoRoundChanges(state, { seat, round: index + 1, points })),
    createGameState({ type: 'uno', playerCount: 3 }),
  );
}

describe('UNO scoring', () => {
  it.each([
    [
      [0, 7, 9],
      [0, 7, 9],
    ],
    [
      ['skip', 'reverse', 'drawTwo'],
      [20, 20, 20],
    ],
    [
      ['wild', 'wildDrawFour'],
      [50, 50],
    ],
  ])('values the cards %j at %j', (cards, expectedPoints) => {
    expect(cards.map(getUnoCardPoints)).toEqual(expectedPoints);
  });

  it('credits each round to its winner, including a round of 0', () => {
    expect(
      getTotals(
        playRounds([
          [0, 80],
          [2, 0],
          [0, 45],
          [1, 130],
        ]),
      ),
    ).toEqual([125, 130, 0]);
  });

  it.each([
    [499, false],
    [500, true],
  ])('at %i points ends the game: %s', (points, expected) => {
    expect(scoreGame(playRounds([[1, points]])).isEndConditionMet).toBe(expected);
  });

  it('counts rounds played after the target, and ranks by total', () => {
    expect(
      getRanks(
        playRounds([
          [0, 510],
          [1, 520],
        ]),
      ),
    ).toEqual([2, 1, 3]);
  });

  it('scores a changed winner as if the round had been entered that way', () => {
    const state = playRounds([
      [0, 300],
      [0, 250],
    ]);
    const edited = enterChanges(
      state,
      createUnoRoundChanges(state, { seat: 2, round: 1, points: 300 }),
    );
    expect(getTotals(edited)).toEqual([250, 0, 300]);
    expect(scoreGame(edited)).toEqual(
      scoreGame(
        playRounds([
          [2, 300],
          [0, 250],
        ]),
      ),
    );
  });

  it.each([
    ['a new round', 0, 2, 'negativePoints'],
    ['a saved round', 0, 1, undefined],
    ['a saved round with a new winner', 1, 1, undefined],
  ])('validates negative points in %s', (_description, seat, round, expectedCode) => {
    const state = playRounds([[0, 50]]);
    const changes = createUnoRoundChanges(state, { seat, round, points: -10 });
    expect(getEntryFailure(state, changes)?.code).toBe(expectedCode);
  });

  it.each([
    ['a second winner', { seat: 1, round: 1, points: 5, meta: { unoWinner: true } }],
    ['an entry without a winner', { seat: 1, round: 2, points: 5, meta: {} }],
  ])('refuses %s', (_description, entry) => {
    const state = playRounds([[0, 50]]);
    expect(getEntryFailure(state, [createRowUpsert(state, 'roundEntries', entry)])).toEqual({
      code: 'invalidWinner',
      message: 'An UNO round has exactly one winner.',
    });
  });
});
