import type { StandingText } from '../../components/gameFeature';
import { getHoleNumbers, MAX_HOLE } from '../../scoring/games/golf/course';
import { formatToPar } from '../../scoring/games/golf/holeResult';
import { getStartedHoles } from '../../scoring/games/golf/progress';
import { summarizeGolfRound } from '../../scoring/games/golf/round';
import { scoreGame } from '../../scoring/scoreGame';
import { sortByRank } from '../../scoring/standings';
import type { GameSetup, GameState, Standing } from '../../scoring/types';
import { formatCount, NO_VALUE } from '../../ui/format';

export function describeHoles({ options }: GameSetup): string {
  if (options.holeCount === MAX_HOLE) return `${MAX_HOLE} holes`;
  return options.firstHole === 1 ? 'Front 9' : 'Back 9';
}

export function describeProgress(state: GameState): string {
  const holeCount = getStartedHoles(state).length;
  return holeCount === 0 ? `Hole ${getHoleNumbers(state.game)[0]}` : `Through ${holeCount}`;
}

export function describeStanding(state: GameState, { seat, total }: Standing): StandingText {
  const { toPar, holesPlayed } = summarizeGolfRound(state, seat);
  if (toPar === null) return { score: NO_VALUE, detail: 'No holes' };
  const isComplete = holesPlayed === getHoleNumbers(state.game).length;
  return {
    score: formatToPar(toPar),
    detail: isComplete ? formatCount(total, 'stroke') : `${total} thru ${holesPlayed}`,
    leadPhrase: toPar === 0 ? 'at even par' : `at ${formatToPar(toPar)}`,
  };
}

/** States a margin only between rounds of the same length, and otherwise the winner's strokes. */
export function describeWin(state: GameState): string {
  const [winner, runnerUp] = sortByRank(scoreGame(state).standings).map(({ seat }) =>
    summarizeGolfRound(state, seat),
  );
  if (!winner || winner.total === null) return 'No holes played';
  const holes = formatCount(winner.holesPlayed, 'hole');
  const margin =
    runnerUp?.holesPlayed === winner.holesPlayed ? (runnerUp.toPar ?? 0) - (winner.toPar ?? 0) : 0;
  return margin > 0
    ? `by ${formatCount(margin, 'stroke')} after ${holes}`
    : `with ${formatCount(winner.total, 'stroke')} after ${holes}`;
}

const SCORE_NAMES = new Map([
  [-3, 'Albatross'],
  [-2, 'Eagle'],
  [-1, 'Birdie'],
  [0, 'Par'],
  [1, 'Bogey'],
  [2, 'Double bogey'],
  [3, 'Triple bogey'],
]);

export function getScoreName(strokes: number, par: number): string {
  if (strokes === 1) return 'Hole in one';
  const toPar = strokes - par;
  return SCORE_NAMES.get(toPar) ?? `${Math.abs(toPar)} ${toPar > 0 ? 'over' : 'under'} par`;
}
