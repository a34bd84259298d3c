import { Accelerometer } from 'expo-sensors';

import { createAccelerometer } from './createAccelerometer';

jest.mock('expo-sensors', () => ({
  Accelerometer: {
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

beforeEach(() => jest.clearAllMocks());

describe('createAccelerometer', () => {
  it('samples at 50 Hz', () => {
    createAccelerometer().subscribeToSamples(jest.fn());
    expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(20);
  });

  it('converts timestamps from seconds to milliseconds', () => {
    const listener = jest.fn();
    createAccelerometer().subscribeToSamples(listener);

    Accelerometer.addListener.mock.calls[0][0]({ x: 0.5, y: 0, z: -1, timestamp: 12.25 });

    expect(listener).toHaveBeenCalledWith({ x: 0.5, y: 0, z: -1, timestampMs: 12250 });
  });

  it('removes the native listener on unsubscribe', () => {
    const unsubscribe = createAccelerometer().subscribeToSamples(jest.fn());
    unsubscribe();
    expect(Accelerometer.addListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
  });
});
