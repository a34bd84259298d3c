import type { QwixxColor } from '../../scoring/types';
import { getTheme, GOLD } from '../../ui/theme';

/** The same in both schemes. `content` has a contrast of at least 4.5 on `background`. */
export const ROW_COLORS: Record<QwixxColor, { background: string; content: 'white' | 'ink' }> = {
  red: { background: getTheme('light', 'red').colors.accentSolid, content: 'white' },
  yellow: { background: GOLD, content: 'ink' },
  green: { background: getTheme('light', 'green').colors.accentSolid, content: 'white' },
  blue: { background: getTheme('light', 'blue').colors.accentSolid, content: 'white' },
};
