import { Appearance, AppState, BackHandler } from 'react-native';

import { createSystem } from './createSystem';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

describe('createSystem', () => {
  it('reads the version from the app config', () => {
    expect(createSystem().appVersion).toBe('1.2.3');
  });

  it.each([
    ['dark', 'dark'],
    [null, 'unspecified'],
  ])('applies the color scheme %p as %p', (scheme, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    createSystem().setColorScheme(scheme);
    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });

  it('calls a foreground listener only when the app becomes active', () => {
    const listener = jest.fn();
    createSystem().subscribeToForeground(listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    ['inactive', 'background', 'active'].forEach((state) => emitState(state));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('consumes a back press', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const listener = jest.fn();
    createSystem().subscribeToBackPress(listener);
    const [, emitBackPress] = addEventListener.mock.lastCall;

    expect(emitBackPress()).toBe(true);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
