import type { ReactNode } from 'react';

import { useGame } from '../../components/GameContext';
import {
  PointsBreakdownCard,
  type PointsPart,
} from '../../components/scoreSheets/PointsBreakdownCard';
import { QWIXX_ROWS } from '../../scoring/games/qwixx/rows';
import { getQwixxSheet } from '../../scoring/games/qwixx/sheet';
import { useTheme } from '../../ui/ThemeProvider';
import { ROW_COLORS } from './rowColors';

export function QwixxAnalysis(): ReactNode {
  const { state } = useGame();
  const { colors } = useTheme();

  function getParts(seat: number): PointsPart[] {
    const { rows, penaltyPoints } = getQwixxSheet(state, seat);
    const rowParts = rows.map(({ color, points }) => ({
      label: QWIXX_ROWS[color].label,
      color: ROW_COLORS[color].background,
      points,
    }));
    return [...rowParts, { label: 'Penalties', color: colors.danger, points: penaltyPoints }];
  }

  return <PointsBreakdownCard getParts={getParts} />;
}
