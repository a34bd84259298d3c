import type { ReactNode } from 'react';

import { StatusDot } from '../../components/sync/StatusDot';
import { MAX_GUEST_COUNT } from '../../sync/host/Admission';
import type { HostedSession, SessionGuest } from '../../sync/status';
import { Button } from '../../ui/Button';
import { Card, Column, Row } from '../../ui/layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { GuestAvatar } from './GuestAvatar';
import { PeerRow } from './PeerRow';

interface GuestListProps {
  session: HostedSession;
  onRemove(guest: SessionGuest): void;
}

export function GuestList({ session, onRemove }: GuestListProps): ReactNode {
  const { guests, gameId, isFull } = session;
  return (
    <Column gap="sm">
      <SectionLabel>{isFull ? 'Guests · full, remove one to add another' : 'Guests'}</SectionLabel>
      <Card>
        {guests.length === 0 && (
          <Text color="textMuted">
            {`Nobody yet. Up to ${MAX_GUEST_COUNT} can join, and you can keep scoring while you wait.`}
          </Text>
        )}
        {guests.map((guest) => (
          <PeerRow
            key={guest.id}
            avatar={<GuestAvatar name={guest.name} gameId={gameId} />}
            action={
              <Button
                label="Remove"
                accessibleLabel={`Remove ${guest.name}`}
                variant="secondary"
                size="small"
                onPress={() => onRemove(guest)}
              />
            }
          >
            <Text weight="semibold" numberOfLines={1}>
              {guest.name}
            </Text>
            <Row gap="xs">
              <StatusDot isLive={guest.isConnected} />
              <Text variant="caption" color="textMuted">
                {guest.isConnected ? 'Connected' : 'Disconnected'}
              </Text>
            </Row>
          </PeerRow>
        ))}
      </Card>
    </Column>
  );
}
