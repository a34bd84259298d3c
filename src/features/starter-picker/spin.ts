const MIN_STEP_COUNT = 14;

/** Returns a number of steps from index 0 that ends on `winnerIndex` after whole laps. */
export function getSpinStepCount(candidateCount: number, winnerIndex: number): number {
  return Math.ceil((MIN_STEP_COUNT - winnerIndex) / candidateCount) * candidateCount + winnerIndex;
}

/** Returns 1 when the fractional `step` is on `index`, falling to 0 one step away. */
export function getSpinHighlight(step: number, index: number, candidateCount: number): number {
  'worklet';
  const offset = Math.abs((step % candidateCount) - index);
  return Math.max(0, 1 - Math.min(offset, candidateCount - offset));
}

/** Keeps the cyclic order, so that play still goes around the table. */
export function rotateToFront<Item>(items: Item[], index: number): Item[] {
  return [...items.slice(index), ...items.slice(0, index)];
}
