import { useState } from 'react';

import { isRoundInProgress } from '../../scoring/rounds';
import { useGame } from '../GameContext';

type PromptStatus = 'unanswered' | 'metDuringEntry' | 'answered';

/**
 * The prompt is due once each time the end condition becomes true, when the round is complete or its
 * entry is closed. A game that opens with the condition already met does not prompt.
 */
export function useEndPrompt(isEntryOpen: boolean): { isDue: boolean; dismissPrompt(): void } {
  const { state, result } = useGame();
  const isMet = result.isEndConditionMet;
  const [status, setStatus] = useState<PromptStatus>(isMet ? 'answered' : 'unanswered');

  if (!isMet && status !== 'unanswered') setStatus('unanswered');
  if (isMet && isEntryOpen && status === 'unanswered') setStatus('metDuringEntry');

  const isRoundOver = status === 'metDuringEntry' || !isRoundInProgress(state);
  return {
    isDue: isMet && status !== 'answered' && !isEntryOpen && isRoundOver,
    dismissPrompt: () => setStatus('answered'),
  };
}
