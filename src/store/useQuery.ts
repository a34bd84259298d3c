import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import type { Database } from '../db/database';
import { useStores } from './StoresContext';

/**
 * Returns the result of `query`, run again after each write. An unfocused screen defers that until
 * it regains focus, so the screens under a score screen add nothing to the cost of an entry.
 */
export function useQuery<Value>(query: (database: Database) => Value): Value {
  const { storage } = useStores();
  const [snapshot, setSnapshot] = useState(storage.getSnapshot);
  useFocusEffect(
    useCallback(() => {
      const refreshSnapshot = (): void => setSnapshot(storage.getSnapshot());
      refreshSnapshot();
      return storage.subscribe(refreshSnapshot);
    }, [storage]),
  );
  return useMemo(() => snapshot.runQuery(query), [snapshot, query]);
}
