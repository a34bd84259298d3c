import type { ReactNode } from 'react';

import { useGame } from '../../../components/GameContext';
import { StandingsList } from '../../../components/standings/StandingsList';
import { getPlayedHoles } from '../../../scoring/games/golf/round';
import { formatCount } from '../../../ui/format';
import { Card, useContentWidth } from '../../../ui/layout';
import { createThemedStyles } from '../../../ui/ThemeProvider';
import { Scorecard, type ScorecardProps } from './Scorecard';

// A longer leaderboard would push the holes off the screen.
const MAX_PLAYERS_ABOVE_SCORECARD = 4;

/** The leaderboard, which has each golfer's total, and the scorecard. */
export function GolfGrid(props: Omit<ScorecardProps, 'width'>): ReactNode {
  const styles = useStyles();
  const { state, rankedPlayers } = useGame();
  const width = useContentWidth();
  const players = rankedPlayers.map((player) => {
    const holeCount = getPlayedHoles(state, player.seat).length;
    if (holeCount === 0) return player;
    return { ...player, detail: `Total ${player.total} · ${formatCount(holeCount, 'hole')}` };
  });
  const leaderboard = (
    <Card style={styles.leaderboard}>
      <StandingsList players={players} />
    </Card>
  );
  const isLeaderboardFirst = players.length <= MAX_PLAYERS_ABOVE_SCORECARD;
  return (
    <>
      {isLeaderboardFirst && leaderboard}
      <Scorecard width={width} {...props} />
      {!isLeaderboardFirst && leaderboard}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  leaderboard: { borderWidth: 1, borderColor: colors.border },
}));
