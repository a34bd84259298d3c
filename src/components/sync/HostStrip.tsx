import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useHostStatus } from '../../sync/SyncContext';
import { describeHosting } from './describeHosting';
import { StatusStrip } from './StatusStrip';

/** Renders nothing unless this device shares `gameId`. */
export function HostStrip({ gameId }: { gameId: string }): ReactNode {
  const navigation = useNavigation();
  const { session } = useHostStatus();
  if (session?.gameId !== gameId) return null;
  return (
    <StatusStrip
      {...describeHosting(session)}
      onPress={() => navigation.navigate('Host', { gameId })}
    />
  );
}
