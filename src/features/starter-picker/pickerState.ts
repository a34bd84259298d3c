import { match } from 'ts-pattern';

import { MAX_PLAYER_COUNT } from '../../scoring/gameSetup';
import { createRange } from '../../scoring/numbers';
import { getDistance, sortClockwise, type Point } from './geometry';

export const MIN_CANDIDATE_COUNT = 2;
/** A fraction of the surface. A nearer tap is a repeat, and its marker would hide the other. */
const MIN_MARKER_DISTANCE = 0.1;

export type PickerMode = 'fingers' | 'markers';

export interface Candidate {
  /** From 1. Selects the color too. */
  number: number;
  /** Null for a marker. */
  pointerId: number | null;
  /** Where it first touched. A finger's later movement stays on the UI thread. */
  position: Point;
}

export interface PickerState {
  mode: PickerMode;
  /** From `spinning` on, the candidates are fixed, so nobody can withdraw from a losing spin. */
  phase: 'collecting' | 'spinning' | 'finished';
  candidates: Candidate[];
  /** An index into `candidates`, null while collecting. */
  winnerIndex: number | null;
  wasCanceled: boolean;
}

type CollectingAction =
  | { type: 'addFinger'; pointerId: number; position: Point }
  | { type: 'removeFinger'; pointerId: number }
  | { type: 'cancelFingers'; pointerIds: number[] }
  | { type: 'addMarker'; position: Point }
  | { type: 'removeLastMarker' }
  | { type: 'startSpin'; winnerIndex: number };

export type PickerAction =
  | CollectingAction
  | { type: 'finishSpin' }
  | { type: 'restart' }
  | { type: 'changeMode'; mode: PickerMode };

export function createPickerState(mode: PickerMode): PickerState {
  return { mode, phase: 'collecting', candidates: [], winnerIndex: null, wasCanceled: false };
}

export function isCountingDown({ mode, phase, candidates }: PickerState): boolean {
  return mode === 'fingers' && phase === 'collecting' && candidates.length >= MIN_CANDIDATE_COUNT;
}

/** Returns undefined until the spin has finished. */
export function getWinner({ phase, candidates, winnerIndex }: PickerState): Candidate | undefined {
  return phase === 'finished' && winnerIndex !== null ? candidates[winnerIndex] : undefined;
}

function addCandidate(state: PickerState, pointerId: number | null, position: Point): PickerState {
  const number = createRange(1, MAX_PLAYER_COUNT).find((freeNumber) =>
    state.candidates.every((candidate) => candidate.number !== freeNumber),
  );
  if (number === undefined) return state;
  const candidates = [...state.candidates, { number, pointerId, position }];
  return { ...state, candidates, wasCanceled: false };
}

function reduceCollectingState(state: PickerState, action: CollectingAction): PickerState {
  const { candidates } = state;
  const hasFinger = (id: number): boolean => candidates.some(({ pointerId }) => pointerId === id);
  return match(action)
    .returnType<PickerState>()
    .with({ type: 'addFinger' }, ({ pointerId, position }) =>
      hasFinger(pointerId) ? state : addCandidate(state, pointerId, position),
    )
    .with({ type: 'removeFinger' }, ({ pointerId }) =>
      hasFinger(pointerId)
        ? { ...state, candidates: candidates.filter((other) => other.pointerId !== pointerId) }
        : state,
    )
    .with({ type: 'cancelFingers' }, ({ pointerIds }) =>
      pointerIds.some(hasFinger) ? { ...state, candidates: [], wasCanceled: true } : state,
    )
    .with({ type: 'addMarker' }, ({ position }) =>
      candidates.some((other) => getDistance(other.position, position) < MIN_MARKER_DISTANCE)
        ? state
        : addCandidate(state, null, position),
    )
    .with({ type: 'removeLastMarker' }, () => ({ ...state, candidates: candidates.slice(0, -1) }))
    .with({ type: 'startSpin' }, ({ winnerIndex }) =>
      candidates.length < MIN_CANDIDATE_COUNT || winnerIndex >= candidates.length
        ? state
        : { ...state, phase: 'spinning', candidates: sortClockwise(candidates), winnerIndex },
    )
    .exhaustive();
}

/** Markers stay for another spin. Fingers must touch again. */
function restartPicker({ mode, candidates }: PickerState): PickerState {
  const markers = candidates.filter(({ pointerId }) => pointerId === null);
  return {
    ...createPickerState(mode),
    candidates: markers.sort((first, second) => first.number - second.number),
  };
}

/** Returns `state` itself for an action with no effect, which lets the countdown continue. */
export function reducePickerState(state: PickerState, action: PickerAction): PickerState {
  return match(action)
    .returnType<PickerState>()
    .with({ type: 'changeMode' }, ({ mode }) => createPickerState(mode))
    .with({ type: 'restart' }, () => restartPicker(state))
    .with({ type: 'finishSpin' }, () =>
      state.phase === 'spinning' ? { ...state, phase: 'finished' } : state,
    )
    .otherwise((collectingAction) =>
      state.phase === 'collecting' ? reduceCollectingState(state, collectingAction) : state,
    );
}
