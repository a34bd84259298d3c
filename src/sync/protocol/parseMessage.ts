import { array, lazy, mixed, number, object, string, type AnySchema, type ObjectShape } from 'yup';

import { playerNameSchema } from '../../scoring/playerName';
import { createStrictObject, idSchema, rowChangeSchema } from '../../scoring/schemas';
import { MAX_CHANGE_COUNT } from '../../scoring/validation';
import {
  CLOSE_REASONS,
  PROTOCOL_VERSION,
  type GuestMessage,
  type HostMessage,
  type Received,
} from './messages';
import { ProtocolError, VersionError } from './ProtocolError';

const MAX_FAILURE_MESSAGE_LENGTH = 300;

export type ParseMessage<Message> = (text: string) => Received<Message | { kind: 'heartbeat' }>;

const counterSchema = number().integer().min(0).max(Number.MAX_SAFE_INTEGER).required();
const nullSchema = mixed()
  .nullable()
  .test((value) => value === null);
const changesSchema = array(rowChangeSchema).min(1).max(MAX_CHANGE_COUNT).required();

const acceptanceSchema = createStrictObject({
  mutationId: counterSchema.min(1),
  outcome: string().oneOf(['applied', 'merged']).required(),
});
const rejectionSchema = createStrictObject({
  mutationId: counterSchema.min(1),
  outcome: string().required(),
  failure: createStrictObject({
    code: idSchema,
    message: string().max(MAX_FAILURE_MESSAGE_LENGTH).required(),
  }),
});
const receiptSchema = lazy((value) =>
  value?.outcome === 'rejected' ? rejectionSchema : acceptanceSchema,
);
const nullableReceiptSchema = lazy((value) => (value === null ? nullSchema : receiptSchema));

function createMessageSchema(gameId: AnySchema, payload?: ObjectShape): AnySchema {
  return createStrictObject({
    v: counterSchema,
    sessionId: idSchema.nullable(),
    kind: idSchema,
    gameId,
    payload: payload ? createStrictObject(payload) : nullSchema,
    seq: counterSchema,
    sentAt: number().required(),
  });
}

const emptySchema = createMessageSchema(nullSchema);
const gameIdOnlySchema = createMessageSchema(idSchema);
const mutationSchema = createMessageSchema(idSchema, {
  mutationId: counterSchema.min(1),
  changes: changesSchema,
});
const broadcastSchema = createMessageSchema(idSchema, {
  changes: changesSchema,
  receipt: nullableReceiptSchema,
});
// `decodeSnapshot` validates `state`.
const snapshotSchema = createMessageSchema(idSchema, {
  state: mixed().required(),
  receipt: nullableReceiptSchema,
});

/** Every version must keep these two fields, so that the peers can tell which one is older. */
const headerSchema = object({ v: counterSchema, kind: idSchema }).strict().required();

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's message quotes the text, which can hold a player's name.
    throw new ProtocolError(`Frame of ${text.length} characters is not valid JSON`);
  }
}

function createParser<Message extends { kind: string }>(
  schemasByKind: Record<Message['kind'], AnySchema>,
): ParseMessage<Message> {
  const schemas = new Map(Object.entries<AnySchema>({ ...schemasByKind, heartbeat: emptySchema }));
  return (text) => {
    const value = parseJson(text);
    if (!headerSchema.isValidSync(value)) throw new ProtocolError('Message lacks v or kind');
    if (value.v !== PROTOCOL_VERSION) throw new VersionError(value.v);
    if (!schemas.get(value.kind)?.isValidSync(value)) {
      throw new ProtocolError(`Invalid message of kind ${value.kind}`);
    }
    return value as unknown as Received<Message>;
  };
}

export const parseGuestMessage = createParser<GuestMessage>({
  hello: createMessageSchema(nullSchema, {
    deviceId: idSchema,
    name: playerNameSchema,
    token: idSchema.nullable(),
  }),
  subscribe: createMessageSchema(idSchema, { clientId: idSchema }),
  entry: mutationSchema,
  delete: mutationSchema,
  leave: emptySchema,
});

export const parseHostMessage = createParser<HostMessage>({
  wait: emptySchema,
  welcome: createMessageSchema(idSchema, {
    token: idSchema,
    hostDeviceId: idSchema,
    hostName: playerNameSchema,
  }),
  nextGame: gameIdOnlySchema,
  close: createMessageSchema(nullSchema, { reason: string().oneOf(CLOSE_REASONS).required() }),
  snapshot: snapshotSchema,
  end: snapshotSchema,
  entry: broadcastSchema,
  delete: broadcastSchema,
  receipt: createMessageSchema(idSchema, { receipt: receiptSchema }),
  unavailable: gameIdOnlySchema,
});
