/** Moves `positions` apart until they are `gap` from each other, keeping their order and range. */
export function spreadPositions(
  positions: number[],
  gap: number,
  minimum: number,
  maximum: number,
): number[] {
  const sorted = positions
    .map((position, index) => ({ position, index }))
    .sort((first, second) => first.position - second.position);
  const spread = [...positions];
  let lowerBound = minimum;
  sorted.forEach(({ position, index }, order) => {
    const upperBound = maximum - gap * (sorted.length - 1 - order);
    const next = Math.max(lowerBound, Math.min(position, upperBound));
    spread[index] = next;
    lowerBound = next + gap;
  });
  return spread;
}
