import type { ReactNode } from 'react';

import { useGame } from '../../components/GameContext';
import { ScorecardTable } from '../../components/ScorecardTable';
import {
  PointsBreakdownCard,
  type PointsPart,
} from '../../components/scoreSheets/PointsBreakdownCard';
import { getYahtzeeSheet } from '../../scoring/games/yahtzee/sheet';
import { useContentWidth } from '../../ui/layout';
import { GOLD } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeProvider';

export function YahtzeeAnalysis(): ReactNode {
  const { state } = useGame();
  const { colors } = useTheme();
  const width = useContentWidth();

  function getParts(seat: number): PointsPart[] {
    const { upperSum, lowerSum, upperBonus, yahtzeeBonus } = getYahtzeeSheet(state, seat);
    return [
      { label: 'Upper', color: `${colors.accent}73`, points: upperSum },
      { label: 'Lower', color: colors.accent, points: lowerSum },
      { label: 'Bonuses', color: GOLD, points: upperBonus + yahtzeeBonus },
    ];
  }

  return (
    <>
      <PointsBreakdownCard getParts={getParts} />
      <ScorecardTable width={width} />
    </>
  );
}
