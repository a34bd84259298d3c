import { findFailure } from '../../failures';
import { isIntegerInRange } from '../../numbers';
import type { Failure } from '../../result';
import { rankTotals } from '../../standings';
import type {
  GameResult,
  GameState,
  RowChange,
  SeatCount,
  YahtzeeBox,
  YahtzeeBoxName,
} from '../../types';
import type { GameDefinition, ScorecardRow } from '../gameDefinition';
import { LOWER_BOX_NAMES, MAX_YAHTZEE_BONUS_COUNT, UPPER_BOX_NAMES, YAHTZEE_BOXES } from './boxes';
import { getYahtzeeSheet, type YahtzeeSheet } from './sheet';

function getSheets(state: GameState): YahtzeeSheet[] {
  return state.players.map(({ seat }) => getYahtzeeSheet(state, seat));
}

function scoreGame(state: GameState): GameResult {
  const sheets = getSheets(state);
  const totals = sheets.map(({ total }) => total);
  return {
    standings: rankTotals(totals, 'high'),
    isEndConditionMet: sheets.every(({ isComplete }) => isComplete),
  };
}

function buildScorecard(state: GameState): ScorecardRow[] {
  const sheets = getSheets(state);
  const createRow = (
    label: string,
    kind: ScorecardRow['kind'],
    getValue: (sheet: YahtzeeSheet) => number | null,
  ): ScorecardRow => ({ label, kind, cells: sheets.map((sheet) => ({ value: getValue(sheet) })) });
  const createBoxRow = (box: YahtzeeBoxName): ScorecardRow =>
    createRow(YAHTZEE_BOXES[box].label, 'entry', ({ values }) => values[box] ?? null);
  return [
    ...UPPER_BOX_NAMES.map(createBoxRow),
    createRow('Upper section', 'subtotal', ({ upperSum }) => upperSum),
    createRow('Upper bonus', 'subtotal', ({ upperBonus }) => upperBonus),
    ...LOWER_BOX_NAMES.map(createBoxRow),
    createRow('Lower section', 'subtotal', ({ lowerSum }) => lowerSum),
    createRow('Yahtzee bonus', 'subtotal', ({ yahtzeeBonus }) => yahtzeeBonus),
    createRow('Total', 'total', ({ total }) => total),
  ];
}

function validateBox({ box, value }: YahtzeeBox): Failure | null {
  const { label, rule, legalValues } = YAHTZEE_BOXES[box];
  if (legalValues.includes(value)) return null;
  return { code: 'invalidBoxValue', message: `The ${label} box scores ${rule}.` };
}

function validateBonus({ count }: SeatCount): Failure | null {
  if (isIntegerInRange(count, 0, MAX_YAHTZEE_BONUS_COUNT)) return null;
  const message = `A player can have 0 to ${MAX_YAHTZEE_BONUS_COUNT} Yahtzee bonuses.`;
  return { code: 'invalidBonusCount', message };
}

function validateEntryOrder(state: GameState, change: RowChange): Failure | null {
  if (change.table !== 'yahtzeeBonuses' || change.after === null) return null;
  const { isBonusEnabled, bonusCount } = getYahtzeeSheet(state, change.after.seat);
  if (isBonusEnabled || change.after.count <= bonusCount) return null;
  return { code: 'bonusNotEnabled', message: 'A Yahtzee bonus needs 50 in the Yahtzee box.' };
}

export const yahtzeeDefinition: GameDefinition = {
  defaultSetup: { type: 'yahtzee', title: 'Yahtzee', winMode: 'high', target: null, options: {} },
  minimumPlayerCount: 2,
  tables: ['yahtzeeBoxes', 'yahtzeeBonuses'],
  scoreGame,
  isSeatComplete: (state, seat) => getYahtzeeSheet(state, seat).isComplete,
  buildScorecard,
  validateRows: (state) =>
    findFailure(state.yahtzeeBoxes, validateBox) ??
    findFailure(state.yahtzeeBonuses, validateBonus),
  validateEntryOrder,
};
