import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { formatNumber } from '../../ui/format';
import { useIsShortScreen } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { useGame } from '../GameContext';
import { PlayerTabs } from '../players/PlayerTabs';
import { getLeaders, sortBySeat } from '../standings/rankedPlayers';

interface PlayerSheetLayoutProps {
  selectedSeat: number;
  turnSeat?: number;
  /** Shown beside that player's total, because the sheet may have moved on to the next player. */
  latestEntry?: { seat: number; value: number };
  onSelectSeat(seat: number): void;
  children: ReactNode;
}

/** Every player's total, pinned above one player's sheet. It needs a parent of bounded height. */
export function PlayerSheetLayout({
  selectedSeat,
  turnSeat,
  latestEntry,
  onSelectSeat,
  children,
}: PlayerSheetLayoutProps): ReactNode {
  const { rankedPlayers } = useGame();
  const isShortScreen = useIsShortScreen();
  const isAllTied = getLeaders(rankedPlayers).length === rankedPlayers.length;
  const tabs = sortBySeat(rankedPlayers).map(({ seat, name, color, total, rank }) => ({
    seat,
    name,
    color,
    valueText: formatNumber(total),
    note: seat === latestEntry?.seat ? `+${latestEntry.value}` : undefined,
    isLeading: rank === 1 && !isAllTied,
    hasTurn: seat === turnSeat,
  }));
  return (
    <>
      <PlayerTabs tabs={tabs} selectedSeat={selectedSeat} onSelect={onSelectSeat} />
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.sheet, isShortScreen && styles.compact]}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 1, gap: SPACING.sm },
  compact: { gap: SPACING.xs },
});
