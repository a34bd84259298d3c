import { getNameKey } from '../../scoring/playerName';
import type { GamePlayer, GameState } from '../../scoring/types';

/** A guest links at most one seat of a joined game to a local player. */
export interface SeatLink {
  seat: number;
  playerId: string;
}

export function applySeatLink(state: GameState, link: SeatLink | null): GameState {
  const players = state.players.map((player) => ({
    ...player,
    playerId: player.seat === link?.seat ? link.playerId : null,
  }));
  return { ...state, players };
}

export function findSeatLink(players: GamePlayer[]): SeatLink | null {
  const player = players.find(({ playerId }) => playerId !== null);
  return player?.playerId ? { seat: player.seat, playerId: player.playerId } : null;
}

/** Matches by name, because the next game can have another seat order. */
export function carrySeatLink(previous: GamePlayer[], next: GamePlayer[]): SeatLink | null {
  const link = findSeatLink(previous);
  if (!link) return null;
  const nameKey = getNameKey(previous[link.seat]?.displayName ?? '');
  const player = next.find(({ displayName }) => getNameKey(displayName) === nameKey);
  return player ? { seat: player.seat, playerId: link.playerId } : null;
}
