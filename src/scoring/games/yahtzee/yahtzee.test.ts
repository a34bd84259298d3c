import { createGameState } from '../../../../dev/samples/createGameState';
import { enterChanges, getEntryFailure, getTotals } from '../../../../test/scoring/enterChanges';
import { finalizePlayers } from '../../finalizePlayers';
import { buildScorecard } from '../../scorecard';
import { scoreGame } from '../../scoreGame';
import {
  createYahtzeeBonusChanges,
  createYahtzeeBoxChanges,
  getYahtzeeSheet,
  getYahtzeeTurn,
} from './sheet';

const UPPER_63 = { ones: 1, twos: 8, threes: 9, fours: 12, fives: 15, sixes: 18 };
const MAXIMUM_SHEET = {
  ...{ ones: 5, twos: 10, threes: 15, fours: 20, fives: 25, sixes: 30 },
  ...{ threeOfAKind: 30, fourOfAKind: 30, fullHouse: 25, smallStraight: 30, largeStraight: 40 },
  ...{ yahtzee: 50, chance: 30 },
};

function createGame(sheets, bonusCount = 0) {
  return createGameState({
    type: 'yahtzee',
    yahtzeeBoxes: sheets.flatMap((sheet, seat) =>
      Object.entries(sheet).map(([box, value]) => ({ seat, box, value })),
    ),
    yahtzeeBonuses: bonusCount === 0 ? [] : [{ seat: 0, count: bonusCount }],
  });
}

describe('Yahtzee sheet', () => {
  it.each([
    [UPPER_63, { upperSum: 63, upperBonus: 35, pointsToUpperBonus: 0, total: 98 }],
    [
      { ...UPPER_63, ones: 0 },
      { upperSum: 62, upperBonus: 0, pointsToUpperBonus: 1, total: 62 },
    ],
    [{ sixes: 0, fours: 8 }, { isUpperBonusReachable: true }],
    [{ sixes: 0, fours: 4 }, { isUpperBonusReachable: false }],
    [
      { chance: 21, fullHouse: 25, yahtzee: 0 },
      { lowerSum: 46, filledBoxCount: 3, total: 46 },
    ],
  ])('derives from %j the figures %j', (sheet, expected) => {
    expect(getYahtzeeSheet(createGame([sheet]), 0)).toMatchObject(expected);
  });

  it.each([
    [{ yahtzee: 50 }, 250],
    [{ yahtzee: 0 }, 0],
    [{}, 0],
  ])('with two bonuses and %j totals %i', (sheet, expectedTotal) => {
    expect(getTotals(createGame([sheet], 2))[0]).toBe(expectedTotal);
  });

  it('has a maximum total of 1,575', () => {
    expect(getTotals(createGame([MAXIMUM_SHEET], 12))[0]).toBe(1575);
  });

  it('scores a 50 changed to 0 as if it had been entered that way', () => {
    const state = createGame([{ yahtzee: 50, chance: 20 }], 1);
    const edited = enterChanges(state, createYahtzeeBoxChanges(state, 0, 'yahtzee', 0));
    expect(getTotals(edited)).toEqual([20, 0]);
    expect(scoreGame(edited)).toEqual(scoreGame(createGame([{ yahtzee: 0, chance: 20 }])));
  });

  it('deletes the row of a cleared box', () => {
    const state = createGame([{ ones: 0 }]);
    expect(
      enterChanges(state, createYahtzeeBoxChanges(state, 0, 'ones', null)).yahtzeeBoxes,
    ).toEqual([]);
  });

  it('creates no change for the value that a box already holds', () => {
    expect(createYahtzeeBoxChanges(createGame([{ twos: 6 }]), 0, 'twos', 6)).toEqual([]);
  });

  it('lists subtotals and bonuses in the scorecard', () => {
    const rows = buildScorecard(createGame([{ ...UPPER_63, yahtzee: 50 }], 1));
    expect(
      rows
        .filter(({ kind }) => kind !== 'entry')
        .map(({ label, cells }) => [label, cells[0].value]),
    ).toEqual([
      ['Upper section', 63],
      ['Upper bonus', 35],
      ['Lower section', 50],
      ['Yahtzee bonus', 100],
      ['Total', 248],
    ]);
  });
});

describe('Yahtzee turns', () => {
  it.each([
    [[], { seat: 0, turnNumber: 1 }],
    [[{ ones: 2 }], { seat: 1, turnNumber: 1 }],
    [[{ ones: 2 }, { twos: 4 }], { seat: 0, turnNumber: 2 }],
    [[MAXIMUM_SHEET, MAXIMUM_SHEET], null],
  ])('follow the fewest filled boxes (case %#)', (sheets, expectedTurn) => {
    expect(getYahtzeeTurn(createGame(sheets))).toEqual(expectedTurn);
  });

  it('end when every sheet is complete', () => {
    expect(scoreGame(createGame([MAXIMUM_SHEET, UPPER_63])).isEndConditionMet).toBe(false);
    expect(scoreGame(createGame([MAXIMUM_SHEET, MAXIMUM_SHEET])).isEndConditionMet).toBe(true);
  });

  it('give a best score only to a complete sheet', () => {
    const players = finalizePlayers(createGame([MAXIMUM_SHEET, UPPER_63]));
    expect(players.map(({ isComplete }) => isComplete)).toEqual([true, false]);
  });
});

describe('Yahtzee validation', () => {
  it.each([
    ['threes', 10, 'The Threes box scores 3 for each 3 rolled, up to 15.'],
    ['fourOfAKind', 4, 'The 4 of a kind box scores the sum of the dice (5 to 30), or 0.'],
    ['fullHouse', 20, 'The Full house box scores 25 or 0.'],
    ['chance', 0, 'The Chance box scores the sum of the dice (5 to 30).'],
  ])('refuses %s = %i and names the rule', (box, value, message) => {
    const state = createGame([]);
    expect(getEntryFailure(state, createYahtzeeBoxChanges(state, 0, box, value))).toEqual({
      code: 'invalidBoxValue',
      message,
    });
  });

  it.each([
    [{ yahtzee: 50 }, 3, undefined],
    [{ yahtzee: 50 }, 13, 'invalidBonusCount'],
    [{ yahtzee: 50 }, -1, 'invalidBonusCount'],
    [{ yahtzee: 0 }, 3, 'bonusNotEnabled'],
    [{}, 3, 'bonusNotEnabled'],
    [{ yahtzee: 0 }, 1, undefined],
    [{ yahtzee: 0 }, 0, undefined],
  ])('with %j, for a bonus count changed from 2 to %i reports %s', (sheet, count, expectedCode) => {
    const state = createGame([sheet], 2);
    expect(getEntryFailure(state, createYahtzeeBonusChanges(state, 0, count))?.code).toBe(
      expectedCode,
    );
  });
});
