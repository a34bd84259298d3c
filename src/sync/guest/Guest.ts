import {
  deleteGuestSession,
  selectGuestSession,
  type GuestSessionRow,
} from '../../db/guestRepository';
import type { Unsubscribe } from '../../platform/services';
import { normalizeName, validatePlayerName } from '../../scoring/playerName';
import { createFailure, createSuccess, type Result } from '../../scoring/result';
import { Listeners } from '../../store/Listeners';
import type { SyncEnvironment } from '../environment';
import type { GuestProblem, GuestStatus, JoinStatus } from '../status';
import type { HostAddress } from '../transport/types';
import { GuestSession } from './GuestSession';
import { HostLink } from './HostLink';
import type { Replicas } from './Replicas';

interface JoinAttempt {
  link: HostLink;
  resolve(result: Result<string>): void;
}

const IDLE: JoinStatus = { state: 'idle' };

function createJoinFailure(problem: GuestProblem): Result<never> {
  return createFailure({ code: problem, message: 'Couldn’t join the game.' });
}

/** The joining API for screens. A device follows at most one session. */
export class Guest {
  private readonly listeners = new Listeners();
  private session: GuestSession | null = null;
  private attempt: JoinAttempt | null = null;
  private status: GuestStatus = { join: IDLE, session: null };

  readonly subscribe = this.listeners.subscribe;

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly replicas: Replicas,
  ) {}

  readonly getStatus = (): GuestStatus => this.status;

  /** Resumes the stored session. The returned function disconnects and keeps it stored. */
  start(): Unsubscribe {
    const { stores, services } = this.environment;
    const subscriptions = [
      stores.games.addWriteHook((database, write) =>
        this.replicas.recordLocalWrite(database, write),
      ),
      stores.games.subscribe(() => this.handleGamesChange()),
      services.system.subscribeToForeground(() => this.resumeSession()),
    ];
    const row = selectGuestSession(stores.storage.database);
    this.session = row && this.createSession(row);
    this.resumeSession();
    this.publishStatus();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.session?.disconnect();
      this.session = null;
      this.cancelJoin();
    };
  }

  /**
   * Resolves to the id of the game once it is approved and stored. `status.join` shows the
   * progress. A failure's `code` is a `GuestProblem`, or the name's validation code. The current
   * session pauses during the attempt, and a successful attempt replaces it.
   */
  joinSession(address: HostAddress, name: string): Promise<Result<string>> {
    const failure = validatePlayerName(name, []);
    if (failure) return Promise.resolve(createFailure(failure));
    this.abortAttempt();
    // Bluetooth allows one connection between two phones.
    this.session?.disconnect();
    return new Promise((resolve) => {
      this.attempt = { link: this.createJoinLink(address, normalizeName(name)), resolve };
      this.publishStatus({ state: 'connecting', address });
    });
  }

  /** Ends a running attempt, which resolves with the code `canceled`, or clears a failed one. */
  cancelJoin(): void {
    this.abortAttempt();
    this.publishStatus(IDLE);
    this.resumeSession();
  }

  retryConnection(): void {
    if (!this.attempt) this.session?.retryConnection();
  }

  /** The game stays in History with its pending entries, which a later join delivers. */
  leaveSession(): Result {
    const result = this.environment.stores.storage.runWrite(deleteGuestSession);
    if (result.ok) this.closeSession();
    return result;
  }

  private createJoinLink(address: HostAddress, guestName: string): HostLink {
    // The first snapshot creates the session, which handles the link's events from then on.
    let session: GuestSession | null = null;
    const link: HostLink = new HostLink(this.environment, this.replicas, {
      address,
      guestName,
      storedSession: null,
      onStage: (state) => this.publishStatus({ state, address }),
      onSnapshot: (row) => {
        if (session) return session.handleSnapshot(row);
        session = this.createSession(row);
        session.adoptLink(link);
        this.session = session;
        this.finishAttempt(createSuccess(row.gameId), IDLE);
      },
      onProgress: () => session?.handleProgress(),
      onFailure: (problem) => {
        if (session) return session.handleFailure(problem);
        this.finishAttempt(createJoinFailure(problem), { state: 'failed', address, problem });
        this.resumeSession();
      },
    });
    return link;
  }

  private finishAttempt(result: Result<string>, join: JoinStatus): void {
    this.attempt?.resolve(result);
    this.attempt = null;
    this.publishStatus(join);
  }

  private abortAttempt(): void {
    this.attempt?.link.leaveSession();
    this.attempt?.resolve(createJoinFailure('canceled'));
    this.attempt = null;
  }

  private createSession(row: GuestSessionRow): GuestSession {
    return new GuestSession(this.environment, this.replicas, row, () => this.publishStatus());
  }

  private resumeSession(): void {
    if (this.attempt) return;
    if (this.session?.isExpired()) this.leaveSession();
    this.session?.retryAutomatically();
  }

  private closeSession(): void {
    this.session?.leave();
    this.session = null;
    this.publishStatus();
  }

  private handleGamesChange(): void {
    // A foreign key has already deleted the stored session with its game.
    if (this.session?.isGameDeleted()) this.closeSession();
    this.session?.sendNextMessage();
  }

  private publishStatus(join = this.status.join): void {
    this.status = { join, session: this.session?.getStatus() ?? null };
    this.listeners.notifyAll();
  }
}
