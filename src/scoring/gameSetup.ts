import { getGameDefinition } from './games/getGameDefinition';
import { isIntegerInRange } from './numbers';
import { countCodePoints, normalizeName } from './playerName';
import type { Failure } from './result';
import type { GameSetup, GameType } from './types';

export const MAX_PLAYER_COUNT = 8;
const MAX_TITLE_LENGTH = 40;

export function getDefaultSetup(type: GameType): GameSetup {
  const { defaultSetup } = getGameDefinition(type);
  return { ...defaultSetup, options: { ...defaultSetup.options } };
}

export function getMinimumPlayerCount(type: GameType): number {
  return getGameDefinition(type).minimumPlayerCount;
}

function validatePlayerCount(type: GameType, playerCount: number): Failure | null {
  const minimum = getMinimumPlayerCount(type);
  if (isIntegerInRange(playerCount, minimum, MAX_PLAYER_COUNT)) return null;
  const message =
    playerCount > MAX_PLAYER_COUNT
      ? `A game can have up to ${MAX_PLAYER_COUNT} players.`
      : `Choose at least ${minimum} ${minimum === 1 ? 'player' : 'players'}.`;
  return { code: 'invalidPlayerCount', message };
}

function validateTitle(title: string): Failure | null {
  const length = countCodePoints(normalizeName(title));
  if (isIntegerInRange(length, 1, MAX_TITLE_LENGTH)) return null;
  const message =
    length === 0 ? 'Enter a title.' : `A title can have up to ${MAX_TITLE_LENGTH} characters.`;
  return { code: 'invalidTitle', message };
}

/** Only a custom game chooses its win mode and whether it has a target. */
function validateFixedFields(setup: GameSetup): Failure | null {
  const { title, winMode, target, options } = getGameDefinition(setup.type).defaultSetup;
  if (Object.keys(setup.options).some((key) => !(key in options))) {
    return { code: 'invalidOptions', message: 'One of the options belongs to another game.' };
  }
  if (setup.type === 'custom') return null;
  if (setup.winMode !== winMode) {
    return { code: 'invalidWinMode', message: `${title} is won by the ${winMode}est score.` };
  }
  if ((setup.target === null) !== (target === null)) {
    const message = target === null ? `${title} has no target.` : `${title} needs a target.`;
    return { code: 'invalidTarget', message };
  }
  return null;
}

export function validateGameSetup(setup: GameSetup, playerCount: number): Failure | null {
  return (
    validatePlayerCount(setup.type, playerCount) ??
    validateTitle(setup.title) ??
    validateFixedFields(setup) ??
    getGameDefinition(setup.type).validateSetup?.(setup) ??
    null
  );
}
