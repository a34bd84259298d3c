import { useState } from 'react';

import { normalizeName, validatePlayerName } from '../../scoring/playerName';
import { useStores } from '../../store/StoresContext';
import { useFeedback } from '../../ui/useFeedback';

export interface OwnNameInput {
  name: string;
  error: string | null;
  failedSubmitCount: number;
  setName(name: string): void;
  /** Stores the name for the next session. Returns null if it is invalid or cannot be stored. */
  submitName(): string | null;
}

/** The name that other devices see, for both hosting and joining. */
export function useOwnName(defaultName = ''): OwnNameInput {
  const { settings } = useStores();
  const { checkResult } = useFeedback();
  const [name, setName] = useState(() => settings.getSettings().guestName || defaultName);
  const [error, setError] = useState<string | null>(null);
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);
  return {
    name,
    error,
    failedSubmitCount,
    setName(nextName) {
      setName(nextName);
      setError(null);
    },
    submitName() {
      const failure = validatePlayerName(name, []);
      setError(failure?.message ?? null);
      if (failure) {
        setFailedSubmitCount(failedSubmitCount + 1);
        return null;
      }
      const validName = normalizeName(name);
      return checkResult(settings.updateSetting('guestName', validName)) ? validName : null;
    },
  };
}
