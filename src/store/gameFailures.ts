import type { Failure } from '../scoring/result';

export const GAME_NOT_FOUND: Failure = { code: 'gameNotFound', message: 'This game was deleted.' };

export const GAME_ENDED: Failure = {
  code: 'gameNotActive',
  message: 'This game has ended. Reopen it to change it.',
};

export const HOST_ONLY: Failure = {
  code: 'hostOnly',
  message: 'Only the host can change this game.',
};
