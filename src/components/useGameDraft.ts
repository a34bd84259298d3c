import { useState } from 'react';
import type { Schema } from 'yup';

import { selectGameDraft, upsertGameDraft } from '../db/draftRepository';
import { useStores } from '../store/StoresContext';
import { useFeedback } from '../ui/useFeedback';
import { useGame } from './GameContext';

/**
 * Holds device-local screen state that survives leaving the game and restarting the app. The draft
 * is null until it is first saved. A failed save is shown and leaves the draft unchanged.
 */
export function useGameDraft<Draft extends object>(
  schema: Schema<Draft>,
): [draft: Draft | null, saveDraft: (draft: Draft) => boolean] {
  const gameId = useGame().state.game.id;
  const { storage } = useStores();
  const { checkResult } = useFeedback();
  const [draft, setDraft] = useState(() => {
    const stored = selectGameDraft(storage.database, gameId);
    return schema.isValidSync(stored, { strict: true }) ? (stored ?? null) : null;
  });

  function saveDraft(nextDraft: Draft): boolean {
    const result = storage.runWrite((database) => upsertGameDraft(database, gameId, nextDraft));
    if (result.ok) setDraft(nextDraft);
    return checkResult(result);
  }

  return [draft as Draft | null, saveDraft];
}
