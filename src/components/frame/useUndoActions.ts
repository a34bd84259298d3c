import { useEffect } from 'react';

import type { Result } from '../../scoring/result';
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

  function reportRevert(result: Result<RowChange[]>): boolean {
    if (!checkResult(result)) return false;
    playHaptic('entry');
    onReverted?.(result.value);
    return true;
  }

  function redoEntry(): void {
    reportRevert(games.redoMutation(gameId));
  }

  function undoEntry(): void {
    if (!reportRevert(games.undoMutation(gameId))) return;
    showToast({ message: 'Entry undone', action: { label: 'Redo', onPress: redoEntry } });
  }

  return { undoEntry, redoEntry };
}
