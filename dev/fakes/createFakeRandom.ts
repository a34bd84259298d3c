import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import type { RandomService } from '../../src/platform/services';

/** The same `seed` gives the same sequence of bytes. */
export function createFakeRandom(seed = 1): RandomService {
  const generator = mersenne(seed);
  return {
    getRandomBytes: (byteCount) =>
      Uint8Array.from({ length: byteCount }, () => uniformInt(generator, 0, 255)),
  };
}
