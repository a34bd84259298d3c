import type { Standing, WinMode } from './types';

/**
 * Returns standard competition ranks (1, 1, 3) in the order of `items`. `compareItems` is negative
 * when its first argument ranks higher.
 */
export function computeRanks<Item>(
  items: readonly Item[],
  compareItems: (first: Item, second: Item) => number,
): number[] {
  return items.map((item) => 1 + items.filter((other) => compareItems(other, item) < 0).length);
}

/** Combines `totals` and `ranks`, which are both indexed by seat. */
export function createStandings(totals: number[], ranks: (number | null)[]): Standing[] {
  return totals.map((total, seat) => ({ seat, total, rank: ranks[seat] ?? null }));
}

export function rankTotals(totals: number[], winMode: WinMode): Standing[] {
  const direction = winMode === 'low' ? 1 : -1;
  const ranks = computeRanks(totals, (first, second) => direction * (first - second));
  return createStandings(totals, ranks);
}

type RankedSeat = Pick<Standing, 'seat' | 'rank'>;

/** Returns a copy ordered by rank, then by seat, with unranked players last. */
export function sortByRank<Item extends RankedSeat>(standings: readonly Item[]): Item[] {
  const getSortKey = (item: Item): number => item.rank ?? Number.MAX_SAFE_INTEGER;
  return [...standings].sort(
    (first, second) => getSortKey(first) - getSortKey(second) || first.seat - second.seat,
  );
}
