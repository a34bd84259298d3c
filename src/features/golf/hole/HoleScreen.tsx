import Table2 from 'lucide-react-native/icons/table-2';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { EndGameDialog } from '../../../components/frame/EndGameDialog';
import { ScoreScreenFrame } from '../../../components/frame/ScoreScreenFrame';
import { useGame } from '../../../components/GameContext';
import { getHoleNumbers, getPar } from '../../../scoring/games/golf/course';
import { getIncompleteHoles } from '../../../scoring/games/golf/progress';
import { IconButton } from '../../../ui/IconButton';
import { describeHoles } from '../describeRound';
import { GridSheet } from '../grid/GridSheet';
import { CurrentNine } from './CurrentNine';
import { GolferList } from './GolferList';
import { HoleFooter } from './HoleFooter';
import { HoleHero } from './HoleHero';
import { HoleSwipeProvider, SwipeArea } from './holeSwipe';
import { useHoleEditor } from './useHoleEditor';

// Below this height the hero scrolls with the golfers, which leaves room for the neighboring rows.
const MIN_HEIGHT_FOR_PINNED_HERO = 600;

export function HoleScreen(): ReactNode {
  const { state } = useGame();
  const { game, players } = state;
  const { selection, selectHole, selectChangedRow, setPar, updateScore } = useHoleEditor();
  const [overlay, setOverlay] = useState<'grid' | 'endGame' | null>(null);
  const { hole } = selection;
  // On a new hole the hero paints first, and the golfers follow as they slide in.
  const deferredSelection = useDeferredValue(selection);
  const listSelection = deferredSelection.hole === hole ? selection : deferredSelection;
  const holes = getHoleNumbers(game);
  const incompleteHoles = getIncompleteHoles(state);
  const openGrid = (): void => setOverlay('grid');
  const closeOverlay = (): void => setOverlay(null);
  const isHeroPinned = useWindowDimensions().height >= MIN_HEIGHT_FOR_PINNED_HERO;
  const hero = (
    <SwipeArea>
      <HoleHero
        hole={hole}
        par={getPar(state, hole)}
        holes={holes}
        incompleteHoles={incompleteHoles}
        onChangePar={setPar}
      />
    </SwipeArea>
  );

  return (
    <ScoreScreenFrame
      subtitle={isHeroPinned ? describeHoles(game) : `Hole ${hole}`}
      headerAction={<IconButton label="Scorecard" icon={Table2} onPress={openGrid} />}
      isScrollable={false}
      isKeepAwakeEnabled={false}
      // Putts and the fairway follow the last strokes, so the footer offers the end instead.
      hasEndPrompt={false}
      onReverted={selectChangedRow}
      footer={
        <HoleFooter
          hole={hole}
          holes={holes}
          incompleteHoles={incompleteHoles}
          canFinish={game.sessionId === null}
          onSelectHole={selectHole}
          onFinish={() => setOverlay('endGame')}
          onOpenGrid={openGrid}
        />
      }
    >
      <HoleSwipeProvider hole={hole} onSelectHole={selectHole}>
        {isHeroPinned && hero}
        <GolferList
          selection={listSelection}
          header={!isHeroPinned && hero}
          footer={players.length === 1 && <CurrentNine hole={hole} onSelectHole={selectHole} />}
          onSelect={selectHole}
          onChangeScore={updateScore}
        />
      </HoleSwipeProvider>
      {overlay === 'grid' && (
        <GridSheet currentHole={hole} onSelectCell={selectHole} onClose={closeOverlay} />
      )}
      {overlay === 'endGame' && <EndGameDialog onCancel={closeOverlay} />}
    </ScoreScreenFrame>
  );
}
