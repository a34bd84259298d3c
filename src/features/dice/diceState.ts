export const MAX_DIE_COUNT = 6;
export const FACE_COUNT = 6;

const INITIAL_VALUES = [5, 2, 6, 3, 4, 1];

export interface Die {
  value: number;
  isHeld: boolean;
  /** The number of rolls that moved this die. Each increment starts its animation. */
  rollCount: number;
}

export interface DiceState {
  /** While `idle`, the values are decoration. While `rolling`, they must not be revealed. */
  phase: 'idle' | 'rolling' | 'landed';
  dice: Die[];
}

export function createDiceState(dieCount: number): DiceState {
  return {
    phase: 'idle',
    dice: INITIAL_VALUES.slice(0, dieCount).map((value) => ({
      value,
      isHeld: false,
      rollCount: 0,
    })),
  };
}

export function countUnheldDice({ dice }: DiceState): number {
  return dice.filter((die) => !die.isHeld).length;
}

export function getValues({ dice }: DiceState): number[] {
  return dice.map((die) => die.value);
}

export function startRoll({ dice }: DiceState, generateValue: () => number): DiceState {
  return {
    phase: 'rolling',
    dice: dice.map((die) =>
      die.isHeld ? die : { ...die, value: generateValue(), rollCount: die.rollCount + 1 },
    ),
  };
}

export function finishRoll(state: DiceState): DiceState {
  return { ...state, phase: 'landed' };
}

/** Only a die that has landed can be held or released. */
export function toggleHold(state: DiceState, dieIndex: number): DiceState {
  if (state.phase !== 'landed') return state;
  return {
    ...state,
    dice: state.dice.map((die, index) =>
      index === dieIndex ? { ...die, isHeld: !die.isHeld } : die,
    ),
  };
}
