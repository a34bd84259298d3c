import type { GameFeature } from '../../components/gameFeature';

export const phase10Feature: GameFeature = {
  ScoreScreen: () => null,
  endQuestion: 'Not built yet',
  describeProgress: () => 'Not built yet',
};
