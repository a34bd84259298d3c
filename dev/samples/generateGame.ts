import { finalizePlayers } from '../../src/scoring/finalizePlayers';
import { getLastRound, isRoundInProgress } from '../../src/scoring/rounds';
import { applyRowChanges } from '../../src/scoring/rowChanges';
import { scoreGame } from '../../src/scoring/scoreGame';
import type { GameState } from '../../src/scoring/types';
import { createGameState, type GameStateOptions } from './createGameState';
import { createRandomChanges } from './createRandomChanges';
import { createRandom } from './random';

const GAME_DURATION_MS = 50 * 60 * 1000;
const ROUND_COUNT_WITHOUT_TARGET = 8;

interface GenerateGameOptions extends GameStateOptions {
  seed: number;
  /** The fraction of a whole game to play. Defaults to 1 if `status` is `finished`, else 0.5. */
  progress?: number;
}

/** Returns `state` as the store would save it when the game is finished or abandoned. */
export function endGame(state: GameState, status: 'finished' | 'abandoned'): GameState {
  return {
    ...state,
    game: { ...state.game, status, endedAt: state.game.startedAt + GAME_DURATION_MS },
    players: status === 'finished' ? finalizePlayers(state) : state.players,
  };
}

function isPlayComplete(state: GameState): boolean {
  if (isRoundInProgress(state)) return false;
  const hasNoEndCondition = state.game.type === 'custom' && state.game.target === null;
  return hasNoEndCondition
    ? getLastRound(state) >= ROUND_COUNT_WITHOUT_TARGET
    : scoreGame(state).isEndConditionMet;
}

/** Plays a legal game from `seed`. `status` defaults to `finished`. */
export function generateGame({
  seed,
  status = 'finished',
  progress = status === 'finished' ? 1 : 0.5,
  ...options
}: GenerateGameOptions): GameState {
  const random = createRandom(seed);
  let state = createGameState(options);
  const states = [state];
  while (!isPlayComplete(state)) {
    state = applyRowChanges(state, createRandomChanges(state, random));
    if (!isRoundInProgress(state)) states.push(state);
  }
  const selectedState = states[Math.floor((states.length - 1) * progress)] ?? state;
  return status === 'active' ? selectedState : endGame(selectedState, status);
}
