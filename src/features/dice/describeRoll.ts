import { sumValues } from '../../scoring/numbers';
import { formatList } from '../../ui/format';

/** Returns a screen reader's text, such as "Rolled 5, 2 and 6, total 13". */
export function describeRoll(values: number[]): string {
  const description = `Rolled ${formatList(values.map(String))}`;
  return values.length > 1 ? `${description}, total ${sumValues(values)}` : description;
}
