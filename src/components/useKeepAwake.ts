import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../platform/ServicesContext';
import { useSettings } from '../store/StoresContext';

/** Keeps the display on while `isNeeded`, the screen is focused and the setting allows it. */
export function useKeepAwake(isNeeded: boolean): void {
  const { keepAwake } = useServices();
  const isActive = useSettings().isKeepAwakeEnabled && isNeeded;
  useFocusEffect(
    useCallback(() => (isActive ? keepAwake.acquireLock() : undefined), [keepAwake, isActive]),
  );
}
