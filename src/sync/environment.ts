import type { Services, Unsubscribe } from '../platform/services';
import type { Game } from '../scoring/types';
import { GAME_NOT_FOUND } from '../store/gameFailures';
import type { Stores } from '../store/openStores';
import type { Transports } from './transport/types';

/** Calls `callback` once after `delayMs`, unless the returned function is called first. */
export type StartTimer = (callback: () => void, delayMs: number) => Unsubscribe;

/** Everything that the host and guest sessions depend on. */
export interface SyncEnvironment {
  stores: Stores;
  services: Pick<Services, 'ids' | 'random' | 'clock' | 'errorReporter' | 'system'>;
  transports: Transports;
  startTimer: StartTimer;
}

/** A session that nobody stopped must not carry over to a game on another day. */
const SESSION_EXPIRY_MS = 6 * 60 * 60 * 1000;

export const startSystemTimer: StartTimer = (callback, delayMs) => {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
};

/** `game` is the session's current game. */
export function isSessionExpired({ endedAt }: Game, currentTime: number): boolean {
  return endedAt !== null && currentTime - endedAt > SESSION_EXPIRY_MS;
}

/** False for a game that exists but cannot be read. */
export function isGameMissing({ stores }: SyncEnvironment, gameId: string): boolean {
  const game = stores.games.getGame(gameId);
  return !game.ok && game.failure.code === GAME_NOT_FOUND.code;
}
