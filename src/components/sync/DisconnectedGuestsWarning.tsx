import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useHostStatus } from '../../sync/SyncContext';
import { Banner } from '../../ui/Banner';
import { formatList } from '../../ui/format';

/** Names the guests of `gameId` whose entries may not have arrived. */
export function DisconnectedGuestsWarning({ gameId }: { gameId: string }): ReactNode {
  const { session } = useHostStatus();
  if (session?.gameId !== gameId) return null;
  const names = session.guests.filter((guest) => !guest.isConnected).map(({ name }) => name);
  if (names.length === 0) return null;
  const subject = `${formatList(names)} ${names.length === 1 ? 'is' : 'are'}`;
  return (
    <Banner
      icon={WifiOff}
      tone="warning"
      message={`${subject} disconnected. Their unsent scores won’t count.`}
    />
  );
}
