import type { IdService } from '../../src/platform/services';

/** Returns random UUIDs, as a phone does, so two fake devices never create the same id. */
export function createFakeIds(): IdService {
  return { createId: () => crypto.randomUUID() };
}
