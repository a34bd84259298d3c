import type { GameFeature } from '../../components/gameFeature';
import { describeProgress } from './describeTurn';
import { YahtzeeAnalysis } from './YahtzeeAnalysis';
import { YahtzeeScoreScreen } from './YahtzeeScoreScreen';

export const yahtzeeFeature: GameFeature = {
  ScoreScreen: YahtzeeScoreScreen,
  Analysis: YahtzeeAnalysis,
  endQuestion: 'All boxes filled — end game?',
  describeProgress,
};
