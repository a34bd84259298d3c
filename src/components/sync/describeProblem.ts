import type { LucideIcon } from 'lucide-react-native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { MAX_GUEST_COUNT } from '../../sync/host/Admission';
import type { GuestProblem } from '../../sync/status';

interface ProblemDescription {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The system's settings for this app can fix it. */
  isFixedInSettings?: boolean;
  /** The other transport can avoid it. */
  isTransportSpecific?: boolean;
}

const CONNECTION_FAILURE: ProblemDescription = {
  icon: Unplug,
  title: 'Couldn’t connect',
  message: 'Keep the phones close together, with the app open on each, and try again.',
  isTransportSpecific: true,
};

const DESCRIPTIONS: Record<GuestProblem, ProblemDescription> = {
  noWifi: {
    icon: WifiOff,
    title: 'No Wi-Fi',
    message:
      'Put every phone on the same Wi-Fi. It needs no internet. If this phone is the hotspot, use Bluetooth.',
    isTransportSpecific: true,
  },
  localNetworkUnreachable: {
    icon: Lock,
    title: 'Can’t reach the host',
    message:
      'Either the host is on another Wi-Fi, or Local Network is turned off for this app in Settings.',
    isFixedInSettings: true,
    isTransportSpecific: true,
  },
  permissionDenied: {
    icon: Lock,
    title: 'Bluetooth isn’t allowed',
    message:
      'The app uses Bluetooth only to reach nearby phones. Allow it in Settings, or use a Wi-Fi code.',
    isFixedInSettings: true,
    isTransportSpecific: true,
  },
  bluetoothOff: {
    icon: BluetoothOff,
    title: 'Bluetooth is off',
    message: 'Turn it on in your phone’s settings, then try again.',
    isTransportSpecific: true,
  },
  locationOff: {
    icon: MapPinOff,
    title: 'Location is off',
    message:
      'This phone needs Location turned on to find others over Bluetooth. The app never reads where you are.',
    isTransportSpecific: true,
  },
  unsupported: {
    icon: BluetoothOff,
    title: 'Bluetooth isn’t available',
    message: 'This phone can’t do that over Bluetooth. Use a Wi-Fi code instead.',
    isTransportSpecific: true,
  },
  gameNotFound: {
    icon: SearchX,
    title: 'The host isn’t there',
    message: 'Ask the host to keep the app open and nearby, then try again.',
  },
  timeout: CONNECTION_FAILURE,
  canceled: CONNECTION_FAILURE,
  failed: CONNECTION_FAILURE,
  connectionLost: { ...CONNECTION_FAILURE, title: 'The connection dropped' },
  protocolError: {
    icon: TriangleAlert,
    title: 'The phones didn’t understand each other',
    message: 'Try again. If it keeps happening, update the app on both phones.',
  },
  declined: {
    icon: UserX,
    title: 'The host declined',
    message: 'Check with the host, then ask again with a name they’ll recognize.',
  },
  sessionFull: {
    icon: Users,
    title: 'This game is full',
    message: `It already has ${MAX_GUEST_COUNT} guests. Ask the host to remove one, then try again.`,
  },
  removed: {
    icon: UserX,
    title: 'The host removed you',
    message: 'You can ask to join again.',
  },
  hostStopped: {
    icon: Unplug,
    title: 'The host stopped hosting',
    message: 'You can join again when they start hosting.',
  },
  guestOutdated: {
    icon: CircleArrowUp,
    title: 'Update this phone’s app',
    message: 'The host has a newer version. Update Scorekeeper on this phone, then try again.',
  },
  hostOutdated: {
    icon: CircleArrowUp,
    title: 'The host’s app needs an update',
    message: 'This phone has a newer version. Ask the host to update Scorekeeper, then try again.',
  },
  gameConflict: {
    icon: TriangleAlert,
    title: 'This game is already on this phone',
    message: 'To join it, first delete this phone’s own copy from History.',
  },
  writeFailed: {
    icon: TriangleAlert,
    title: 'Couldn’t save the game',
    message: 'Check your phone’s free space and try again.',
  },
};

function isGuestProblem(code: string): code is GuestProblem {
  return code in DESCRIPTIONS;
}

/** `code` is a `GuestProblem` or a `TransportFailureReason`. Any other is described as `failed`. */
export function describeProblem(code: string): ProblemDescription {
  return DESCRIPTIONS[isGuestProblem(code) ? code : 'failed'];
}
