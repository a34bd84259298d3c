import Constants from 'expo-constants';
import { hide } from 'expo-splash-screen';
import { Appearance, AppState, BackHandler, Linking } from 'react-native';

import type { SystemService } from '../services';

export function createSystem(): SystemService {
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    hideSplashScreen: hide,
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified'),
    openAppSettings: () => Linking.openSettings(),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    subscribeToBackPress(listener) {
      // BackHandler calls the newest handler first and stops at one that returns true.
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
