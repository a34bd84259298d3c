import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { HostedSession } from '../../sync/status';
import { formatCount } from '../../ui/format';
import { describeProblem } from './describeProblem';
import type { StripContent } from './StatusStrip';

export function describeHosting({ guests, problem, hasWriteFailure }: HostedSession): StripContent {
  if (hasWriteFailure) {
    return { message: 'Couldn’t save a guest’s score', icon: TriangleAlert, isWarning: true };
  }
  if (problem) {
    const { title, icon } = describeProblem(problem);
    return { message: `Not live · ${title}`, icon, isWarning: true };
  }
  if (guests.length === 0) return { message: 'Live · no guests yet' };
  const connectedCount = guests.filter(({ isConnected }) => isConnected).length;
  const share = connectedCount < guests.length ? `${connectedCount} of ` : '';
  return { message: `Live · ${share}${formatCount(guests.length, 'guest')} connected` };
}
