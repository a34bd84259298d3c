import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactNode } from 'react';

import { getLastRound } from '../../scoring/rounds';
import { BottomSheet } from '../../ui/BottomSheet';
import { IconButton } from '../../ui/IconButton';
import { useContentWidth } from '../../ui/layout';
import { useGame } from '../GameContext';
import { StandingsList } from '../standings/StandingsList';
import { RunningTotalsChart } from './RunningTotalsChart';

/** A footer button that opens the running totals and the full standings. */
export function ChartButton(): ReactNode {
  const { state, rankedPlayers } = useGame();
  const width = useContentWidth();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label="Chart"
        icon={ChartLine}
        variant="footer"
        isDisabled={getLastRound(state) === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title="How it’s going" onClose={() => setIsOpen(false)}>
          <RunningTotalsChart width={width} height={230} />
          <StandingsList players={rankedPlayers} />
        </BottomSheet>
      )}
    </>
  );
}
