import type { GameType } from '../scoring/types';
import type { AccentName } from '../ui/theme';

interface CatalogEntry {
  name: string;
  tagline: string;
  accent: AccentName;
}

export const GAME_CATALOG: Record<GameType, CatalogEntry> = {
  custom: { name: 'Any game', tagline: 'Cards, board games, anything', accent: 'indigo' },
  golf: { name: 'Golf', tagline: '9 or 18 holes', accent: 'green' },
  yahtzee: { name: 'Yahtzee', tagline: '13 boxes', accent: 'red' },
  farkle: { name: 'Farkle', tagline: 'Bank or bust', accent: 'orange' },
  phase10: { name: 'Phase 10', tagline: 'Ten phases', accent: 'blue' },
  uno: { name: 'UNO', tagline: 'First to 500', accent: 'pink' },
  qwixx: { name: 'Qwixx', tagline: 'Four rows', accent: 'teal' },
};
