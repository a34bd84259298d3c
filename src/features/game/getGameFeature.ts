import { match } from 'ts-pattern';

import type { GameFeature } from '../../components/gameFeature';
import type { GameType } from '../../scoring/types';
import { customFeature } from '../custom/customFeature';
import { farkleFeature } from '../farkle/farkleFeature';
import { golfFeature } from '../golf/golfFeature';
import { phase10Feature } from '../phase10/phase10Feature';
import { qwixxFeature } from '../qwixx/qwixxFeature';
import { unoFeature } from '../uno/unoFeature';
import { yahtzeeFeature } from '../yahtzee/yahtzeeFeature';

export function getGameFeature(gameType: GameType): GameFeature {
  return match(gameType)
    .with('custom', () => customFeature)
    .with('golf', () => golfFeature)
    .with('yahtzee', () => yahtzeeFeature)
    .with('farkle', () => farkleFeature)
    .with('phase10', () => phase10Feature)
    .with('uno', () => unoFeature)
    .with('qwixx', () => qwixxFeature)
    .exhaustive();
}
