import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { ScoreScreenFrame } from '../../components/frame/ScoreScreenFrame';
import { useGame } from '../../components/GameContext';
import { NumberEntrySheet } from '../../components/keypad/NumberEntrySheet';
import { ChartButton } from '../../components/rounds/ChartButton';
import { StandingsWithTable } from '../../components/rounds/StandingsWithTable';
import { TargetStandings } from '../../components/standings/TargetStandings';
import { DEFAULT_UNO_TARGET } from '../../scoring/games/uno/definition';
import { getDealerSeat, getOpenRound } from '../../scoring/rounds';
import { useStores } from '../../store/StoresContext';
import { Button } from '../../ui/Button';
import { formatNumber } from '../../ui/format';
import { useFeedback } from '../../ui/useFeedback';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { FirstRoundPrompt } from './FirstRoundPrompt';
import { UnoRoundSheet, type UnoRoundSelection } from './UnoRoundSheet';

export function UnoScoreScreen(): ReactNode {
  const { state, isReadOnly } = useGame();
  const { games } = useStores();
  const { checkResult } = useFeedback();
  const isNarrow = useIsNarrowScreen();
  const [selection, setSelection] = useState<UnoRoundSelection | null>(null);
  const [isEditingTarget, setIsEditingTarget] = useState(false);

  const target = state.game.target ?? DEFAULT_UNO_TARGET;
  const round = getOpenRound(state);
  const dealerSeat = getDealerSeat(state, round);
  const targetText = `${isNarrow ? 'To' : 'First to'} ${formatNumber(target)}`;

  function saveTarget(nextTarget: number): void {
    const result = games.updateGameOptions(state.game.id, { ...state.game, target: nextTarget });
    if (checkResult(result)) setIsEditingTarget(false);
  }

  return (
    <ScoreScreenFrame
      subtitle={`${targetText} · ${state.players[dealerSeat]?.displayName} deals`}
      isScrollable={false}
      isEntryOpen={selection !== null || isEditingTarget}
      setupItems={[{ label: 'Change target', icon: Flag, onPress: () => setIsEditingTarget(true) }]}
      footer={
        <>
          <ChartButton />
          <Button
            label={`Score round ${round}`}
            icon={Plus}
            flex={1}
            onPress={() => setSelection({ round, seat: null })}
          />
        </>
      }
    >
      {!isReadOnly && state.roundEntries.length === 0 ? (
        <>
          <TargetStandings target={target} />
          <FirstRoundPrompt />
        </>
      ) : (
        <StandingsWithTable
          target={target}
          dealerSeat={isReadOnly ? undefined : dealerSeat}
          onPressCell={setSelection}
        />
      )}
      {selection && <UnoRoundSheet selection={selection} onClose={() => setSelection(null)} />}
      {isEditingTarget && (
        <NumberEntrySheet
          title="Target"
          caption="First to reach it ends the game"
          initialValue={target}
          onSubmit={saveTarget}
          onClose={() => setIsEditingTarget(false)}
        />
      )}
    </ScoreScreenFrame>
  );
}
