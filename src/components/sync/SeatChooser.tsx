import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectPlayers } from '../../db/playerRepository';
import { useQuery } from '../../store/useQuery';
import { findSeatLink, type SeatLink } from '../../sync/guest/seatLinks';
import { useSync } from '../../sync/SyncContext';
import { Chip, ChipScroller } from '../../ui/Chip';
import { Column } from '../../ui/layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useFeedback } from '../../ui/useFeedback';
import { useGame } from '../GameContext';
import { Avatar } from '../players/Avatar';
import { useLinkSeat } from './useLinkSeat';

/** Links one seat of a joined game to a profile on this device. */
export function SeatChooser(): ReactNode {
  const { game, players } = useGame().state;
  const { joinedGames } = useSync();
  const { checkResult } = useFeedback();
  const linkSeat = useLinkSeat();
  const profiles = useQuery(selectPlayers);
  const link = findSeatLink(players);
  const linkedProfile = profiles.find(({ id }) => id === link?.playerId);
  const storeLink = (nextLink: SeatLink | null): void =>
    void checkResult(joinedGames.linkSeat(game.id, nextLink));

  return (
    <Column gap="sm">
      <SectionLabel>Which player are you?</SectionLabel>
      <View role="radiogroup" aria-label="Which player are you?" style={styles.chips}>
        {players.map((player) => (
          <Chip
            key={player.seat}
            label={player.displayName}
            leading={<Avatar name={player.displayName} color={player.color} size={28} />}
            isSelected={player.seat === link?.seat}
            onPress={() =>
              linkedProfile
                ? storeLink({ seat: player.seat, playerId: linkedProfile.id })
                : linkSeat(game.id, player)
            }
          />
        ))}
        <Chip label="Just watching" isSelected={link === null} onPress={() => storeLink(null)} />
      </View>
      <Text variant="caption" color="textMuted">
        {linkedProfile
          ? `The result counts in ${linkedProfile.name}’s statistics on this phone.`
          : 'Pick yourself to count it in your statistics.'}
      </Text>
      {link && profiles.length > 1 && (
        <>
          <SectionLabel>Your profile</SectionLabel>
          <ChipScroller inset={SPACING.lg}>
            {profiles.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                accessibleLabel={`${name}’s profile`}
                isSelected={id === link.playerId}
                onPress={() => storeLink({ seat: link.seat, playerId: id })}
              />
            ))}
          </ChipScroller>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
