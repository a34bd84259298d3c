import type { GameFeature } from '../../components/gameFeature';

export const farkleFeature: GameFeature = {
  ScoreScreen: () => null,
  endQuestion: 'Not built yet',
  describeProgress: () => 'Not built yet',
};
