import type { SystemService } from '../../src/platform/services';

interface SystemState {
  isSplashScreenVisible: boolean;
  colorScheme: 'light' | 'dark' | null;
  appSettingsOpenCount: number;
}

interface FakeSystem extends SystemService {
  state: SystemState;
  emitForeground(): void;
  emitBackPress(): void;
}

export function createFakeSystem(): FakeSystem {
  const foregroundListeners = new Set<() => void>();
  const backPressListeners = new Set<() => void>();
  const state: SystemState = {
    isSplashScreenVisible: true,
    colorScheme: null,
    appSettingsOpenCount: 0,
  };
  return {
    state,
    appVersion: '1.0.0',
    hideSplashScreen() {
      state.isSplashScreenVisible = false;
    },
    setColorScheme(scheme) {
      state.colorScheme = scheme;
    },
    async openAppSettings() {
      state.appSettingsOpenCount += 1;
    },
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => void foregroundListeners.delete(listener);
    },
    subscribeToBackPress(listener) {
      backPressListeners.add(listener);
      return () => void backPressListeners.delete(listener);
    },
    emitBackPress: () => [...backPressListeners].at(-1)?.(),
    emitForeground: () => foregroundListeners.forEach((listener) => listener()),
  };
}
