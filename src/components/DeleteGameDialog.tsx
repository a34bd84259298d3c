import type { ReactNode } from 'react';

import type { Game } from '../scoring/types';
import { useStores } from '../store/StoresContext';
import { Dialog } from '../ui/Dialog';
import { useFeedback } from '../ui/useFeedback';

interface DeleteGameDialogProps {
  game: Pick<Game, 'id' | 'title'>;
  onClose(): void;
}

export function DeleteGameDialog({ game, onClose }: DeleteGameDialogProps): ReactNode {
  const { games } = useStores();
  const { checkResult } = useFeedback();

  function deleteGame(): void {
    if (checkResult(games.deleteGame(game.id))) onClose();
  }

  return (
    <Dialog
      title={`Delete ${game.title}?`}
      message="Its scores leave History and everyone’s statistics. This can’t be undone."
      actions={[{ label: 'Delete game', variant: 'danger', onPress: deleteGame }]}
      onCancel={onClose}
    />
  );
}
