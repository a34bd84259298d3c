import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { PlayerFormSheet } from '../../components/players/PlayerFormSheet';
import { selectPlayerListings } from '../../db/playerRepository';
import type { ScreenProps } from '../../navigation/routes';
import type { Player } from '../../scoring/types';
import { useQuery } from '../../store/useQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { PlayerRow } from './PlayerRow';

export function PlayersScreen({ navigation }: ScreenProps<'Players'>): ReactNode {
  const players = useQuery(selectPlayerListings);
  const [form, setForm] = useState<{ player: Player | null } | null>(null);
  const subtitle = players.length > 0 ? 'Tap a name for their Trophy Room' : undefined;
  return (
    <Screen
      isScrollable={false}
      header={<Header title="Players" subtitle={subtitle} />}
      footer={
        <Button label="Add player" icon={Plus} flex={1} onPress={() => setForm({ player: null })} />
      }
    >
      <FlatList
        data={players}
        contentContainerStyle={styles.list}
        renderItem={({ item: player }) => (
          <PlayerRow
            player={player}
            onOpen={() => navigation.navigate('Profile', { playerId: player.id })}
            onEdit={() => setForm({ player })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Users}
            title="No players yet"
            message="Add the people you play with. Their wins and best scores will collect here."
          />
        }
      />
      {form && <PlayerFormSheet player={form.player} onClose={() => setForm(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, gap: SPACING.sm } });
