import { getRandomValues, randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { createDeviceConnectivity } from './connectivity/createDeviceConnectivity';
import { createAccelerometer } from './createAccelerometer';
import { createAccessibility } from './createAccessibility';
import { createErrorReporter } from './createErrorReporter';
import { createFiles } from './createFiles';
import { createHaptics } from './createHaptics';
import { createImageCapture } from './createImageCapture';
import { createKeepAwake } from './createKeepAwake';
import { createSharing } from './createSharing';
import { createSqlite } from './createSqlite';
import { createSystem } from './createSystem';

export function createDeviceServices(): Services {
  // First, so that it reports a crash in the creation of another service.
  const errorReporter = createErrorReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  return {
    sqlite: createSqlite(errorReporter),
    ids: { createId: randomUUID },
    // expo-crypto's getRandomBytes rejects more than 1,024 bytes; getRandomValues has no limit.
    random: { getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)) },
    clock: { getTime: Date.now },
    haptics: createHaptics(errorReporter),
    accelerometer: createAccelerometer(),
    imageCapture: createImageCapture(),
    sharing: createSharing(),
    files: createFiles(),
    keepAwake: createKeepAwake(errorReporter),
    accessibility: createAccessibility(errorReporter),
    errorReporter,
    system: createSystem(),
    connectivity: createDeviceConnectivity(),
  };
}
