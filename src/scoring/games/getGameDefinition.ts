import { match } from 'ts-pattern';

import type { GameType } from '../types';
import { customDefinition } from './custom/definition';
import { farkleDefinition } from './farkle/definition';
import type { GameDefinition } from './gameDefinition';
import { golfDefinition } from './golf/definition';
import { phase10Definition } from './phase10/definition';
import { qwixxDefinition } from './qwixx/definition';
import { unoDefinition } from './uno/definition';
import { yahtzeeDefinition } from './yahtzee/definition';

export function getGameDefinition(type: GameType): GameDefinition {
  return match(type)
    .with('custom', () => customDefinition)
    .with('golf', () => golfDefinition)
    .with('yahtzee', () => yahtzeeDefinition)
    .with('farkle', () => farkleDefinition)
    .with('phase10', () => phase10Definition)
    .with('uno', () => unoDefinition)
    .with('qwixx', () => qwixxDefinition)
    .exhaustive();
}
