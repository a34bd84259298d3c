import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectPlayers } from '../../db/playerRepository';
import { getUnusedColor, PLAYER_COLORS } from '../../scoring/playerColors';
import type { Player } from '../../scoring/types';
import { useStores } from '../../store/StoresContext';
import { useQuery } from '../../store/useQuery';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { TextField } from '../../ui/TextField';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { useFeedback } from '../../ui/useFeedback';
import { Avatar } from './Avatar';

interface PlayerFormSheetProps {
  /** Null adds a player. */
  player: Player | null;
  onClose(): void;
  onDeleted?(): void;
}

export function PlayerFormSheet({ player, onClose, onDeleted }: PlayerFormSheetProps): ReactNode {
  const { players } = useStores();
  const { checkResult } = useFeedback();
  const usedColors = useQuery(selectPlayers).map(({ color }) => color);
  const [name, setName] = useState(player?.name ?? '');
  const [color, setColor] = useState(player?.color ?? getUnusedColor(usedColors));
  const [error, setError] = useState<string | null>(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { requestClose, discardDialog } = useDiscardConfirmation(
    name !== (player?.name ?? ''),
    onClose,
  );

  function savePlayer(): void {
    const fields = { name, color };
    const result = player ? players.updatePlayer(player.id, fields) : players.createPlayer(fields);
    if (result.ok) onClose();
    else setError(result.failure.message);
  }

  function deletePlayer(playerId: string): void {
    if (!checkResult(players.deletePlayer(playerId))) return;
    onClose();
    onDeleted?.();
  }

  return (
    <>
      <BottomSheet
        title={player ? 'Edit player' : 'New player'}
        onClose={requestClose}
        footer={
          <Row>
            {player && (
              <Button
                label="Delete"
                variant="plainDanger"
                flex={1}
                onPress={() => setIsConfirmingDelete(true)}
              />
            )}
            <Button label="Save" flex={2} onPress={savePlayer} />
          </Row>
        }
      >
        <TextField
          label="Name"
          value={name}
          error={error}
          autoFocus={!player}
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={(text) => {
            setName(text);
            setError(null);
          }}
          onSubmitEditing={savePlayer}
          trailing={
            <View style={styles.preview}>
              <Avatar name={name.trim()} color={color} />
            </View>
          }
        />
        <SectionLabel>Color</SectionLabel>
        <ColorPicker color={color} onChange={setColor} />
      </BottomSheet>
      {discardDialog}
      {player && isConfirmingDelete && (
        <Dialog
          title={`Delete ${player.name}?`}
          message="Their statistics are removed. Past games keep the name."
          actions={[
            { label: 'Delete player', variant: 'danger', onPress: () => deletePlayer(player.id) },
          ]}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}

function ColorPicker({
  color,
  onChange,
}: {
  color: string;
  onChange(color: string): void;
}): ReactNode {
  return (
    <View role="radiogroup" aria-label="Color" style={styles.swatches}>
      {PLAYER_COLORS.map(({ value, name }) => (
        <Touchable
          key={value}
          role="radio"
          label={name}
          isSelected={value === color}
          onPress={() => onChange(value)}
          style={[styles.swatch, { backgroundColor: value }]}
        >
          {value === color && <Icon icon={Check} color="ink" />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { paddingRight: SPACING.xs },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  swatch: {
    flexBasis: '17%',
    flexGrow: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
