import { fromByteArray, toByteArray } from 'base64-js';

import type { BleAdvertisement } from '../../../platform/connectivity';
import type { RandomService } from '../../../platform/services';
import type { NearbyHost } from '../types';
import { SERVICE_UUID } from './packets';

const HOST_ID_LENGTH = 3;
/** A 31-byte scan response, less the 18 bytes that introduce a 128-bit service's data. */
const MAX_NAME_BYTE_COUNT = 13;

/** Returns 18 random bits as base64. */
export function createHostId(random: RandomService): string {
  return fromByteArray(random.getRandomBytes(HOST_ID_LENGTH)).slice(0, HOST_ID_LENGTH);
}

/** Returns `hostId` followed by as many whole code points of `label` as fit. */
export function formatAdvertisedName(hostId: string, label: string): string {
  const encoder = new TextEncoder();
  let name = hostId;
  for (const codePoint of label) {
    if (encoder.encode(name + codePoint).length > MAX_NAME_BYTE_COUNT) break;
    name += codePoint;
  }
  return name;
}

/** Returns null for an advertisement without a name, such as one before its scan response. */
export function parseAdvertisement(advertisement: BleAdvertisement): NearbyHost | null {
  // Android can advertise a local name only by renaming the adapter; iOS has no service data.
  const serviceData = advertisement.serviceData?.[SERVICE_UUID];
  const name = serviceData
    ? new TextDecoder().decode(toByteArray(serviceData))
    : advertisement.localName;
  if (!name || name.length < HOST_ID_LENGTH) return null;
  return {
    address: { kind: 'bluetooth', hostId: name.slice(0, HOST_ID_LENGTH) },
    label: name.slice(HOST_ID_LENGTH).trim(),
  };
}
