import { array, object } from 'yup';

import { MAX_PLAYER_COUNT } from '../../scoring/gameSetup';
import type { GameState } from '../../scoring/types';
import { validateGameState } from '../../scoring/validation';
import { ProtocolError } from './ProtocolError';

const outlineSchema = object({
  game: object().required(),
  players: array(object().required()).max(MAX_PLAYER_COUNT).required(),
})
  .strict()
  .required();

/** Omits `playerId`, which is local to each device, and the ids that the envelope holds. */
export function encodeSnapshot({ game, players, ...rows }: GameState): object {
  const { id: _id, sessionId: _sessionId, ...gameFields } = game;
  const seats = players.map(({ playerId: _playerId, ...seat }) => seat);
  return { game: gameFields, players: seats, ...rows };
}

/** Returns a valid state in which each `playerId` is null, or throws a `ProtocolError`. */
export function decodeSnapshot(value: unknown, gameId: string, sessionId: string): GameState {
  if (!outlineSchema.isValidSync(value)) throw new ProtocolError('Snapshot lacks game or players');
  const state = validateGameState({
    ...value,
    game: { ...value.game, id: gameId, sessionId },
    players: value.players.map((player) => ({ ...player, playerId: null })),
  });
  if (!state.ok) throw new ProtocolError(`Snapshot violates invariant ${state.failure.code}`);
  return state.value;
}
