import type { GameFeature } from '../../components/gameFeature';
import { describeLocks } from './describeLocks';
import { QwixxAnalysis } from './QwixxAnalysis';
import { QwixxScorecard } from './QwixxScorecard';
import { QwixxScoreScreen } from './QwixxScoreScreen';

export const qwixxFeature: GameFeature = {
  ScoreScreen: QwixxScoreScreen,
  Analysis: QwixxAnalysis,
  Scorecard: QwixxScorecard,
  endQuestion: 'Last roll! Has everyone marked it?',
  describeProgress: describeLocks,
};
