import type { Unsubscribe } from '../platform/services';
import { startSystemTimer, type StartTimer, type SyncEnvironment } from './environment';
import { Guest } from './guest/Guest';
import { JoinedGames } from './guest/JoinedGames';
import { Replicas } from './guest/Replicas';
import { Host } from './host/Host';
import type { BluetoothTransport } from './transport/types';

export interface Sync {
  host: Host;
  guest: Guest;
  joinedGames: JoinedGames;
  scanForHosts: BluetoothTransport['scanForHosts'];
  /**
   * Attaches to the game store and resumes the stored sessions. Call it before the user can enter
   * a score. The returned function detaches and disconnects, as when the app is ended.
   */
  start(): Unsubscribe;
}

type SyncOptions = Omit<SyncEnvironment, 'startTimer'> & { startTimer?: StartTimer };

/** Has no side effect until `start` is called. */
export function createSync({ startTimer = startSystemTimer, ...options }: SyncOptions): Sync {
  const environment = { ...options, startTimer };
  const replicas = new Replicas(environment);
  const host = new Host(environment);
  const guest = new Guest(environment, replicas);
  return {
    host,
    guest,
    joinedGames: new JoinedGames(environment, replicas),
    scanForHosts: (handlers) => environment.transports.bluetooth.scanForHosts(handlers),
    start() {
      const stopHost = host.start();
      const stopGuest = guest.start();
      return () => {
        stopHost();
        stopGuest();
      };
    },
  };
}
