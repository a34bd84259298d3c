import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { ScoreScreenFrame } from '../../components/frame/ScoreScreenFrame';
import { useGame } from '../../components/GameContext';
import { ChartButton } from '../../components/rounds/ChartButton';
import {
  getFirstOpenCell,
  RoundEntrySheet,
  type RoundCell,
} from '../../components/rounds/RoundEntrySheet';
import { RoundScoreTable } from '../../components/rounds/RoundScoreTable';
import { Podium } from '../../components/standings/Podium';
import { MAX_PLAYER_COUNT } from '../../scoring/gameSetup';
import { getDealerSeat, getOpenRound } from '../../scoring/rounds';
import { Button } from '../../ui/Button';
import { Card, CARD_PADDING, useContentWidth, useIsShortScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { EditSetupSheet } from './EditSetupSheet';
import { LatePlayerSheet } from './LatePlayerSheet';
import { TargetProgress } from './TargetProgress';

export function CustomScoreScreen(): ReactNode {
  const { state, rankedPlayers, isReadOnly } = useGame();
  const [entryCell, setEntryCell] = useState<RoundCell | null>(null);
  const [sheet, setSheet] = useState<'setup' | 'latePlayer' | null>(null);
  // Deferred, so that the keypad above the podium responds before the podium renders.
  const shownPlayers = useDeferredValue(rankedPlayers);
  const podiumWidth = useContentWidth() - 2 * CARD_PADDING;
  const isNarrow = useIsNarrowScreen();
  const podiumSize = useIsShortScreen() ? 'compact' : 'regular';

  const { winMode, target } = state.game;
  const hasDealer = state.players.length > 1 && !isReadOnly;
  const dealer = hasDealer ? state.players[getDealerSeat(state, getOpenRound(state))] : undefined;
  const winRule = winMode === 'low' ? 'Lowest wins' : 'Highest wins';
  const isFull = state.players.length >= MAX_PLAYER_COUNT;

  return (
    <ScoreScreenFrame
      subtitle={dealer && !isNarrow ? `${winRule} · ${dealer.displayName} deals` : winRule}
      isScrollable={false}
      isEntryOpen={entryCell !== null}
      setupItems={[
        {
          label: 'Add a player',
          description: isFull ? `A game can have up to ${MAX_PLAYER_COUNT} players` : undefined,
          icon: UserPlus,
          isDisabled: isFull,
          onPress: () => setSheet('latePlayer'),
        },
        {
          label: 'Edit game',
          description: 'Title, who wins and target',
          icon: Pencil,
          onPress: () => setSheet('setup'),
        },
      ]}
      footer={
        <>
          <ChartButton />
          <Button
            label="Add round"
            icon={Plus}
            flex={1}
            onPress={() => setEntryCell(getFirstOpenCell(state))}
          />
        </>
      }
    >
      <Card>
        <Podium players={shownPlayers} width={podiumWidth} size={podiumSize} />
        {target !== null && <TargetProgress players={shownPlayers} target={target} />}
      </Card>
      <RoundScoreTable dealerSeat={dealer?.seat} isBestHighlighted onPressCell={setEntryCell} />
      {!isReadOnly && state.roundEntries.length === 0 && (
        <Text color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
          Add a round after each hand. Tap any score later to change it.
        </Text>
      )}
      {entryCell && <RoundEntrySheet initialCell={entryCell} onClose={() => setEntryCell(null)} />}
      {sheet === 'setup' && <EditSetupSheet onClose={() => setSheet(null)} />}
      {sheet === 'latePlayer' && <LatePlayerSheet onClose={() => setSheet(null)} />}
    </ScoreScreenFrame>
  );
}
