import { useState, type ReactNode } from 'react';

import { useGame } from '../../components/GameContext';
import type { GameSetup } from '../../scoring/types';
import { useStores } from '../../store/StoresContext';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { useDiscardConfirmation } from '../../ui/useDiscardConfirmation';
import { useFeedback } from '../../ui/useFeedback';
import { CustomSetupFields } from './CustomSetupFields';

export function EditSetupSheet({ onClose }: { onClose(): void }): ReactNode {
  const { game } = useGame().state;
  const { games } = useStores();
  const { checkResult } = useFeedback();
  const [draft, setDraft] = useState<{ setup: GameSetup }>({ setup: game });
  const { requestClose, discardDialog } = useDiscardConfirmation(
    draft.setup.title !== game.title,
    onClose,
  );

  function saveSetup(): void {
    if (checkResult(games.updateGameOptions(game.id, draft.setup))) onClose();
  }

  return (
    <>
      <BottomSheet
        title="Edit game"
        onClose={requestClose}
        footer={<Button label="Save" onPress={saveSetup} />}
      >
        <CustomSetupFields draft={draft} hasRecentTitles={false} onChange={setDraft} />
      </BottomSheet>
      {discardDialog}
    </>
  );
}
