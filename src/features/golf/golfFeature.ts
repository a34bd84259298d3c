import type { GameFeature } from '../../components/gameFeature';

export const golfFeature: GameFeature = {
  ScoreScreen: () => null,
  endQuestion: 'Not built yet',
  describeProgress: () => 'Not built yet',
};
