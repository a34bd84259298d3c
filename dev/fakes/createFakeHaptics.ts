import type { HapticEffect, HapticsService } from '../../src/platform/services';

export function createFakeHaptics(): HapticsService & { playedEffects: HapticEffect[] } {
  const playedEffects: HapticEffect[] = [];
  return {
    playedEffects,
    playEffect(effect) {
      playedEffects.push(effect);
    },
  };
}
