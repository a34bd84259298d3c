import type { ReactNode } from 'react';

import { useGame } from '../../../components/GameContext';
import { getHoleNumbers, isFrontNine } from '../../../scoring/games/golf/course';
import { useContentWidth } from '../../../ui/layout';
import { NineTable } from '../grid/NineTable';

interface CurrentNineProps {
  hole: number;
  onSelectHole(hole: number): void;
}

/** The nine that contains `hole`. A solo round has room for it below the controls. */
export function CurrentNine({ hole, onSelectHole }: CurrentNineProps): ReactNode {
  const { game } = useGame().state;
  const width = useContentWidth();
  const holes = getHoleNumbers(game).filter((other) => isFrontNine(other) === isFrontNine(hole));
  return <NineTable holes={holes} width={width} currentHole={hole} onPressCell={onSelectHole} />;
}
