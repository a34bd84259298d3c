import type { ReactNode } from 'react';

import { getLastRound, getRunningTotals } from '../../scoring/rounds';
import { Card, CARD_PADDING, useContentWidth } from '../../ui/layout';
import { LineChart } from '../../ui/LineChart';
import { SectionLabel } from '../../ui/SectionLabel';
import { useGame } from '../GameContext';
import { describeLead } from '../standings/rankedPlayers';

export function RunningTotalsChart({
  width,
  height,
}: {
  width: number;
  height: number;
}): ReactNode {
  const { state, rankedPlayers } = useGame();
  const totals = getRunningTotals(state);
  return (
    <LineChart
      label={`Chart of totals by round. ${describeLead(rankedPlayers)}.`}
      series={state.players.map(({ seat, displayName, color }) => ({
        label: displayName,
        color,
        values: totals[seat] ?? [],
      }))}
      xAxisTitle="Total points after each round"
      width={width}
      height={height}
    />
  );
}

/** The `Analysis` of a game that is scored in rounds. */
export function RunningTotalsCard(): ReactNode {
  const { state } = useGame();
  const width = useContentWidth() - 2 * CARD_PADDING;
  if (getLastRound(state) === 0) return null;
  return (
    <Card>
      <SectionLabel>How it went</SectionLabel>
      <RunningTotalsChart width={width} height={200} />
    </Card>
  );
}
