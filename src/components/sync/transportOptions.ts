import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Wifi from 'lucide-react-native/icons/wifi';

export const TRANSPORTS = {
  wifi: { value: 'wifi', label: 'Wi-Fi', icon: Wifi, alternative: 'bluetooth' },
  bluetooth: { value: 'bluetooth', label: 'Bluetooth', icon: Bluetooth, alternative: 'wifi' },
} as const;

export const TRANSPORT_OPTIONS = [TRANSPORTS.wifi, TRANSPORTS.bluetooth];
