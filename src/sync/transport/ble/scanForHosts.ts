import type { BleCentral, ConnectivityServices } from '../../../platform/connectivity';
import type { Unsubscribe } from '../../../platform/services';
import { toTransportError } from '../TransportError';
import type { NearbyHost, ScanHandlers } from '../types';
import { prepareCentral } from './adapterState';
import type { SharedScan } from './SharedScan';

/** A host leaves the list after one whole interval without an advertisement. */
const EXPIRY_INTERVAL_MS = 3000;

export function scanForHosts(
  connectivity: ConnectivityServices,
  scan: SharedScan,
  handlers: ScanHandlers,
): Unsubscribe {
  const hostsById = new Map<string, NearbyHost>();
  const recentHostIds = new Set<string>();
  let isStopped = false;
  let expiryTimer: ReturnType<typeof setInterval> | undefined;
  let removeObserver: Unsubscribe | undefined;

  function addHost(host: NearbyHost): void {
    const { hostId } = host.address;
    recentHostIds.add(hostId);
    // iOS can report a shortened name before the complete one.
    if ((hostsById.get(hostId)?.label.length ?? -1) >= host.label.length) return;
    hostsById.set(hostId, host);
    handlers.onHostsChange([...hostsById.values()]);
  }

  function removeExpiredHosts(): void {
    const expiredIds = [...hostsById.keys()].filter((hostId) => !recentHostIds.has(hostId));
    recentHostIds.clear();
    for (const hostId of expiredIds) hostsById.delete(hostId);
    if (expiredIds.length > 0) handlers.onHostsChange([...hostsById.values()]);
  }

  function startScan(central: BleCentral): void {
    if (isStopped) return;
    expiryTimer = setInterval(removeExpiredHosts, EXPIRY_INTERVAL_MS);
    removeObserver = scan.addObserver(central, { onHost: addHost, onError: failScan });
  }

  function stopScan(): void {
    isStopped = true;
    clearInterval(expiryTimer);
    removeObserver?.();
  }

  function failScan(error: unknown): void {
    if (isStopped) return;
    stopScan();
    handlers.onError(toTransportError(error));
  }

  prepareCentral(connectivity).then(startScan).catch(failScan);
  return stopScan;
}
