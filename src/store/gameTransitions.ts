import { finalizePlayers } from '../scoring/finalizePlayers';
import { validateGameSetup } from '../scoring/gameSetup';
import { assignDistinctColors } from '../scoring/playerColors';
import { normalizeName } from '../scoring/playerName';
import { createFailure, createSuccess, type Result } from '../scoring/result';
import { getOpenRound } from '../scoring/rounds';
import { createEmptyScoreRows } from '../scoring/rowChanges';
import type { GamePlayer, GameSetup, GameState, GolfHole, RowChange } from '../scoring/types';

// Pure game-level changes. GameStore validates and stores their results.

export type Participant = Pick<GamePlayer, 'playerId' | 'displayName' | 'color'>;

export interface NewGame {
  setup: GameSetup;
  participants: Participant[];
  /** Pars restored from an earlier round on the same course. */
  golfHoles?: GolfHole[];
}

export type EditableSetup = Pick<GameSetup, 'title' | 'winMode' | 'target'>;

function createSeats(participants: Participant[]): GamePlayer[] {
  const colors = assignDistinctColors(participants.map(({ color }) => color));
  return participants.map(({ playerId, displayName, color }, seat) => ({
    seat,
    playerId,
    displayName,
    color: colors[seat] ?? color,
    finalScore: null,
    rank: null,
    isComplete: null,
  }));
}

export function createInitialState(
  { setup, participants, golfHoles = [] }: NewGame,
  id: string,
  startedAt: number,
): Result<GameState> {
  const { type, winMode, target, options } = setup;
  const normalizedSetup = { type, title: normalizeName(setup.title), winMode, target, options };
  const failure = validateGameSetup(normalizedSetup, participants.length);
  if (failure) return createFailure(failure);
  return createSuccess({
    ...createEmptyScoreRows(),
    game: { ...normalizedSetup, id, status: 'active', startedAt, endedAt: null, sessionId: null },
    players: createSeats(participants),
    golfHoles,
  });
}

export function toFinishedState(state: GameState, endedAt: number): GameState {
  const finishedState: GameState = {
    ...state,
    game: { ...state.game, status: 'finished', endedAt },
  };
  return { ...finishedState, players: finalizePlayers(finishedState) };
}

export function toAbandonedState(state: GameState, endedAt: number): GameState {
  return { ...state, game: { ...state.game, status: 'abandoned', endedAt } };
}

export function toReopenedState(state: GameState): GameState {
  return {
    ...state,
    game: { ...state.game, status: 'active', endedAt: null },
    players: createSeats(state.players),
  };
}

export function applySetup(state: GameState, { title, winMode, target }: EditableSetup): GameState {
  return { ...state, game: { ...state.game, title: normalizeName(title), winMode, target } };
}

export function appendSeat(state: GameState, participant: Participant): GameState {
  return { ...state, players: createSeats([...state.players, participant]) };
}

/** Puts a late player's starting score in the round before the open one, if there is one. */
export function createStartingScoreChanges(state: GameState, points: number): RowChange[] {
  const round = getOpenRound(state) - 1;
  if (round === 0) return [];
  const after = { seat: state.players.length, round, points, meta: { startingScore: true } };
  return [{ table: 'roundEntries', before: null, after }];
}
