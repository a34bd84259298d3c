import type { GameState, RoundEntry } from '../../types';

export interface CardGroup {
  kind: 'set' | 'run' | 'color';
  size: number;
}

export interface PhaseRequirement {
  phase: number;
  text: string;
  groups: CardGroup[];
}

const createSet = (size: number): CardGroup => ({ kind: 'set', size });
const createRun = (size: number): CardGroup => ({ kind: 'run', size });

export const PHASE_REQUIREMENTS: PhaseRequirement[] = [
  { phase: 1, text: '2 sets of 3', groups: [createSet(3), createSet(3)] },
  { phase: 2, text: 'Set of 3 + run of 4', groups: [createSet(3), createRun(4)] },
  { phase: 3, text: 'Set of 4 + run of 4', groups: [createSet(4), createRun(4)] },
  { phase: 4, text: 'Run of 7', groups: [createRun(7)] },
  { phase: 5, text: 'Run of 8', groups: [createRun(8)] },
  { phase: 6, text: 'Run of 9', groups: [createRun(9)] },
  { phase: 7, text: '2 sets of 4', groups: [createSet(4), createSet(4)] },
  { phase: 8, text: '7 cards of one color', groups: [{ kind: 'color', size: 7 }] },
  { phase: 9, text: 'Set of 5 + set of 2', groups: [createSet(5), createSet(2)] },
  { phase: 10, text: 'Set of 5 + set of 3', groups: [createSet(5), createSet(3)] },
];

export const PHASE_COUNT = PHASE_REQUIREMENTS.length;

export function getPhaseRequirement(phase: number): PhaseRequirement {
  const requirement = PHASE_REQUIREMENTS[phase - 1];
  if (!requirement) throw new RangeError(`phase must be 1 to ${PHASE_COUNT}, received ${phase}`);
  return requirement;
}

/** Returns the entries in which `seat` completed phase 1, phase 2 and so on, up to phase 10. */
export function getPhaseCompletions(state: GameState, seat: number): RoundEntry[] {
  return state.roundEntries
    .filter((entry) => entry.seat === seat && entry.meta.phaseDone)
    .sort((first, second) => first.round - second.round)
    .slice(0, PHASE_COUNT);
}

export function getCompletedPhaseCount(state: GameState, seat: number): number {
  return getPhaseCompletions(state, seat).length;
}

/** Returns the phase, 1 to 10, that `seat` attempts in `round` (default: after every entry). */
export function getCurrentPhase(state: GameState, seat: number, round = Infinity): number {
  const completions = getPhaseCompletions(state, seat).filter((entry) => entry.round < round);
  return Math.min(completions.length + 1, PHASE_COUNT);
}
