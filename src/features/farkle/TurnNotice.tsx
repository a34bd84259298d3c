import Flag from 'lucide-react-native/icons/flag';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';

import { useGame } from '../../components/GameContext';
import type { FarkleProgress } from '../../scoring/games/farkle/turns';
import { Banner } from '../../ui/Banner';
import { formatNumber } from '../../ui/format';
import type { CurrentTurn } from './useCurrentTurn';

interface TurnNoticeProps extends Pick<CurrentTurn, 'unsavedTurn' | 'commitTurn'> {
  progress: FarkleProgress;
}

/** At most one banner, because a small phone has no height for two. */
export function TurnNotice({ progress, unsavedTurn, commitTurn }: TurnNoticeProps): ReactNode {
  const { state } = useGame();
  if (unsavedTurn) {
    const { turn, points } = unsavedTurn;
    return (
      <Banner
        icon={Radio}
        tone="warning"
        message={`${state.players[turn.seat]?.displayName}’s turn was already saved.`}
        action={{ label: `Use ${formatNumber(points)}`, onPress: () => commitTurn(turn, points) }}
      />
    );
  }
  if (!progress.finalRound || progress.isFinalRoundComplete) return null;
  const message = `Final round — beat ${formatNumber(progress.finalRound.scoreToBeat)}`;
  return <Banner icon={Flag} tone="accent" message={message} />;
}
