import { fromByteArray, toByteArray } from 'base64-js';

export const SERVICE_UUID = '7c1e5a40-93b6-4f0d-8a27-5d3c6e9b41f2';
export const WRITE_UUID = '7c1e5a41-93b6-4f0d-8a27-5d3c6e9b41f2';
export const NOTIFY_UUID = '7c1e5a42-93b6-4f0d-8a27-5d3c6e9b41f2';

/** The payload of the default MTU, which every link supports. */
export const MIN_PACKET_BYTE_COUNT = 20;
/** The longest attribute value that GATT allows. */
const MAX_PACKET_BYTE_COUNT = 512;
const HEADER_BYTE_COUNT = 1;

export const CONNECTION_ID_COUNT = 64;

const PACKET_TYPES = ['data', 'open', 'accept', 'close'] as const;
export type PacketType = (typeof PACKET_TYPES)[number];

/**
 * One write or notification. A radio link can outlive a connection, so packets open and close
 * connections, and `connectionId` tells a connection's packets from its predecessor's.
 */
export interface Packet {
  type: PacketType;
  connectionId: number;
  body: Uint8Array;
}

/** Returns base64. The header byte holds the type in 2 bits and `connectionId` in 6. */
export function encodePacket(
  type: PacketType,
  connectionId: number,
  body: Uint8Array = new Uint8Array(0),
): string {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + body.length);
  bytes[0] = PACKET_TYPES.indexOf(type) * CONNECTION_ID_COUNT + connectionId;
  bytes.set(body, HEADER_BYTE_COUNT);
  return fromByteArray(bytes);
}

/** Returns null for an empty value. */
export function decodePacket(base64Value: string): Packet | null {
  const bytes = toByteArray(base64Value);
  const header = bytes[0];
  if (header === undefined) return null;
  return {
    type: PACKET_TYPES[Math.floor(header / CONNECTION_ID_COUNT)] ?? 'data',
    connectionId: header % CONNECTION_ID_COUNT,
    body: bytes.subarray(HEADER_BYTE_COUNT),
  };
}

/** Returns the size of a packet's body on a link that carries `payloadByteCount` bytes. */
export function getMaxBodyByteCount(payloadByteCount: number): number {
  const packetByteCount = Math.max(payloadByteCount, MIN_PACKET_BYTE_COUNT);
  return Math.min(packetByteCount, MAX_PACKET_BYTE_COUNT) - HEADER_BYTE_COUNT;
}
