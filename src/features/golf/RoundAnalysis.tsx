import { useState, type ReactNode } from 'react';

import { useGame } from '../../components/GameContext';
import { PlayerTabs } from '../../components/players/PlayerTabs';
import { formatScore } from '../../components/standings/rankedPlayers';
import { summarizeGolfRound, type GolfRoundSummary } from '../../scoring/games/golf/round';
import { formatCount } from '../../ui/format';
import { Card, Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { HoleSummaryDetails } from './HoleSummaryDetails';

function describeTotals(round: GolfRoundSummary): string {
  if (round.total === null) return 'No holes played';
  const hasBothNines = round.out !== null && round.in !== null;
  const nines = hasBothNines ? ` · Out ${round.out} · In ${round.in}` : '';
  return `${formatCount(round.total, 'stroke')} · ${formatCount(round.holesPlayed, 'hole')}${nines}`;
}

/** One golfer's round at a time, starting with the winner's. */
export function RoundAnalysis(): ReactNode {
  const { state, rankedPlayers } = useGame();
  const [selectedSeat, setSelectedSeat] = useState(rankedPlayers[0]?.seat ?? 0);
  const round = summarizeGolfRound(state, selectedSeat);
  return (
    <>
      {rankedPlayers.length > 1 && (
        <PlayerTabs
          tabs={rankedPlayers.map((player) => {
            const { seat, name, color } = player;
            return { seat, name, color, valueText: formatScore(player) };
          })}
          selectedSeat={selectedSeat}
          onSelect={setSelectedSeat}
        />
      )}
      <Card gap="lg">
        <Column>
          <Text variant="label" weight="bold" role="heading">
            {`${state.players[selectedSeat]?.displayName}’s round`}
          </Text>
          <Text variant="caption" color="textMuted">
            {describeTotals(round)}
          </Text>
        </Column>
        <HoleSummaryDetails summary={round} />
      </Card>
    </>
  );
}
