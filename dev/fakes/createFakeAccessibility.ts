import type { AccessibilityService } from '../../src/platform/services';

interface FakeAccessibility extends AccessibilityService {
  announcements: string[];
  setReduceMotionEnabled(isEnabled: boolean): void;
}

/** Reduce Motion starts enabled, so that tests do not wait for animations. */
export function createFakeAccessibility(): FakeAccessibility {
  const announcements: string[] = [];
  let isReduceMotionEnabled = true;
  return {
    announcements,
    announceText(text) {
      announcements.push(text);
    },
    isReduceMotionEnabled: () => isReduceMotionEnabled,
    setReduceMotionEnabled(isEnabled) {
      isReduceMotionEnabled = isEnabled;
    },
  };
}
