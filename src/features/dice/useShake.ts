import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../platform/ServicesContext';
import { detectShake, INITIAL_SHAKE_STATE } from './detectShake';

/** Calls `onShake` once per shake. The sensor runs only while the screen is focused. */
export function useShake(onShake: () => void): void {
  const { accelerometer } = useServices();
  const isFocused = useIsFocused();
  const handleShake = useEffectEvent(onShake);

  useEffect(() => {
    if (!isFocused) return;
    let state = INITIAL_SHAKE_STATE;
    return accelerometer.subscribeToSamples((sample) => {
      const result = detectShake(state, sample);
      state = result.state;
      if (result.isShake) handleShake();
    });
  }, [accelerometer, isFocused]);
}
