import type { ConnectivityServices } from '../../../platform/connectivity';
import { TransportError } from '../TransportError';

/** A join code selects one of four ports from here, below every system's ephemeral range. */
const FIRST_PORT = 28471;

export const PORT_INDEXES = [0, 1, 2, 3];

export function getPort(portIndex: number): number {
  return FIRST_PORT + portIndex;
}

export async function requireWifiAddress(connectivity: ConnectivityServices): Promise<string> {
  const address = await connectivity.getWifiAddress();
  if (address === null) throw new TransportError('noWifi', 'The device has no Wi-Fi address');
  return address;
}

export function getHostOctets(address: string): [number, number] {
  const octets = address.split('.');
  return [Number(octets[2]), Number(octets[3])];
}

/** Returns `address` with its last two octets replaced by `hostOctets`. */
export function replaceHostOctets(address: string, hostOctets: [number, number]): string {
  return [...address.split('.').slice(0, 2), ...hostOctets].join('.');
}
