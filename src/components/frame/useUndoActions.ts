import { useEffect } from 'react';

import type { RowChange } from '../../scoring/types';
import { useStores } from '../../store/StoresContext';
import { useShowToast } from '../../ui/ToastProvider';
import { useFeedback } from '../../ui/useFeedback';
import { useGame } from '../GameContext';

export function useUndoActions(onReverted?: (changes: RowChange[]) => void): {
  undoEntry(): void;
  redoEntry(): void;
} {
  const { state, redoStack } = useGame();
  const gameId = state.game.id;
  const { games } = useStores();
  const { checkResult, playHaptic } = useFeedback();
  const showToast = useShowToast();

  // The toast's Redo button must not outlive the redo stack or the screen.
  const canRedo = redoStack.length > 0;
  useEffect(() => (canRedo ? () => showToast(null) : undefined), [canRedo, showToast]);

  function redoEntry(): void {
    const result = games.redoMutation(gameId);
    if (!checkResult(result)) return;
    playHaptic('entry');
    onReverted?.(result.value);
  }

  function undoEntry(): void {
    const result = games.undoMutation(gameId);
    if (!checkResult(result)) return;
    playHaptic('entry');
    onReverted?.(result.value);
    showToast({ message: 'Entry undone', action: { label: 'Redo', onPress: redoEntry } });
  }

  return { undoEntry, redoEntry };
}
