import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectPlayers } from '../../db/playerRepository';
import { getUnusedColor } from '../../scoring/playerColors';
import type { Player } from '../../scoring/types';
import type { Participant } from '../../store/gameTransitions';
import { useStores } from '../../store/StoresContext';
import { useQuery } from '../../store/useQuery';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { Avatar } from './Avatar';

export function toParticipant({ id, name, color }: Player): Participant {
  return { playerId: id, displayName: name, color };
}

interface NewPlayerInput {
  name: string;
  error: string | null;
  setName(name: string): void;
  /** Stores the typed name as a player. Returns null, with `error` set, if it is refused. */
  createPlayer(): Player | null;
}

export function useNewPlayerInput(): NewPlayerInput {
  const { players } = useStores();
  const usedColors = useQuery(selectPlayers).map(({ color }) => color);
  const [input, setInput] = useState({ name: '', error: null as string | null });
  return {
    ...input,
    setName: (name) => setInput({ name, error: null }),
    createPlayer() {
      const color = getUnusedColor(usedColors);
      const result = players.createPlayer({ name: input.name, color });
      setInput(result.ok ? { name: '', error: null } : { ...input, error: result.failure.message });
      return result.ok ? result.value : null;
    },
  };
}

interface PlayerChooserProps {
  excludedPlayerIds: (string | null)[];
  input: NewPlayerInput;
  onChoose(player: Player): void;
}

/** Offers the saved players, and a field that creates one. */
export function PlayerChooser({
  excludedPlayerIds,
  input,
  onChoose,
}: PlayerChooserProps): ReactNode {
  const players = useQuery(selectPlayers).filter(({ id }) => !excludedPlayerIds.includes(id));

  function chooseNewPlayer(): void {
    const player = input.createPlayer();
    if (player) onChoose(player);
  }

  return (
    <>
      {players.length > 0 && (
        <View style={styles.chips}>
          {players.map((player) => (
            <Chip
              key={player.id}
              label={player.name}
              accessibleLabel={`Add ${player.name}`}
              leading={<Avatar name={player.name} color={player.color} size={28} />}
              onPress={() => onChoose(player)}
            />
          ))}
        </View>
      )}
      <TextField
        label="New player’s name"
        isLabelHidden
        icon={UserPlus}
        placeholder="New player"
        value={input.name}
        error={input.error}
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior={input.name === '' ? 'blurAndSubmit' : 'submit'}
        onChangeText={input.setName}
        onSubmitEditing={() => input.name !== '' && chooseNewPlayer()}
        trailing={
          input.name !== '' && <Button label="Add" size="small" onPress={chooseNewPlayer} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
