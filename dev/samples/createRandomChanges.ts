import { match } from 'ts-pattern';

import { createFarkleTurnChanges, getFarkleProgress } from '../../src/scoring/games/farkle/turns';
import {
  DEFAULT_PAR,
  getHoleNumbers,
  getPar,
  hasFairway,
} from '../../src/scoring/games/golf/course';
import {
  createGolfScoreChanges,
  createParChanges,
  getGolfScore,
} from '../../src/scoring/games/golf/round';
import { MAX_QWIXX_PENALTY_COUNT } from '../../src/scoring/games/qwixx/rows';
import {
  createQwixxPenaltyChanges,
  createQwixxToggleChanges,
  getQwixxSheet,
} from '../../src/scoring/games/qwixx/sheet';
import { createUnoRoundChanges } from '../../src/scoring/games/uno/roundWinner';
import { UPPER_BOX_NAMES, YAHTZEE_BOXES } from '../../src/scoring/games/yahtzee/boxes';
import {
  createYahtzeeBonusChanges,
  createYahtzeeBoxChanges,
  getYahtzeeSheet,
  getYahtzeeTurn,
} from '../../src/scoring/games/yahtzee/sheet';
import { sumValues } from '../../src/scoring/numbers';
import { findRoundEntry, getOpenRound } from '../../src/scoring/rounds';
import { createRowUpsert } from '../../src/scoring/rowChanges';
import {
  type GameState,
  type RowChange,
  YAHTZEE_BOX_NAMES,
  type YahtzeeBoxName,
} from '../../src/scoring/types';
import type { Random } from './random';

const COURSE_PARS = [4, 5, 3, 4, 4, 3, 5, 4, 4, 4, 3, 5, 4, 4, 3, 4, 5, 4];
const HEARTS_ROUND_POINTS = 26;

function getOpenCell(state: GameState): { seat: number; round: number } {
  const round = getOpenRound(state);
  const seat = state.players.findIndex((player) => !findRoundEntry(state, player.seat, round));
  return { seat, round };
}

/** A lowest-wins round distributes a fixed number of points, as in Hearts. */
function pickLowModePoints(state: GameState, round: number, random: Random): number {
  const entries = state.roundEntries.filter((entry) => entry.round === round);
  const remaining = Math.max(0, HEARTS_ROUND_POINTS - sumValues(entries.map((row) => row.points)));
  const emptyCellCount = state.players.length - entries.length;
  if (emptyCellCount === 1) return remaining;
  return random.getInteger(0, Math.floor((2 * remaining) / emptyCellCount));
}

function createCustomChanges(state: GameState, random: Random): RowChange[] {
  const cell = getOpenCell(state);
  const points =
    state.game.winMode === 'low'
      ? pickLowModePoints(state, cell.round, random)
      : random.getInteger(-10, 60);
  return [createRowUpsert(state, 'roundEntries', { ...cell, points, meta: {} })];
}

function createPhase10Changes(state: GameState, random: Random): RowChange[] {
  const phaseDone = random.getBoolean(68);
  const points = 5 * (phaseDone ? random.getInteger(0, 5) : random.getInteger(10, 20));
  const entry = { ...getOpenCell(state), points, meta: phaseDone ? { phaseDone } : {} };
  return [createRowUpsert(state, 'roundEntries', entry)];
}

function createUnoChanges(state: GameState, random: Random): RowChange[] {
  return createUnoRoundChanges(state, {
    seat: random.pickItem(state.players).seat,
    round: getOpenRound(state),
    points: sumValues(state.players.slice(1).map(() => random.getInteger(2, 60))),
  });
}

function createFarkleChanges(state: GameState, random: Random): RowChange[] {
  const { nextSeat, nextRound, isFinalRoundComplete } = getFarkleProgress(state);
  if (isFinalRoundComplete) return [];
  const points = 50 * random.getInteger(6, random.getBoolean(25) ? 50 : 20);
  const outcome = random.getBoolean(22) ? 'farkle' : points;
  return createFarkleTurnChanges(state, { seat: nextSeat, round: nextRound }, outcome);
}

function pickYahtzeeValue(box: YahtzeeBoxName, random: Random): number {
  const { legalValues } = YAHTZEE_BOXES[box];
  if (UPPER_BOX_NAMES.includes(box)) return random.pickItem(legalValues.slice(2, 5));
  const zeroPercent = box === 'yahtzee' ? 60 : 20;
  if (legalValues.includes(0) && random.getBoolean(zeroPercent)) return 0;
  return random.pickItem(legalValues.filter((value) => value >= 14));
}

function createYahtzeeChanges(state: GameState, random: Random): RowChange[] {
  const turn = getYahtzeeTurn(state);
  if (turn === null) return [];
  const { values, isBonusEnabled, bonusCount } = getYahtzeeSheet(state, turn.seat);
  if (isBonusEnabled && bonusCount < 2 && random.getBoolean(4)) {
    return createYahtzeeBonusChanges(state, turn.seat, bonusCount + 1);
  }
  const box = random.pickItem(YAHTZEE_BOX_NAMES.filter((name) => values[name] === undefined));
  return createYahtzeeBoxChanges(state, turn.seat, box, pickYahtzeeValue(box, random));
}

function createQwixxChanges(state: GameState, random: Random): RowChange[] {
  const { seat } = random.pickItem(state.players);
  const { rows, penaltyCount } = getQwixxSheet(state, seat);
  const marks = rows.flatMap(({ color, cells }) =>
    cells
      .filter(({ status }) => status === 'open')
      .slice(0, 2)
      .map(({ number }) => ({ seat, row: color, number })),
  );
  if (marks.length > 0 && random.getBoolean(95)) {
    return createQwixxToggleChanges(state, random.pickItem(marks));
  }
  if (penaltyCount === MAX_QWIXX_PENALTY_COUNT) return [];
  return createQwixxPenaltyChanges(state, seat, penaltyCount + 1);
}

function createGolfChanges(state: GameState, random: Random): RowChange[] {
  const findUnplayedSeat = (hole: number): number =>
    state.players.findIndex(({ seat }) => getGolfScore(state, seat, hole).strokes === null);
  const hole = getHoleNumbers(state.game).find((number) => findUnplayedSeat(number) !== -1);
  if (hole === undefined) return [];
  if (!state.golfHoles.some((row) => row.hole === hole)) {
    return createParChanges(state, hole, COURSE_PARS[hole - 1] ?? DEFAULT_PAR);
  }
  const par = getPar(state, hole);
  const strokes = par + random.pickItem([-1, 0, 0, 0, 0, 1, 1, 1, 1, 2, 2, 3]);
  return createGolfScoreChanges(state, findUnplayedSeat(hole), hole, {
    strokes,
    putts: Math.min(strokes - 1, random.pickItem([1, 1, 2, 2, 2, 2, 2, 3])),
    fairway: hasFairway(par) ? random.pickItem(['left', 'hit', 'hit', 'hit', 'right']) : 'none',
  });
}

/** Returns the next plausible legal user action, or an empty array if there is nothing to enter. */
export function createRandomChanges(state: GameState, random: Random): RowChange[] {
  return match(state.game.type)
    .with('custom', () => createCustomChanges(state, random))
    .with('golf', () => createGolfChanges(state, random))
    .with('yahtzee', () => createYahtzeeChanges(state, random))
    .with('farkle', () => createFarkleChanges(state, random))
    .with('phase10', () => createPhase10Changes(state, random))
    .with('uno', () => createUnoChanges(state, random))
    .with('qwixx', () => createQwixxChanges(state, random))
    .exhaustive();
}
