import type { ReactNode } from 'react';

import { useKeepAwake } from '../../components/useKeepAwake';
import type { RootNavigation } from '../../navigation/routes';
import { useHostStatus } from '../../sync/SyncContext';
import { JoinRequestOverlay } from './JoinRequestOverlay';
import { useFollowHost } from './useFollowHost';
import { useRejectionAlerts } from './useRejectionAlerts';

/** What sessions need on every screen. Render it after the navigator, so that it covers sheets. */
export function SessionLayer({ navigation }: { navigation: RootNavigation }): ReactNode {
  const { session } = useHostStatus();
  // A locked phone stops serving its guests.
  useKeepAwake(session !== null);
  useFollowHost(navigation);
  useRejectionAlerts();
  if (!session || session.requests.length === 0) return null;
  return <JoinRequestOverlay session={session} navigation={navigation} />;
}
