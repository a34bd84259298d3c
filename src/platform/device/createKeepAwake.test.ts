import { deactivateKeepAwake } from 'expo-keep-awake';

import { createKeepAwake } from './createKeepAwake';

const mockActiveTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async (tag) => mockActiveTags.add(tag)),
  deactivateKeepAwake: jest.fn(async (tag) => mockActiveTags.delete(tag)),
}));

const errorReporter = { reportError: jest.fn() };

beforeEach(() => mockActiveTags.clear());

describe('createKeepAwake', () => {
  it('keeps the screen on until the last overlapping lock is released', () => {
    const keepAwake = createKeepAwake(errorReporter);
    const releaseFirstLock = keepAwake.acquireLock();
    const releaseSecondLock = keepAwake.acquireLock();

    releaseFirstLock();
    expect(mockActiveTags.size).toBe(1);

    releaseSecondLock();
    expect(mockActiveTags.size).toBe(0);
  });

  it('reports a native failure', async () => {
    const error = new Error('The current activity is no longer available');
    deactivateKeepAwake.mockRejectedValueOnce(error);
    const releaseLock = createKeepAwake(errorReporter).acquireLock();

    releaseLock();
    await new Promise(setImmediate);

    expect(errorReporter.reportError).toHaveBeenCalledWith(error);
  });
});
