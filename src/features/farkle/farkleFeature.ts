import { TARGET_END_QUESTION, type GameFeature } from '../../components/gameFeature';
import { getFarkleProgress } from '../../scoring/games/farkle/turns';
import type { GameState } from '../../scoring/types';
import { FarkleAnalysis } from './FarkleAnalysis';
import { FarkleScoreScreen } from './FarkleScoreScreen';
import { FarkleSetupFields } from './FarkleSetupFields';

function describeProgress(state: GameState): string {
  const { finalRound, nextRound } = getFarkleProgress(state);
  return finalRound ? 'Final round' : `Round ${nextRound}`;
}

export const farkleFeature: GameFeature = {
  ScoreScreen: FarkleScoreScreen,
  SetupFields: FarkleSetupFields,
  Analysis: FarkleAnalysis,
  endQuestion: TARGET_END_QUESTION,
  describeProgress,
};
