import { createDiceState, finishRoll, getValues, startRoll, toggleHold } from './diceState';

function rollValues(state, values) {
  return startRoll(state, () => values.shift());
}

it('gives each die its own value', () => {
  expect(getValues(rollValues(createDiceState(3), [4, 1, 6]))).toEqual([4, 1, 6]);
});

it('neither changes nor moves a held die', () => {
  const landedState = finishRoll(rollValues(createDiceState(2), [4, 1]));
  expect(rollValues(toggleHold(landedState, 0), [6]).dice).toEqual([
    { value: 4, isHeld: true, rollCount: 1 },
    { value: 6, isHeld: false, rollCount: 2 },
  ]);
});

it('releases a held die on the second toggle', () => {
  const landedState = finishRoll(rollValues(createDiceState(1), [4]));
  expect(toggleHold(toggleHold(landedState, 0), 0).dice[0].isHeld).toBe(false);
});

it.each([
  ['has not been rolled', createDiceState(1)],
  ['is rolling', rollValues(createDiceState(1), [4])],
])('does not hold a die that %s', (_name, state) => {
  expect(toggleHold(state, 0).dice[0].isHeld).toBe(false);
});
