import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/players/Avatar';
import { assignDistinctColors } from '../../scoring/playerColors';
import type { Participant } from '../../store/gameTransitions';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

interface ParticipantListProps {
  participants: Participant[];
  onChange(participants: Participant[]): void;
}

/** The chosen players, in playing order. */
export function ParticipantList({ participants, onChange }: ParticipantListProps): ReactNode {
  const colors = assignDistinctColors(participants.map(({ color }) => color));

  function moveParticipantUp(participant: Participant, index: number): void {
    const reordered = participants.filter((other) => other !== participant);
    reordered.splice(index - 1, 0, participant);
    onChange(reordered);
  }

  return (
    <Column>
      {participants.map((participant, index) => (
        <Row key={participant.playerId} style={styles.row}>
          <Text
            weight="semibold"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.seatNumber}
          >
            {index + 1}
          </Text>
          <Avatar name={participant.displayName} color={colors[index] ?? participant.color} />
          <Column fill>
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {participant.displayName}
            </Text>
          </Column>
          {index > 0 && (
            <IconButton
              label={`Move ${participant.displayName} up`}
              icon={ArrowUp}
              variant="plain"
              onPress={() => moveParticipantUp(participant, index)}
            />
          )}
          <IconButton
            label={`Remove ${participant.displayName}`}
            icon={X}
            variant="plain"
            onPress={() => onChange(participants.filter((other) => other !== participant))}
          />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 2, marginRight: -SPACING.sm },
  seatNumber: { minWidth: 14 },
});
