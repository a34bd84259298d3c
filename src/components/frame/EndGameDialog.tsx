import type { ReactNode } from 'react';

import { useStores } from '../../store/StoresContext';
import { Dialog, type DialogAction } from '../../ui/Dialog';
import { useFeedback } from '../../ui/useFeedback';
import { useGame } from '../GameContext';
import { describeLead, hasAnyScore } from '../standings/rankedPlayers';
import { DisconnectedGuestsWarning } from '../sync/DisconnectedGuestsWarning';

export function EndGameDialog({ onCancel }: { onCancel(): void }): ReactNode {
  const { state, result, feature, rankedPlayers } = useGame();
  const { games } = useStores();
  const { checkResult } = useFeedback();
  const finishGame = (): void => void checkResult(games.finishGame(state.game.id));
  const abandonAction: DialogAction = {
    label: 'Abandon',
    variant: 'plainDanger',
    onPress: () => checkResult(games.abandonGame(state.game.id)),
  };

  function getContent(): { title: string; message: string; actions: DialogAction[] } {
    const lead = `${describeLead(rankedPlayers)}.`;
    if (result.isEndConditionMet) {
      const actions = [{ label: 'End game', onPress: finishGame }];
      return { title: feature.endQuestion, message: lead, actions };
    }
    if (!hasAnyScore(state)) {
      const message =
        'Nobody has scored yet. An abandoned game stays in History but isn’t counted.';
      return { title: 'End game?', message, actions: [{ ...abandonAction, variant: 'danger' }] };
    }
    return {
      title: 'End game?',
      message: `${lead} Finish counts the result in everyone’s statistics. Abandon keeps it in History only.`,
      actions: [{ label: 'Finish', onPress: finishGame }, abandonAction],
    };
  }

  return (
    <Dialog {...getContent()} cancelLabel="Keep playing" onCancel={onCancel}>
      <DisconnectedGuestsWarning gameId={state.game.id} />
    </Dialog>
  );
}
