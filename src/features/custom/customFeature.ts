import type { GameFeature } from '../../components/gameFeature';
import { RunningTotalsCard } from '../../components/rounds/RunningTotalsChart';
import { getOpenRound } from '../../scoring/rounds';
import { CustomScoreScreen } from './CustomScoreScreen';
import { CustomSetupFields } from './CustomSetupFields';

export const customFeature: GameFeature = {
  ScoreScreen: CustomScoreScreen,
  SetupFields: CustomSetupFields,
  Analysis: RunningTotalsCard,
  endQuestion: 'Target reached — end game?',
  describeProgress: (state) => `Round ${getOpenRound(state)}`,
};
