import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { JOIN_CODE_LENGTH } from '../../sync/transport/joinCode';
import type { HostAddress } from '../../sync/transport/types';
import { CodeTiles } from '../../ui/CodeField';
import { Card, useIsShortScreen } from '../../ui/layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

interface InvitationCardProps {
  address: HostAddress;
  hostName: string;
}

/** Tells the host what guests have to do to find this session. */
export function InvitationCard({ address, hostName }: InvitationCardProps): ReactNode {
  const cardStyle = [styles.card, !useIsShortScreen() && styles.tallCard];
  const joinLabel = (
    <Text weight="semibold" color="textMuted">
      Join
    </Text>
  );
  if (address.kind === 'bluetooth') {
    return (
      <Card style={cardStyle}>
        <SectionLabel>Visible nearby as</SectionLabel>
        <Text variant="title" align="center">
          {hostName}
        </Text>
        <Text color="textMuted" align="center" style={styles.instruction}>
          Tap {joinLabel} on a nearby phone, then Bluetooth and this name.
        </Text>
      </Card>
    );
  }
  return (
    <Card style={cardStyle}>
      <SectionLabel>Join code</SectionLabel>
      <View
        accessible
        role="img"
        aria-label={`Join code ${[...address.joinCode].join(' ')}`}
        style={styles.code}
      >
        <CodeTiles code={address.joinCode} length={JOIN_CODE_LENGTH} />
      </View>
      <Text color="textMuted" align="center" style={styles.instruction}>
        On the same Wi-Fi, tap {joinLabel} and type this code.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm },
  tallCard: { paddingVertical: SPACING.xl, gap: SPACING.md },
  code: { width: '100%', maxWidth: 316 },
  instruction: { maxWidth: 250 },
});
