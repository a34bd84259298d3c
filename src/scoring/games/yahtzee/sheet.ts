import { sumValues } from '../../numbers';
import { createRowDeletion, createRowUpsert } from '../../rowChanges';
import {
  type GameState,
  type RowChange,
  YAHTZEE_BOX_NAMES,
  type YahtzeeBoxName,
} from '../../types';
import { createSeatCountChanges, getSeatCount } from '../seatCounts';
import {
  LOWER_BOX_NAMES,
  UPPER_BONUS_POINTS,
  UPPER_BONUS_THRESHOLD,
  UPPER_BOX_NAMES,
  YAHTZEE_BONUS_POINTS,
  YAHTZEE_BOXES,
  YAHTZEE_FIXED_POINTS,
} from './boxes';

export interface YahtzeeSheet {
  /** An empty box is absent. */
  values: Partial<Record<YahtzeeBoxName, number>>;
  filledBoxCount: number;
  isComplete: boolean;
  upperSum: number;
  upperBonus: number;
  /** 0 once the upper bonus is earned. */
  pointsToUpperBonus: number;
  /** Whether the upper bonus is earned, or the empty upper boxes can still earn it. */
  isUpperBonusReachable: boolean;
  lowerSum: number;
  /** Whether the Yahtzee box holds 50. Otherwise `bonusCount` is kept but scores nothing. */
  isBonusEnabled: boolean;
  bonusCount: number;
  yahtzeeBonus: number;
  total: number;
}

export function getYahtzeeSheet(state: GameState, seat: number): YahtzeeSheet {
  const boxes = state.yahtzeeBoxes.filter((row) => row.seat === seat);
  const values: YahtzeeSheet['values'] = {};
  for (const { box, value } of boxes) values[box] = value;

  const upperSum = sumValues(UPPER_BOX_NAMES.map((box) => values[box] ?? 0));
  const lowerSum = sumValues(LOWER_BOX_NAMES.map((box) => values[box] ?? 0));
  const maximumUpperSum = sumValues(
    UPPER_BOX_NAMES.map((box) => values[box] ?? Math.max(...YAHTZEE_BOXES[box].legalValues)),
  );
  const upperBonus = upperSum >= UPPER_BONUS_THRESHOLD ? UPPER_BONUS_POINTS : 0;
  const isBonusEnabled = values.yahtzee === YAHTZEE_FIXED_POINTS.yahtzee;
  const bonusCount = getSeatCount(state, 'yahtzeeBonuses', seat);
  const yahtzeeBonus = isBonusEnabled ? bonusCount * YAHTZEE_BONUS_POINTS : 0;
  return {
    values,
    filledBoxCount: boxes.length,
    isComplete: boxes.length === YAHTZEE_BOX_NAMES.length,
    upperSum,
    upperBonus,
    pointsToUpperBonus: Math.max(0, UPPER_BONUS_THRESHOLD - upperSum),
    isUpperBonusReachable: maximumUpperSum >= UPPER_BONUS_THRESHOLD,
    lowerSum,
    isBonusEnabled,
    bonusCount,
    yahtzeeBonus,
    total: upperSum + upperBonus + lowerSum + yahtzeeBonus,
  };
}

/** Returns the first seat with the fewest filled boxes, or null when every sheet is complete. */
export function getYahtzeeTurn(state: GameState): { seat: number; turnNumber: number } | null {
  const boxCounts = state.players.map(({ seat }) => getYahtzeeSheet(state, seat).filledBoxCount);
  const lowestCount = Math.min(...boxCounts);
  if (lowestCount === YAHTZEE_BOX_NAMES.length) return null;
  return { seat: boxCounts.indexOf(lowestCount), turnNumber: lowestCount + 1 };
}

/** Returns the changes that fill `box`, or clear it when `value` is null. */
export function createYahtzeeBoxChanges(
  state: GameState,
  seat: number,
  box: YahtzeeBoxName,
  value: number | null,
): RowChange[] {
  const stored = state.yahtzeeBoxes.find((row) => row.seat === seat && row.box === box);
  if (value === null) return stored ? [createRowDeletion('yahtzeeBoxes', stored)] : [];
  if (value === stored?.value) return [];
  return [createRowUpsert(state, 'yahtzeeBoxes', { seat, box, value })];
}

export function createYahtzeeBonusChanges(
  state: GameState,
  seat: number,
  count: number,
): RowChange[] {
  return createSeatCountChanges(state, 'yahtzeeBonuses', seat, count);
}
