import type { ReactNode } from 'react';

import { ScoreScreenFrame } from '../../components/frame/ScoreScreenFrame';
import { useGame } from '../../components/GameContext';
import { describeHoles } from './describeRound';
import { GolfGrid } from './grid/GolfGrid';
import { HoleScreen } from './hole/HoleScreen';

export function GolfScoreScreen(): ReactNode {
  const { state, isReadOnly } = useGame();
  if (!isReadOnly) return <HoleScreen />;
  return (
    <ScoreScreenFrame subtitle={describeHoles(state.game)}>
      <GolfGrid />
    </ScoreScreenFrame>
  );
}
