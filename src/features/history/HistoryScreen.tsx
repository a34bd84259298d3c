import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { DeleteGameDialog } from '../../components/DeleteGameDialog';
import { GAME_CATALOG } from '../../components/gameCatalog';
import { countGames, type GameListing, type HistoryFilter } from '../../db/historyRepository';
import type { ScreenProps } from '../../navigation/routes';
import { GAME_TYPES } from '../../scoring/types';
import { useQuery } from '../../store/useQuery';
import { Button } from '../../ui/Button';
import { Chip, ChipScroller } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount } from '../../ui/format';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { GameList } from './GameList';

const CATEGORIES: { value: HistoryFilter['category']; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'unfinished', label: 'Unfinished' },
  ...GAME_TYPES.map((value) => ({ value, label: GAME_CATALOG[value].name })),
];

export function HistoryScreen({ navigation, route }: ScreenProps<'History'>): ReactNode {
  const [filter, setFilter] = useState<HistoryFilter>({
    category: route.params?.category ?? 'all',
    searchText: '',
  });
  const deferredFilter = { ...filter, searchText: useDeferredValue(filter.searchText) };
  const [gameToDelete, setGameToDelete] = useState<GameListing | null>(null);
  const gameCount = useQuery((database) => countGames(database, 'all'));

  if (gameCount === 0) {
    return (
      <Screen
        header={<Header title="History" />}
        footer={<Button label="Pick a game" flex={1} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          icon={History}
          title="No games yet"
          message="Every game you play is kept here, even the ones you don’t finish."
        />
      </Screen>
    );
  }

  const header = (
    <>
      <Header title="History" subtitle={formatCount(gameCount, 'game')} />
      <TextField
        label="Search"
        isLabelHidden
        icon={Search}
        placeholder="Title or player"
        value={filter.searchText}
        returnKeyType="search"
        clearButtonMode="while-editing"
        onChangeText={(searchText) => setFilter({ ...filter, searchText })}
      />
      <ChipScroller inset={SPACING.lg}>
        {CATEGORIES.map(({ value: category, label }) => (
          <Chip
            key={category}
            label={label}
            isSelected={category === filter.category}
            onPress={() => setFilter({ ...filter, category })}
          />
        ))}
      </ChipScroller>
    </>
  );
  return (
    <Screen header={header} isScrollable={false}>
      {/* The key returns the list to its first page when the filter changes. */}
      <GameList
        key={`${deferredFilter.category}/${deferredFilter.searchText}`}
        filter={deferredFilter}
        onDelete={setGameToDelete}
      />
      {gameToDelete && (
        <DeleteGameDialog game={gameToDelete} onClose={() => setGameToDelete(null)} />
      )}
    </Screen>
  );
}
