import { replaceGuestSession, type GuestSessionRow } from '../../db/guestRepository';
import { isGameMissing, isSessionExpired, type SyncEnvironment } from '../environment';
import type { FollowedSession, GuestProblem } from '../status';
import { Timer } from '../Timer';
import { HostLink } from './HostLink';
import type { Replicas } from './Replicas';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 10_000;
/** At least 10 minutes. After that, only Retry or a return to the foreground uses the radio. */
const MAX_RETRY_COUNT = 64;

/** One stored session of a guest. It reconnects until the host ends it or the guest leaves. */
export class GuestSession {
  private link: HostLink | null = null;
  private isConnected = false;
  private problem: GuestProblem | null = null;
  private retryCount = 0;
  private readonly retryTimer: Timer;

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly replicas: Replicas,
    private row: GuestSessionRow,
    private readonly onChange: () => void,
  ) {
    this.retryTimer = new Timer(environment.startTimer, () => this.connect());
  }

  getStatus(): FollowedSession {
    const { gameId, hostName, address, endReason } = this.row;
    const linkState = this.isConnected ? 'connected' : 'connecting';
    const state = endReason ?? (this.link ? linkState : 'disconnected');
    return { gameId, hostName, transport: address.kind, state, problem: this.problem };
  }

  isGameDeleted(): boolean {
    return isGameMissing(this.environment, this.row.gameId);
  }

  isExpired(): boolean {
    const replica = this.replicas.getReplica(this.row.gameId);
    const currentTime = this.environment.services.clock.getTime();
    return (
      replica?.row.pendingMutations.length === 0 &&
      isSessionExpired(replica.displayedState.game, currentTime)
    );
  }

  /** Takes over the link that was approved. */
  adoptLink(link: HostLink): void {
    this.link = link;
    this.isConnected = true;
  }

  /** Connects at once and restarts the backoff, unless a link is open or being opened. */
  retryConnection(): void {
    this.retryCount = 0;
    this.connect();
  }

  retryAutomatically(): void {
    // Another attempt would prompt again, and closing the prompt is a return to the foreground.
    if (this.problem !== 'permissionDenied') this.retryConnection();
  }

  sendNextMessage(): void {
    this.link?.sendNextMessage();
  }

  leave(): void {
    this.link?.leaveSession();
    this.disconnect();
  }

  disconnect(): void {
    this.retryTimer.cancel();
    this.link?.close();
    this.link = null;
    this.isConnected = false;
  }

  handleSnapshot(row: GuestSessionRow): void {
    if (this.isConnected && row.gameId === this.row.gameId) return;
    this.row = row;
    this.isConnected = true;
    this.problem = null;
    this.onChange();
  }

  handleProgress(): void {
    this.retryCount = 0;
  }

  handleFailure(problem: GuestProblem): void {
    this.disconnect();
    this.problem = problem;
    if (problem === 'removed' || problem === 'hostStopped') {
      const row = { ...this.row, endReason: problem };
      this.row = row;
      // If this write fails, the next launch only tries to reconnect.
      this.environment.stores.storage.runWrite((database) => replaceGuestSession(database, row));
    } else if (problem !== 'permissionDenied' && this.retryCount < MAX_RETRY_COUNT) {
      this.retryTimer.restart(
        Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.retryCount, MAX_RETRY_DELAY_MS),
      );
      this.retryCount += 1;
    }
    this.onChange();
  }

  private connect(): void {
    if (this.link || this.row.endReason) return;
    this.retryTimer.cancel();
    this.link = new HostLink(this.environment, this.replicas, {
      address: this.row.address,
      guestName: this.row.guestName,
      storedSession: this.row,
      onSnapshot: (row) => this.handleSnapshot(row),
      onProgress: () => this.handleProgress(),
      onFailure: (problem) => this.handleFailure(problem),
    });
    this.onChange();
  }
}
