import Table2 from 'lucide-react-native/icons/table-2';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { ScoreScreenFrame } from '../../components/frame/ScoreScreenFrame';
import { useCommitChanges, useGame } from '../../components/GameContext';
import { PlayerSheetLayout } from '../../components/scoreSheets/PlayerSheetLayout';
import { useSelectedSeat } from '../../components/scoreSheets/useSelectedSeat';
import {
  createYahtzeeBonusChanges,
  createYahtzeeBoxChanges,
  getYahtzeeSheet,
  getYahtzeeTurn,
} from '../../scoring/games/yahtzee/sheet';
import { applyRowChanges } from '../../scoring/rowChanges';
import type { RowChange, YahtzeeBox, YahtzeeBoxName } from '../../scoring/types';
import { IconButton } from '../../ui/IconButton';
import { useContentWidth } from '../../ui/layout';
import { AllPlayersSheet } from './AllPlayersSheet';
import { BonusCounter } from './BonusCounter';
import { BoxGrid } from './BoxGrid';
import { BoxValueSheet } from './BoxValueSheet';
import { describeTurn } from './describeTurn';

/** Returns the row that `changes` add to an empty box. A correction has none. */
function findNewBox([change]: RowChange[] = []): YahtzeeBox | undefined {
  if (change?.table !== 'yahtzeeBoxes' || change.before !== null) return undefined;
  return change.after ?? undefined;
}

export function YahtzeeScoreScreen(): ReactNode {
  const { state, undoStack, isReadOnly } = useGame();
  const commitChanges = useCommitChanges();
  const textWidth = useContentWidth() / Math.max(1, useWindowDimensions().fontScale);
  const turn = getYahtzeeTurn(state);
  const { seat, ownSeat, selectSeat, selectChangedSeat } = useSelectedSeat(turn?.seat ?? 0);
  const [entryBox, setEntryBox] = useState<YahtzeeBoxName | null>(null);
  const [isTableOpen, setIsTableOpen] = useState(false);
  const sheet = getYahtzeeSheet(state, seat);
  // An entry can change all 13 boxes, so they render after the tabs and the closing value sheet.
  const deferredSheet = useDeferredValue(sheet);

  function commitValue(box: YahtzeeBoxName, value: number | null): void {
    const changes = createYahtzeeBoxChanges(state, seat, box, value);
    if (!commitChanges(changes)) return;
    setEntryBox(null);
    // A guest who keeps their own sheet enters the next box there too.
    if (!findNewBox(changes) || seat === ownSeat) return;
    // After the last box the sheet stays, so that a last bonus goes to the same player.
    selectSeat(getYahtzeeTurn(applyRowChanges(state, changes))?.seat ?? seat);
  }

  const commitBonusCount = useLatestCallback((count: number) => {
    commitChanges(createYahtzeeBonusChanges(state, seat, count));
  });

  // The toast's Redo button stays reachable above an open value sheet.
  function showRevertedChanges(changes: RowChange[]): void {
    setEntryBox(null);
    selectChangedSeat(changes);
  }

  return (
    <ScoreScreenFrame
      subtitle={describeTurn(state, textWidth)}
      isScrollable={false}
      isEntryOpen={entryBox !== null}
      onReverted={showRevertedChanges}
      headerAction={
        <IconButton label="All players" icon={Table2} onPress={() => setIsTableOpen(true)} />
      }
    >
      <PlayerSheetLayout
        selectedSeat={seat}
        turnSeat={isReadOnly ? undefined : turn?.seat}
        latestEntry={findNewBox(undoStack.at(-1))}
        onSelectSeat={selectSeat}
      >
        <BoxGrid sheet={deferredSheet} onPressBox={isReadOnly ? null : setEntryBox} />
        <BonusCounter sheet={deferredSheet} onChange={isReadOnly ? null : commitBonusCount} />
      </PlayerSheetLayout>
      {entryBox && !isReadOnly && (
        <BoxValueSheet
          box={entryBox}
          playerName={state.players[seat]?.displayName ?? ''}
          storedValue={sheet.values[entryBox]}
          onSelect={(value) => commitValue(entryBox, value)}
          onClose={() => setEntryBox(null)}
        >
          {/* An extra Yahtzee also fills a box, and that entry moves on to the next player. */}
          {sheet.isBonusEnabled && entryBox !== 'yahtzee' && (
            <BonusCounter sheet={sheet} isOnSurface onChange={commitBonusCount} />
          )}
        </BoxValueSheet>
      )}
      {isTableOpen && <AllPlayersSheet onClose={() => setIsTableOpen(false)} />}
    </ScoreScreenFrame>
  );
}
