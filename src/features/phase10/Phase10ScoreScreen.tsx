import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Table2 from 'lucide-react-native/icons/table-2';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardKind } from '../../components/cards/usePointsInput';
import { ScoreScreenFrame } from '../../components/frame/ScoreScreenFrame';
import { useGame } from '../../components/GameContext';
import {
  getFirstOpenCell,
  RoundEntrySheet,
  type RoundCell,
} from '../../components/rounds/RoundEntrySheet';
import { RoundLogSheet } from '../../components/rounds/RoundLogSheet';
import { PHASE10_CARD_POINTS } from '../../scoring/games/phase10/cards';
import {
  getCompletedPhaseCount,
  getCurrentPhase,
  getPhaseRequirement,
} from '../../scoring/games/phase10/phases';
import { getDealerSeat, getOpenRound, isRoundInProgress } from '../../scoring/rounds';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { PhaseGuideSheet } from './PhaseGuideSheet';
import { PlayerPhaseCard } from './PlayerPhaseCard';

const CARD_KINDS: CardKind[] = [
  { label: '1–9', points: PHASE10_CARD_POINTS.low, face: 7, color: 'green' },
  { label: '10–12', points: PHASE10_CARD_POINTS.high, face: 11, color: 'red' },
  { label: 'Skip', points: PHASE10_CARD_POINTS.skip, face: 'skip', color: 'blue' },
  { label: 'Wild', points: PHASE10_CARD_POINTS.wild, face: 'wild' },
];

export function Phase10ScoreScreen(): ReactNode {
  const game = useGame();
  const { state, isReadOnly } = game;
  const isNarrow = useIsNarrowScreen();
  // Deferred, so that the keypad above the cards responds before the cards render.
  const shownGame = useDeferredValue(game);
  const [entryCell, setEntryCell] = useState<RoundCell | null>(null);
  const [sheet, setSheet] = useState<'guide' | 'rounds' | null>(null);

  const round = getOpenRound(state);
  const dealer = isReadOnly ? undefined : state.players[getDealerSeat(state, round)];

  function describePhase(cell: RoundCell): string {
    const phase = getCurrentPhase(state, cell.seat, cell.round);
    return `Phase ${phase} · ${getPhaseRequirement(phase).text}`;
  }

  return (
    <ScoreScreenFrame
      subtitle={isNarrow ? `Round ${round}` : `Round ${round} · ${dealer?.displayName} deals`}
      isEntryOpen={entryCell !== null}
      headerAction={
        isReadOnly ? (
          <IconButton label="Rounds" icon={Table2} onPress={() => setSheet('rounds')} />
        ) : (
          <IconButton label="Phase guide" icon={BookOpen} onPress={() => setSheet('guide')} />
        )
      }
      footer={
        <>
          <View style={styles.roundsButton}>
            <Button
              label="Rounds"
              variant="secondary"
              flex={1}
              onPress={() => setSheet('rounds')}
            />
          </View>
          <Button
            label={`${isRoundInProgress(state) ? 'Finish' : 'Score'} round ${round}`}
            icon={Plus}
            flex={1}
            onPress={() => setEntryCell(getFirstOpenCell(state))}
          />
        </>
      }
    >
      {shownGame.rankedPlayers.map((player) => (
        <PlayerPhaseCard
          key={player.seat}
          {...player}
          completedCount={getCompletedPhaseCount(shownGame.state, player.seat)}
          isDealer={player.seat === dealer?.seat}
        />
      ))}
      {sheet === 'guide' && <PhaseGuideSheet onClose={() => setSheet(null)} />}
      {sheet === 'rounds' && (
        <RoundLogSheet
          title="Rounds"
          dealerSeat={dealer?.seat}
          onPressCell={setEntryCell}
          onClose={() => setSheet(null)}
        />
      )}
      {entryCell && (
        <RoundEntrySheet
          initialCell={entryCell}
          cardKinds={CARD_KINDS}
          describePhase={describePhase}
          onClose={() => setEntryCell(null)}
        />
      )}
    </ScoreScreenFrame>
  );
}

// A minimum instead of a share, so that the button widens for large text.
const styles = StyleSheet.create({ roundsButton: { minWidth: '31%' } });
