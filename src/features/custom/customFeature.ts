import {
  describeOpenRound,
  TARGET_END_QUESTION,
  type GameFeature,
} from '../../components/gameFeature';
import { RunningTotalsCard } from '../../components/rounds/RunningTotalsChart';
import { CustomScoreScreen } from './CustomScoreScreen';
import { CustomSetupFields } from './CustomSetupFields';

export const customFeature: GameFeature = {
  ScoreScreen: CustomScoreScreen,
  SetupFields: CustomSetupFields,
  Analysis: RunningTotalsCard,
  endQuestion: TARGET_END_QUESTION,
  describeProgress: describeOpenRound,
};
