import type { Failure } from '../scoring/result';
import type { RowChange } from '../scoring/types';
import type { TransportFailureReason } from './transport/TransportError';
import type { HostAddress, TransportKind } from './transport/types';

// What the screens read. Each object is immutable and replaced when it changes.

export interface JoinRequest {
  id: string;
  name: string;
}

export interface SessionGuest {
  id: string;
  name: string;
  isConnected: boolean;
}

export interface HostedSession {
  /** The shared game. It changes when the host creates a game or calls `shareGame`. */
  gameId: string;
  /** Holds the join code, which changes if the phone's Wi-Fi address does. */
  address: HostAddress;
  /** If false, `problem` gives the cause, or is null while an attempt to listen is running. */
  isListening: boolean;
  problem: TransportFailureReason | null;
  /** Oldest first. A request disappears if its guest cancels. */
  requests: JoinRequest[];
  guests: SessionGuest[];
  isFull: boolean;
  /** A guest's entry could not be stored. The guest keeps it and sends it again. */
  hasWriteFailure: boolean;
}

export interface HostStatus {
  /** `startHosting` is running. */
  isStarting: boolean;
  session: HostedSession | null;
}

/** Why a guest is not connected. */
export type GuestProblem =
  | TransportFailureReason
  | 'declined'
  | 'sessionFull'
  | 'removed'
  | 'hostStopped'
  /** Version mismatch: this phone needs the update. */
  | 'guestOutdated'
  /** Version mismatch: the host's phone needs the update. */
  | 'hostOutdated'
  | 'connectionLost'
  | 'protocolError'
  /** This phone has a game with the same id that it did not join from this host. */
  | 'gameConflict'
  | 'writeFailed';

export type JoinStatus =
  | { state: 'idle' }
  /** `loading` follows the approval, until the game has arrived. */
  | { state: 'connecting' | 'waitingForApproval' | 'loading'; address: HostAddress }
  | { state: 'failed'; address: HostAddress; problem: GuestProblem };

export interface FollowedSession {
  /** Changes when the host shares its next game, once this game's queue is empty. */
  gameId: string;
  hostName: string;
  transport: TransportKind;
  /** `removed` and `hostStopped` are final. `disconnected` retries with backoff. */
  state: 'connected' | 'connecting' | 'disconnected' | 'removed' | 'hostStopped';
  /** The latest failure. It stays set while `connecting`, so that a banner need not flicker. */
  problem: GuestProblem | null;
}

export interface GuestStatus {
  join: JoinStatus;
  session: FollowedSession | null;
}

export interface UndeliveredEntry {
  id: string;
  /** For each cell, `after` is the author's value and `before` is the value that it replaces. */
  changes: RowChange[];
}

export interface RejectedEntry extends UndeliveredEntry {
  /** `before` is the value displayed now. Empty if that already equals the author's value. */
  changes: RowChange[];
  failure: Failure;
}

/** The entries of one joined game that the host has not applied, oldest first. */
export interface UndeliveredEntries {
  pending: UndeliveredEntry[];
  rejected: RejectedEntry[];
}
