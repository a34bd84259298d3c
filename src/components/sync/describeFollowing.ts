import Radio from 'lucide-react-native/icons/radio';
import Unplug from 'lucide-react-native/icons/unplug';
import UserX from 'lucide-react-native/icons/user-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { FollowedSession } from '../../sync/status';
import type { StripContent } from './StatusStrip';

/** Returns whether `session` is connected or can connect again without another approval. */
export function isFollowing(session: FollowedSession): boolean {
  return session.state !== 'removed' && session.state !== 'hostStopped';
}

/** Stays true during the automatic attempts, so that the strip does not flicker. */
export function isDisconnected({ state, problem }: FollowedSession): boolean {
  return state === 'disconnected' || (state === 'connecting' && problem !== null);
}

export function describeFollowing(session: FollowedSession): StripContent {
  const { state, hostName } = session;
  const isBusy = state === 'connecting';
  if (isDisconnected(session)) {
    const message = 'Disconnected — scores kept locally';
    return { message, icon: WifiOff, isWarning: true, isBusy };
  }
  if (state === 'removed') {
    return { message: `${hostName} removed you`, icon: UserX, isWarning: true };
  }
  if (state === 'hostStopped') {
    return { message: `${hostName} stopped hosting`, icon: Unplug, isWarning: true };
  }
  if (isBusy) return { message: `Connecting to ${hostName}…`, icon: Radio, isBusy };
  return { message: `Live with ${hostName}` };
}
