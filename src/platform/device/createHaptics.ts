import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { ErrorReporter, HapticEffect, HapticsService } from '../services';

type EffectPlayers = Record<HapticEffect, () => Promise<void>>;

const IOS_PLAYERS: EffectPlayers = {
  selection: () => selectionAsync(),
  entry: () => impactAsync(ImpactFeedbackStyle.Light),
  impact: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

// On Android the functions above play vibrator waveforms, which are too long for a key press.
// These two constants exist at every API level; Confirm and Reject throw below API 30.
const ANDROID_PLAYERS: EffectPlayers = {
  ...IOS_PLAYERS,
  selection: () => performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap),
  entry: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
};

export function createHaptics(errorReporter: ErrorReporter): HapticsService {
  const players = Platform.OS === 'android' ? ANDROID_PLAYERS : IOS_PLAYERS;
  return {
    playEffect(effect) {
      players[effect]().catch(errorReporter.reportError);
    },
  };
}
