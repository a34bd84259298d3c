import { GAME_CATALOG } from '../../components/gameCatalog';
import { formatToPar } from '../../scoring/games/golf/holeResult';
import type { CategoryStatistics } from '../../scoring/statistics/categories';
import { NO_VALUE } from '../../ui/format';

/** Rounds to an integer, but shows "0%" and "100%" only when they are exact. */
export function formatPercent(percent: number | null): string {
  if (percent === null) return NO_VALUE;
  const isExtreme = percent === 0 || percent === 100;
  return `${isExtreme ? percent : Math.min(99, Math.max(1, Math.round(percent)))}%`;
}

/** Rounds to one decimal, as in "+10.5", "−2" or "E". */
export function formatAverageToPar(toPar: number): string {
  return formatToPar(Number(toPar.toFixed(1)));
}

export function formatMonth(timestamp: number): string {
  return new Date(timestamp).toLocaleDateString(undefined, { month: 'long', year: 'numeric' });
}

export function getCategoryName({ type, title }: CategoryStatistics): string {
  return type === 'custom' ? title : GAME_CATALOG[type].name;
}
