import type { GameFeature } from '../../components/gameFeature';
import { describeProgress, describeStanding, describeWin } from './describeRound';
import { GolfScoreScreen } from './GolfScoreScreen';
import { Scorecard } from './grid/Scorecard';
import { RoundAnalysis } from './RoundAnalysis';
import { GolfSetupFields } from './setup/GolfSetupFields';

export const golfFeature: GameFeature = {
  ScoreScreen: GolfScoreScreen,
  SetupFields: GolfSetupFields,
  Analysis: RoundAnalysis,
  Scorecard,
  endQuestion: 'Round complete — end game?',
  describeProgress,
  describeStanding,
  describeWin,
};
