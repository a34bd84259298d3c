import { getIpAddressAsync } from 'expo-network';
import { BleManager } from 'react-native-ble-plx';
import TcpSockets from 'react-native-tcp-socket';

import { getBlePeripheralModule } from '../../../../modules/ble-peripheral';
import type { ConnectivityServices } from '../../connectivity';
import { requestBlePermissions } from './requestBlePermissions';

export function createDeviceConnectivity(): ConnectivityServices {
  let bleManager: BleManager | undefined;
  return {
    tcp: TcpSockets,
    getWifiAddress,
    getBleCentral: () => (bleManager ??= new BleManager()),
    getBlePeripheral: getBlePeripheralModule,
    requestBlePermissions,
  };
}

async function getWifiAddress(): Promise<string | null> {
  const address = await getIpAddressAsync();
  // expo-network reports 0.0.0.0 without Wi-Fi. A link-local address belongs to no Wi-Fi network.
  return address === '0.0.0.0' || address.startsWith('169.254.') ? null : address;
}
