import type { Services } from '../../src/platform/services';

/** Makes the next requests for random bytes return `bytes`, one each. */
export function queueRandomBytes({ random }: Services, bytes: number[]) {
  const spy = jest.spyOn(random, 'getRandomBytes');
  for (const byte of bytes) spy.mockReturnValueOnce(Uint8Array.of(byte));
}
