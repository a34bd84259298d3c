import {
  describeOpenRound,
  type GameFeature,
  type StandingText,
} from '../../components/gameFeature';
import { getCompletedPhaseCount, PHASE_COUNT } from '../../scoring/games/phase10/phases';
import { getLastRound } from '../../scoring/rounds';
import { scoreGame } from '../../scoring/scoreGame';
import { sortByRank } from '../../scoring/standings';
import type { GameState, Standing } from '../../scoring/types';
import { formatCount } from '../../ui/format';
import { Phase10Analysis } from './Phase10Analysis';
import { Phase10ScoreScreen } from './Phase10ScoreScreen';

function describePhases(completedCount: number): string {
  return completedCount === PHASE_COUNT ? 'all ten phases' : formatCount(completedCount, 'phase');
}

function describeStanding(state: GameState, { seat, total }: Standing): StandingText {
  const completedCount = getCompletedPhaseCount(state, seat);
  const detail = formatCount(total, 'point');
  return {
    score: `${completedCount}/${PHASE_COUNT}`,
    detail,
    leadPhrase: `with ${describePhases(completedCount)} and ${detail}`,
  };
}

function describeWin(state: GameState): string {
  const [winner, runnerUp] = sortByRank(scoreGame(state).standings);
  if (!winner || !runnerUp) return '';
  const completedCount = getCompletedPhaseCount(state, winner.seat);
  const phases = `with ${describePhases(completedCount)}`;
  const isWonOnPoints =
    runnerUp.rank !== 1 && getCompletedPhaseCount(state, runnerUp.seat) === completedCount;
  return isWonOnPoints
    ? `by ${formatCount(runnerUp.total - winner.total, 'point')}, ${phases}`
    : `${phases} in ${formatCount(getLastRound(state), 'round')}`;
}

export const phase10Feature: GameFeature = {
  ScoreScreen: Phase10ScoreScreen,
  Analysis: Phase10Analysis,
  endQuestion: 'Phase 10 completed — end game?',
  describeProgress: describeOpenRound,
  describeStanding,
  describeWin,
};
