import {
  deleteHostSession,
  selectHostSession,
  upsertHostSession,
  type HostSessionRow,
} from '../../db/hostRepository';
import type { Unsubscribe } from '../../platform/services';
import { normalizeName, validatePlayerName } from '../../scoring/playerName';
import { createFailure, type Failure, type Result } from '../../scoring/result';
import { Listeners } from '../../store/Listeners';
import type { SyncEnvironment } from '../environment';
import type { CloseReason } from '../protocol/messages';
import type { HostStatus } from '../status';
import { createTaskQueue } from '../transport/async';
import type { HostAddress, TransportKind } from '../transport/types';
import { HostListener } from './HostListener';
import { HostSession } from './HostSession';

interface HostingOptions {
  gameId: string;
  transport: TransportKind;
  /** Shown to guests. It must be a valid player name. */
  hostName: string;
}

const NOT_HOSTING: Failure = { code: 'notHosting', message: 'Hosting has stopped.' };
const ALREADY_HOSTING: Failure = { code: 'alreadyHosting', message: 'You are already hosting.' };
const NOT_HOSTABLE: Failure = {
  code: 'notHostable',
  message: 'Only a game in progress that was started on this phone can be hosted.',
};

/** The hosting API for screens. A device hosts at most one session. */
export class Host {
  private readonly listeners = new Listeners();
  private readonly enqueueTask = createTaskQueue();
  private session: HostSession | null = null;
  private isStarting = false;
  private status: HostStatus = { isStarting: false, session: null };

  readonly subscribe = this.listeners.subscribe;

  constructor(private readonly environment: SyncEnvironment) {}

  readonly getStatus = (): HostStatus => this.status;

  /** Resumes the stored session. The returned function disconnects and keeps it stored. */
  start(): Unsubscribe {
    const { stores, services } = this.environment;
    const subscriptions = [
      stores.games.addWriteHook(
        (database, write) => this.session?.recordLocalWrite(database, write) ?? null,
      ),
      stores.games.subscribe(() => this.handleGamesChange()),
      services.system.subscribeToForeground(() => this.resumeListening()),
    ];
    const row = selectHostSession(stores.storage.database);
    if (row)
      this.openSession(row, this.createListener(row.address.kind, row.hostName, row.address));
    this.resumeListening();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.closeSession();
    };
  }

  /** If the transport cannot listen, the failure's `code` is a `TransportFailureReason`. */
  async startHosting({ gameId, transport, hostName }: HostingOptions): Promise<Result> {
    if (this.session || this.isStarting) return createFailure(ALREADY_HOSTING);
    const failure = validatePlayerName(hostName, []) ?? this.validateGame(gameId);
    if (failure) return createFailure(failure);
    this.isStarting = true;
    this.publishStatus();
    try {
      return await this.createSession({ gameId, transport, hostName: normalizeName(hostName) });
    } finally {
      this.isStarting = false;
      this.publishStatus();
    }
  }

  /** Moves the session and its guests to an existing game. A new game needs no call. */
  shareGame(gameId: string): Result {
    const failure = this.validateGame(gameId);
    if (failure) return createFailure(failure);
    return this.session?.shareGame(gameId) ?? createFailure(NOT_HOSTING);
  }

  approveRequest(requestId: string): Result {
    return this.session?.admission.approveRequest(requestId) ?? createFailure(NOT_HOSTING);
  }

  declineRequest(requestId: string): void {
    this.session?.admission.declineRequest(requestId);
  }

  /** Revokes the guest's token. The guest can ask to join again. */
  removeGuest(guestId: string): Result {
    return this.session?.admission.removeGuest(guestId) ?? createFailure(NOT_HOSTING);
  }

  retryListening(): void {
    void this.session?.listener.listen();
  }

  stopHosting(): Result {
    const result = this.environment.stores.storage.runWrite(deleteHostSession);
    if (result.ok) this.closeSession('hostStopped');
    return result;
  }

  private validateGame(gameId: string): Failure | null {
    const game = this.environment.stores.games.getGame(gameId);
    if (!game.ok) return game.failure;
    const { status, sessionId } = game.value.state.game;
    return status === 'active' && sessionId === null ? null : NOT_HOSTABLE;
  }

  private async createSession({ gameId, transport, hostName }: HostingOptions): Promise<Result> {
    const { stores, services } = this.environment;
    const listener = this.createListener(transport, hostName);
    await listener.listen();
    const address = listener.getAddress();
    if (!address) {
      listener.close();
      return createFailure({
        code: listener.problem ?? 'failed',
        message: 'Couldn’t start hosting.',
      });
    }
    const row = { id: services.ids.createId(), gameId, sharedGameIds: [gameId], hostName, address };
    const result = stores.storage.runWrite((database) => upsertHostSession(database, row));
    if (result.ok) this.openSession(row, listener);
    else listener.close();
    return result;
  }

  private createListener(
    transport: TransportKind,
    label: string,
    previousAddress?: HostAddress,
  ): HostListener {
    return new HostListener(this.environment, {
      transport,
      label,
      previousAddress,
      enqueueTask: this.enqueueTask,
      onConnection: (connection) =>
        this.session
          ? this.session.admission.acceptConnection(connection)
          : void connection.close(),
      onChange: () => {
        this.session?.storeAddress();
        this.publishStatus();
      },
    });
  }

  private openSession(row: HostSessionRow, listener: HostListener): void {
    this.session = new HostSession(this.environment, row, listener, () => this.publishStatus());
    this.publishStatus();
  }

  private closeSession(reason?: CloseReason): void {
    const { session } = this;
    this.session = null;
    session?.close(reason);
    this.publishStatus();
  }

  private resumeListening(): void {
    if (this.session?.isExpired()) this.stopHosting();
    this.session?.listener.refreshAutomatically();
  }

  private handleGamesChange(): void {
    // A foreign key has already deleted the stored session with its game.
    if (this.session?.isGameDeleted()) this.closeSession('hostStopped');
    this.session?.handleGamesChange();
  }

  private publishStatus(): void {
    this.status = { isStarting: this.isStarting, session: this.session?.getStatus() ?? null };
    this.listeners.notifyAll();
  }
}
