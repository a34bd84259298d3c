const NUMBER_FORMAT = new Intl.NumberFormat('en-US');
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

export const MINUS_SIGN = '−';
/** Shown where there is no value, which is different from zero. */
export const NO_VALUE = '–';

export function formatNumber(value: number): string {
  return `${value < 0 ? MINUS_SIGN : ''}${NUMBER_FORMAT.format(Math.abs(value))}`;
}

/** Returns "1 game" or "2 games". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Valid for `rank` from 1 to 20. */
export function formatOrdinal(rank: number): string {
  return `${rank}${ORDINAL_SUFFIXES[rank] ?? 'th'}`;
}

/** Returns "A", "A and B" or "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function formatDate(timestamp: number): string {
  return new Date(timestamp).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

export function isSameDay(firstTimestamp: number, secondTimestamp: number): boolean {
  return new Date(firstTimestamp).toDateString() === new Date(secondTimestamp).toDateString();
}

/** Returns "Today", "Yesterday" or the date, by the local calendar. */
export function formatDay(timestamp: number, now: number): string {
  if (isSameDay(timestamp, now)) return 'Today';
  const yesterday = new Date(now).setDate(new Date(now).getDate() - 1);
  return isSameDay(timestamp, yesterday) ? 'Yesterday' : formatDate(timestamp);
}
