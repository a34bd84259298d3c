import type { GameFeature } from '../../components/gameFeature';
import { RunningTotalsCard } from '../../components/rounds/RunningTotalsChart';
import { getOpenRound } from '../../scoring/rounds';
import { UnoScoreScreen } from './UnoScoreScreen';
import { UnoSetupFields } from './UnoSetupFields';

export const unoFeature: GameFeature = {
  ScoreScreen: UnoScoreScreen,
  SetupFields: UnoSetupFields,
  Analysis: RunningTotalsCard,
  endQuestion: 'Target reached — end game?',
  describeProgress: (state) => `Round ${getOpenRound(state)}`,
};
