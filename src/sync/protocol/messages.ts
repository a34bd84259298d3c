import type { Receipt } from '../../db/schema/sync';
import type { RowChange } from '../../scoring/types';

export const PROTOCOL_VERSION = 1;

export const CLOSE_REASONS = [
  'declined',
  'sessionFull',
  'removed',
  'hostStopped',
  'versionMismatch',
] as const;
export type CloseReason = (typeof CLOSE_REASONS)[number];

/** `delete` if every change deletes a row. A receiver treats both alike. */
type RowsKind = 'entry' | 'delete';

export interface Hello {
  deviceId: string;
  name: string;
  /** Null asks the host's user for approval. */
  token: string | null;
}

export interface Welcome {
  token: string;
  hostDeviceId: string;
  hostName: string;
}

export interface NumberedMutation {
  mutationId: number;
  changes: RowChange[];
}

// These types omit the envelope fields that `Channel` fills in: `v`, `sessionId` and `sentAt`.

export type GuestMessage =
  | { kind: 'hello'; payload: Hello }
  /** Asks for a snapshot of a shared game and for its later changes. */
  | { kind: 'subscribe'; gameId: string; payload: { clientId: string } }
  | { kind: RowsKind; gameId: string; payload: NumberedMutation }
  | { kind: 'leave' };

/** A `receipt` field is for the receiver's own latest mutation. */
export type GameMessage = { gameId: string; seq: number } & (
  | { kind: 'snapshot' | 'end'; payload: { state: unknown; receipt: Receipt | null } }
  | { kind: RowsKind; payload: { changes: RowChange[]; receipt: Receipt | null } }
  /** Answers a mutation that changed no row. */
  | { kind: 'receipt'; payload: { receipt: Receipt } }
  /** The subscribed game was deleted or cannot be read. */
  | { kind: 'unavailable' }
);

export type HostMessage =
  | { kind: 'wait' }
  /** `gameId` is the game that is shared now, as in `nextGame`. */
  | { kind: 'welcome'; gameId: string; payload: Welcome }
  | { kind: 'nextGame'; gameId: string }
  | { kind: 'close'; payload: { reason: CloseReason } }
  | GameMessage;

export type Received<Message> = Message & { sessionId: string | null };

export function getRowsKind(changes: RowChange[]): RowsKind {
  return changes.every(({ after }) => after === null) ? 'delete' : 'entry';
}
