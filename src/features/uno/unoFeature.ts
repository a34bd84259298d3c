import {
  describeOpenRound,
  TARGET_END_QUESTION,
  type GameFeature,
} from '../../components/gameFeature';
import { RunningTotalsCard } from '../../components/rounds/RunningTotalsChart';
import { UnoScoreScreen } from './UnoScoreScreen';
import { UnoSetupFields } from './UnoSetupFields';

export const unoFeature: GameFeature = {
  ScoreScreen: UnoScoreScreen,
  SetupFields: UnoSetupFields,
  Analysis: RunningTotalsCard,
  endQuestion: TARGET_END_QUESTION,
  describeProgress: describeOpenRound,
};
