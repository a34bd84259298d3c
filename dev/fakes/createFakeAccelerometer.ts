import type { AccelerometerSample, AccelerometerService } from '../../src/platform/services';

interface FakeAccelerometer extends AccelerometerService {
  emitSample(sample: AccelerometerSample): void;
  getListenerCount(): number;
}

export function createFakeAccelerometer(): FakeAccelerometer {
  const listeners = new Set<(sample: AccelerometerSample) => void>();
  return {
    subscribeToSamples(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitSample: (sample) => listeners.forEach((listener) => listener(sample)),
    getListenerCount: () => listeners.size,
  };
}
