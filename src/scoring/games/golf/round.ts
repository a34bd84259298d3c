import { areRowsEqual, createRowDeletion, createRowUpsert } from '../../rowChanges';
import type { GameState, GolfScore, RowChange } from '../../types';
import { getHoleNumbers, getPar, isFrontNine } from './course';
import type { PlayedHole } from './holeResult';
import { type HoleSummary, summarizeHoles } from './summarizeHoles';

export interface GolfRoundSummary extends HoleSummary {
  /** Strokes on holes 1 to 9, or null if none of them is played. */
  out: number | null;
  /** Strokes on holes 10 to 18, or null if none of them is played. */
  in: number | null;
}

function createEmptyScore(seat: number, hole: number): GolfScore {
  return { seat, hole, strokes: null, putts: null, fairway: 'none', girOverride: null };
}

/** Returns the stored score, or a score with nothing recorded. */
export function getGolfScore(state: GameState, seat: number, hole: number): GolfScore {
  const stored = state.golfScores.find((score) => score.seat === seat && score.hole === hole);
  return stored ?? createEmptyScore(seat, hole);
}

/** Returns the holes of the round on which `seat` has strokes, in hole order. */
export function getPlayedHoles(state: GameState, seat: number): (PlayedHole & { hole: number })[] {
  const holeNumbers = getHoleNumbers(state.game);
  return state.golfScores
    .filter((score) => score.seat === seat && holeNumbers.includes(score.hole))
    .sort((first, second) => first.hole - second.hole)
    .flatMap(({ hole, strokes, putts, fairway, girOverride }) =>
      strokes === null
        ? []
        : [{ hole, par: getPar(state, hole), strokes, putts, fairway, girOverride }],
    );
}

export function summarizeGolfRound(state: GameState, seat: number): GolfRoundSummary {
  const holes = getPlayedHoles(state, seat);
  return {
    ...summarizeHoles(holes),
    out: summarizeHoles(holes.filter(({ hole }) => isFrontNine(hole))).total,
    in: summarizeHoles(holes.filter(({ hole }) => !isFrontNine(hole))).total,
  };
}

export function createParChanges(state: GameState, hole: number, par: number): RowChange[] {
  return [createRowUpsert(state, 'golfHoles', { hole, par })];
}

/**
 * Returns the changes that merge `fields` into a score. Clearing `strokes` also clears `putts` and
 * `girOverride`, and a score with nothing recorded is deleted.
 */
export function createGolfScoreChanges(
  state: GameState,
  seat: number,
  hole: number,
  fields: Partial<Omit<GolfScore, 'seat' | 'hole'>>,
): RowChange[] {
  const score: GolfScore = {
    ...getGolfScore(state, seat, hole),
    ...(fields.strokes === null && { putts: null, girOverride: null }),
    ...fields,
  };
  const upsert = createRowUpsert(state, 'golfScores', score);
  if (!areRowsEqual('golfScores', score, createEmptyScore(seat, hole))) return [upsert];
  return upsert.before === null ? [] : [createRowDeletion('golfScores', upsert.before)];
}
