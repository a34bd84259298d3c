import { AccessibilityInfo } from 'react-native';

import type { AccessibilityService, ErrorReporter } from '../services';

export function createAccessibility(errorReporter: ErrorReporter): AccessibilityService {
  // The native query is asynchronous, so the setting is cached for synchronous reads.
  let isReduceMotionEnabled = false;
  function setReduceMotion(isEnabled: boolean): void {
    isReduceMotionEnabled = isEnabled;
  }
  AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion, errorReporter.reportError);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);

  return {
    isReduceMotionEnabled: () => isReduceMotionEnabled,
    // `queue` makes VoiceOver finish reading the tapped control first.
    announceText: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  };
}
