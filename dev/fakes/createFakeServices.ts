import type { Services } from '../../src/platform/services';
import { createFakeConnectivity } from '../connectivity/createFakeConnectivity';
import { createFakeAccelerometer } from './createFakeAccelerometer';
import { createFakeAccessibility } from './createFakeAccessibility';
import { createFakeClock } from './createFakeClock';
import { createFakeErrorReporter } from './createFakeErrorReporter';
import { createFakeFiles } from './createFakeFiles';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeIds } from './createFakeIds';
import { createFakeImageCapture } from './createFakeImageCapture';
import { createFakeKeepAwake } from './createFakeKeepAwake';
import { createFakeRandom } from './createFakeRandom';
import { createFakeSharing } from './createFakeSharing';
import { createFakeSqlite } from './createFakeSqlite';
import { createFakeSystem } from './createFakeSystem';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- FakeServices is inferred from it.
async function createDefaultFakes() {
  const files = createFakeFiles();
  return {
    sqlite: await createFakeSqlite({ files }),
    ids: createFakeIds(),
    random: createFakeRandom(),
    clock: createFakeClock(),
    haptics: createFakeHaptics(),
    accelerometer: createFakeAccelerometer(),
    imageCapture: createFakeImageCapture(),
    sharing: createFakeSharing(),
    files,
    keepAwake: createFakeKeepAwake(),
    accessibility: createFakeAccessibility(),
    errorReporter: createFakeErrorReporter(),
    system: createFakeSystem(),
    connectivity: createFakeConnectivity(),
  } satisfies Services;
}

export type FakeServices = Awaited<ReturnType<typeof createDefaultFakes>>;

/** Creates one device's services. The fakes run in jest, in Node and in a browser. */
export async function createFakeServices<Overrides extends Partial<Services> = object>(
  overrides?: Overrides,
): Promise<Omit<FakeServices, keyof Overrides> & Overrides> {
  return Object.assign(await createDefaultFakes(), overrides);
}
