import type { RandomService } from './services';

const BYTE_VALUE_COUNT = 256;

/** Returns an integer from 0 to `count` - 1, each with the same probability. */
export function getRandomInteger(random: RandomService, count: number): number {
  if (!Number.isInteger(count) || count < 1 || count > BYTE_VALUE_COUNT) {
    throw new RangeError(`count must be an integer from 1 to ${BYTE_VALUE_COUNT}, not ${count}`);
  }
  // Bytes past the last whole multiple of `count` are rejected: they would favor low results.
  const byteLimit = BYTE_VALUE_COUNT - (BYTE_VALUE_COUNT % count);
  for (;;) {
    const [byte] = random.getRandomBytes(1);
    if (byte === undefined) throw new Error('getRandomBytes(1) returned no byte');
    if (byte < byteLimit) return byte % count;
  }
}
