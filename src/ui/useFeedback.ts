import type { HapticEffect } from '../platform/services';
import { useServices } from '../platform/ServicesContext';
import type { Result } from '../scoring/result';
import { useStores } from '../store/StoresContext';
import { useShowToast } from './ToastProvider';

interface Feedback {
  /** Respects the vibration setting. */
  playHaptic(effect: HapticEffect): void;
  showError(message: string): void;
  /** Shows a failure's message, and returns whether `result` is a success. */
  checkResult<Value>(result: Result<Value>): result is { ok: true; value: Value };
}

export function useFeedback(): Feedback {
  const { haptics } = useServices();
  const { settings } = useStores();
  const showToast = useShowToast();

  function playHaptic(effect: HapticEffect): void {
    if (settings.getSettings().isVibrationEnabled) haptics.playEffect(effect);
  }

  function showError(message: string): void {
    playHaptic('error');
    showToast({ message, isError: true });
  }

  function checkResult<Value>(result: Result<Value>): result is { ok: true; value: Value } {
    if (!result.ok) showError(result.failure.message);
    return result.ok;
  }

  return { playHaptic, showError, checkResult };
}
