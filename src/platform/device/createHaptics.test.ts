import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { createHaptics } from './createHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

const errorReporter = { reportError: jest.fn() };

beforeEach(() => jest.clearAllMocks());

describe('createHaptics', () => {
  it.each([
    ['ios', 'selection', 'selectionAsync', []],
    ['ios', 'entry', 'impactAsync', ['light']],
    ['ios', 'impact', 'impactAsync', ['heavy']],
    ['ios', 'success', 'notificationAsync', ['success']],
    ['ios', 'error', 'notificationAsync', ['error']],
    ['android', 'selection', 'performAndroidHapticsAsync', ['keyboard-tap']],
    ['android', 'entry', 'performAndroidHapticsAsync', ['virtual-key']],
    ['android', 'success', 'notificationAsync', ['success']],
  ])('on %s plays %s with %s', (platform, effect, functionName, expectedArguments) => {
    jest.replaceProperty(Platform, 'OS', platform);
    createHaptics(errorReporter).playEffect(effect);
    expect(Haptics[functionName].mock.calls).toEqual([expectedArguments]);
  });

  it('reports a native failure', async () => {
    const error = new Error('React context is lost');
    Haptics.impactAsync.mockRejectedValueOnce(error);

    createHaptics(errorReporter).playEffect('impact');
    await new Promise(setImmediate);

    expect(errorReporter.reportError).toHaveBeenCalledWith(error);
  });
});
