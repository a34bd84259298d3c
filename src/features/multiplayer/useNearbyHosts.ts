import { useEffect, useState } from 'react';

import { useSync } from '../../sync/SyncContext';
import type { TransportFailureReason } from '../../sync/transport/TransportError';
import type { NearbyHost } from '../../sync/transport/types';

const INITIAL_SEARCH_DURATION_MS = 6000;

interface ScanState {
  hosts: NearbyHost[];
  problem: TransportFailureReason | null;
  /** The scan has run long enough that an empty list is a result. It keeps running. */
  isSettled: boolean;
}

export interface NearbyHostScan extends ScanState {
  restartScan(): void;
}

const INITIAL_STATE: ScanState = { hosts: [], problem: null, isSettled: false };

/** Scans for Bluetooth hosts while `isEnabled`. */
export function useNearbyHosts(isEnabled: boolean): NearbyHostScan {
  const { scanForHosts } = useSync();
  const [state, setState] = useState(INITIAL_STATE);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) return;
    const updateState = (fields: Partial<ScanState>): void =>
      setState((current) => ({ ...current, ...fields }));
    const timer = setTimeout(() => updateState({ isSettled: true }), INITIAL_SEARCH_DURATION_MS);
    const stopScan = scanForHosts({
      onHostsChange: (hosts) => updateState({ hosts }),
      onError: ({ reason }) => updateState({ hosts: [], problem: reason }),
    });
    return () => {
      clearTimeout(timer);
      stopScan();
      setState(INITIAL_STATE);
    };
  }, [scanForHosts, isEnabled, restartCount]);

  return { ...state, restartScan: () => setRestartCount(restartCount + 1) };
}
