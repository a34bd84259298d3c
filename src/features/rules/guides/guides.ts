import type { GameType } from '../../../scoring/types';
import { customGuide } from './customGuide';
import { farkleGuide } from './farkleGuide';
import { golfGuide } from './golfGuide';
import type { Guide } from './guide';
import { phase10Guide } from './phase10Guide';
import { qwixxGuide } from './qwixxGuide';
import { unoGuide } from './unoGuide';
import { yahtzeeGuide } from './yahtzeeGuide';

export const GUIDES: Record<GameType, Guide> = {
  custom: customGuide,
  golf: golfGuide,
  yahtzee: yahtzeeGuide,
  farkle: farkleGuide,
  phase10: phase10Guide,
  uno: unoGuide,
  qwixx: qwixxGuide,
};
