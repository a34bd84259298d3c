import { Accelerometer } from 'expo-sensors';

import type { AccelerometerService } from '../services';

/** Android's default of 100 ms misses the peaks of a shake. */
const SAMPLE_INTERVAL_MS = 20;

export function createAccelerometer(): AccelerometerService {
  return {
    subscribeToSamples(listener) {
      Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
      // Both platforms report `timestamp` in seconds since boot.
      const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) =>
        listener({ x, y, z, timestampMs: timestamp * 1000 }),
      );
      return () => subscription.remove();
    },
  };
}
