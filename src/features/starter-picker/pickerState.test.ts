import { createPickerState, getWinner, isCountingDown, reducePickerState } from './pickerState';

const START_SPIN = { type: 'startSpin', winnerIndex: 1 };
const FINISH_SPIN = { type: 'finishSpin' };

function getPosition(index) {
  return { x: (index % 3) / 2, y: Math.floor(index / 3) / 2 };
}

function addFinger(pointerId) {
  return { type: 'addFinger', pointerId, position: getPosition(pointerId) };
}

function removeFinger(pointerId) {
  return { type: 'removeFinger', pointerId };
}

function addMarker(index) {
  return { type: 'addMarker', position: getPosition(index) };
}

function applyActions(state, ...actions) {
  return actions.reduce(reducePickerState, state);
}

function createState(mode, count) {
  const actions = [...Array(count).keys()].map(mode === 'fingers' ? addFinger : addMarker);
  return applyActions(createPickerState(mode), ...actions);
}

function getNumbers(state) {
  return state.candidates.map(({ number }) => number);
}

it.each([
  ['fingers', 1, false],
  ['fingers', 2, true],
  ['markers', 2, false],
])('with %s, a count of %i counts down: %s', (mode, count, expected) => {
  expect(isCountingDown(createState(mode, count))).toBe(expected);
});

it.each(['fingers', 'markers'])('accepts at most 8 %s', (mode) => {
  expect(getNumbers(createState(mode, 9))).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

it('gives a new finger the number of a lifted one', () => {
  const state = applyActions(createState('fingers', 3), removeFinger(1), addFinger(5));
  expect(getNumbers(state)).toEqual([1, 3, 2]);
});

it.each([
  ['a ninth finger', addFinger(8)],
  ['the lift of an unknown finger', removeFinger(8)],
  ['the cancel of an unknown finger', { type: 'cancelFingers', pointerIds: [8] }],
])('keeps the same state for %s', (_name, action) => {
  const state = createState('fingers', 8);
  expect(reducePickerState(state, action)).toBe(state);
});

it('clears every finger on a cancel', () => {
  const state = applyActions(createState('fingers', 5), { type: 'cancelFingers', pointerIds: [0] });
  expect(state).toMatchObject({ candidates: [], wasCanceled: true });
});

it('does not spin with one candidate', () => {
  const state = applyActions(createState('markers', 1), { type: 'startSpin', winnerIndex: 0 });
  expect(state.phase).toBe('collecting');
});

it('has no winner until the spin finishes', () => {
  expect(getWinner(applyActions(createState('fingers', 2), START_SPIN))).toBeUndefined();
});

it.each([addFinger(5), removeFinger(0), { type: 'cancelFingers', pointerIds: [0, 1] }])(
  'ignores $type during the spin',
  (action) => {
    const state = applyActions(createState('fingers', 2), START_SPIN);
    expect(reducePickerState(state, action)).toBe(state);
  },
);

it('ignores a marker on top of another', () => {
  expect(getNumbers(applyActions(createState('markers', 2), addMarker(0)))).toEqual([1, 2]);
});

it('removes the newest marker', () => {
  const state = applyActions(createState('markers', 3), { type: 'removeLastMarker' });
  expect(getNumbers(state)).toEqual([1, 2]);
});

it.each([
  ['fingers', []],
  ['markers', [1, 2, 3, 4]],
])('restarts %s with the candidates %j', (mode, expectedNumbers) => {
  const state = applyActions(createState(mode, 4), START_SPIN, FINISH_SPIN, { type: 'restart' });
  expect(getNumbers(state)).toEqual(expectedNumbers);
});
