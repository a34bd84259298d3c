import type { Failure } from './result';

/** Returns the first failure that `validateItem` reports for `items`, or null. */
export function findFailure<Item>(
  items: readonly Item[],
  validateItem: (item: Item) => Failure | null,
): Failure | null {
  for (const item of items) {
    const failure = validateItem(item);
    if (failure !== null) return failure;
  }
  return null;
}
