import { finalizePlayers } from '../scoring/finalizePlayers';
import type { GamePlayer, GameState, Player } from '../scoring/types';

export const BACKUP_FORMAT = 'digital-scorekeeper-backup';
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 100;
/** 10,000 typical games take 27 MB, or 87 MB once an editor indents them by four spaces. */
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

export interface Backup {
  createdAt: number;
  /** Includes deleted players, whose games still refer to them. */
  players: Player[];
  games: GameState[];
}

/** Returns the seats with the results that the game's status and score rows imply. */
export function deriveSeatResults(state: GameState): GamePlayer[] {
  if (state.game.status === 'finished') return finalizePlayers(state);
  return state.players.map((seat) => ({ ...seat, finalScore: null, rank: null, isComplete: null }));
}

/**
 * Returns JSON in ASCII. Its length is its byte count, it survives being saved in any single-byte
 * encoding, and Hermes holds it in half the memory of a string with one other character.
 */
export function serializeToAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns the file's text, with one game per line. `gameTexts` come from `serializeToAscii`. */
export function serializeBackup(createdAt: number, players: Player[], gameTexts: string[]): string {
  return `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"createdAt":${createdAt},
"players":${serializeToAscii(players)},
"games":[
${gameTexts.join(',\n')}
]}
`;
}
