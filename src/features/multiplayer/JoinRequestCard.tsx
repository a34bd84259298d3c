import type { ReactNode } from 'react';

import type { HostedSession } from '../../sync/status';
import { useSync } from '../../sync/SyncContext';
import { Button } from '../../ui/Button';
import { Card, CARD_PADDING, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { useFeedback } from '../../ui/useFeedback';
import { GuestAvatar } from './GuestAvatar';

const BORDER_WIDTH = 2;

/** Shows the oldest request of `session`, if it has one. */
export function JoinRequestCard({ session }: { session: HostedSession }): ReactNode {
  const styles = useStyles();
  const { host } = useSync();
  const { checkResult } = useFeedback();
  const [request, ...laterRequests] = session.requests;
  if (!request) return null;
  const { id, name } = request;
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <GuestAvatar name={name} gameId={session.gameId} />
        <Column fill>
          <Text weight="semibold">{`${name} wants to join`}</Text>
          {laterRequests.length > 0 && (
            <Text
              variant="caption"
              color="textMuted"
            >{`${laterRequests.length} more waiting`}</Text>
          )}
        </Column>
      </Row>
      <Row>
        <Button
          label="Decline"
          accessibleLabel={`Decline ${name}`}
          variant="secondary"
          size="small"
          flex={1}
          onPress={() => host.declineRequest(id)}
        />
        <Button
          label="Let in"
          accessibleLabel={`Let in ${name}`}
          size="small"
          flex={1}
          onPress={() => checkResult(host.approveRequest(id))}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: CARD_PADDING - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.accent,
  },
}));
