import type { QwixxColor } from '../../scoring/types';
import { getSolidAccent, GOLD } from '../../ui/theme';

/** The same in both schemes. `content` has a contrast of at least 4.5 on `background`. */
export const ROW_COLORS: Record<QwixxColor, { background: string; content: 'white' | 'ink' }> = {
  red: { background: getSolidAccent('red'), content: 'white' },
  yellow: { background: GOLD, content: 'ink' },
  green: { background: getSolidAccent('green'), content: 'white' },
  blue: { background: getSolidAccent('blue'), content: 'white' },
};
