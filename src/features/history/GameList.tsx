import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  HISTORY_PAGE_SIZE,
  selectHistory,
  type GameListing,
  type HistoryFilter,
} from '../../db/historyRepository';
import { useServices } from '../../platform/ServicesContext';
import { useQuery } from '../../store/useQuery';
import { EmptyState } from '../../ui/EmptyState';
import { formatDay, isSameDay } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { SectionLabel } from '../../ui/SectionLabel';
import { SPACING } from '../../ui/theme';
import { GameRow } from './GameRow';

interface GameListProps {
  filter: HistoryFilter;
  onDelete(game: GameListing): void;
}

export function GameList({ filter, onDelete }: GameListProps): ReactNode {
  const now = useServices().clock.getTime();
  // Cancels the screen's bottom padding, so that rows scroll to the edge of the display.
  const bottomInset = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const [limit, setLimit] = useState(HISTORY_PAGE_SIZE);
  const listings = useQuery((database) => selectHistory(database, filter, limit));

  function renderGame(listing: GameListing, previous: GameListing | undefined): ReactNode {
    return (
      <>
        {!(previous && isSameDay(previous.startedAt, listing.startedAt)) && (
          <View role="heading" style={previous ? styles.laterDay : styles.firstDay}>
            <SectionLabel>{formatDay(listing.startedAt, now)}</SectionLabel>
          </View>
        )}
        <GameRow
          listing={listing}
          action={
            <IconButton
              label={`Delete ${listing.title}`}
              icon={Trash}
              variant="plain"
              onPress={() => onDelete(listing)}
            />
          }
        />
      </>
    );
  }

  return (
    <FlatList
      aria-label="Games"
      data={listings}
      style={{ marginBottom: -bottomInset }}
      contentContainerStyle={[styles.list, { paddingBottom: bottomInset }]}
      initialNumToRender={8}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={() => listings.length === limit && setLimit(limit + HISTORY_PAGE_SIZE)}
      renderItem={({ item, index }) => (
        <View style={styles.item}>{renderGame(item, listings[index - 1])}</View>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={Search}
          title="No games match"
          message="Try another name, or choose All."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  item: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  firstDay: { paddingTop: SPACING.xs },
  laterDay: { paddingTop: SPACING.md },
});
