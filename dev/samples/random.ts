import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  /** Returns true `percent` times in 100. */
  getBoolean(percent: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Returns `count` distinct elements of `items` in random order. */
  pickItems<Item>(items: readonly Item[], count: number): Item[];
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Without a jump, the first outputs of consecutive seeds are correlated.
  generator.jump();
  const getInteger = (minimum: number, maximum: number): number =>
    uniformInt(generator, minimum, maximum);
  return {
    getInteger,
    getBoolean: (percent) => getInteger(1, 100) <= percent,
    pickItem(items) {
      const item = items[getInteger(0, Math.max(0, items.length - 1))];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
    pickItems(items, count) {
      const remaining = [...items];
      return items
        .slice(0, count)
        .flatMap(() => remaining.splice(getInteger(0, remaining.length - 1), 1));
    },
  };
}
