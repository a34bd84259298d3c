import { getDefaultSetup } from '../../src/scoring/gameSetup';
import type { GameSetup, GameState, GameType, Player } from '../../src/scoring/types';
import type { Random } from './random';

export interface Sample {
  players: Player[];
  games: GameState[];
}

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

export const HEARTS_SETUP = { title: 'Friday Hearts', winMode: 'low', target: 100 } as const;

const CUSTOM_SETUPS = [
  HEARTS_SETUP,
  { title: 'Rummy', target: 250 },
  { title: 'Dominoes', target: 150 },
  { title: 'Word game' },
];

const GOLF_OPTIONS = [
  { holeCount: 18, firstHole: 1, courseName: 'Pine Hollow' },
  { holeCount: 18, firstHole: 1, courseName: 'Harbor Links' },
  { holeCount: 9, firstHole: 1, courseName: 'Pine Hollow' },
  { holeCount: 18, firstHole: 1, courseName: 'Old Mill' },
  { holeCount: 9, firstHole: 10, courseName: 'Harbor Links' },
];

export function pickSetup(type: GameType, random: Random): GameSetup {
  return {
    ...getDefaultSetup(type),
    ...(type === 'custom' && random.pickItem(CUSTOM_SETUPS)),
    ...(type === 'golf' && { options: random.pickItem(GOLF_OPTIONS) }),
  };
}
