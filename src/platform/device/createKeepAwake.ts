import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ErrorReporter, KeepAwakeService } from '../services';

export function createKeepAwake(errorReporter: ErrorReporter): KeepAwakeService {
  let lockCount = 0;
  return {
    acquireLock() {
      // The native module keeps the screen on while any tag is active, and does not count repeats.
      lockCount += 1;
      const tag = `lock-${lockCount}`;
      activateKeepAwakeAsync(tag).catch(errorReporter.reportError);
      return () => {
        deactivateKeepAwake(tag).catch(errorReporter.reportError);
      };
    },
  };
}
