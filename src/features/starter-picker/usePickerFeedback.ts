import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../../platform/ServicesContext';
import { useFeedback } from '../../ui/useFeedback';
import { describeCandidate } from './describeCandidate';
import { getWinner, type PickerState } from './pickerState';

/** Vibrates and announces as candidates join and leave, and announces the winner. */
export function usePickerFeedback(state: PickerState): void {
  const { accessibility } = useServices();
  const { playHaptic } = useFeedback();
  const previousState = useRef(state);

  const reportChange = useEffectEvent((previous: PickerState) => {
    const winner = getWinner(state);
    const added = state.candidates[previous.candidates.length];
    const removed = previous.candidates[state.candidates.length];
    if (winner) {
      accessibility.announceText(`${describeCandidate(winner)}, starts`);
    } else if (state.wasCanceled) {
      playHaptic('error');
      accessibility.announceText('The phone stopped following the fingers. Use markers instead.');
    } else if (added) {
      playHaptic('entry');
      accessibility.announceText(`${describeCandidate(added)}, added`);
    } else if (removed && previous.mode === 'markers' && state.mode === 'markers') {
      accessibility.announceText(`${describeCandidate(removed)}, removed`);
    }
  });

  useEffect(() => {
    reportChange(previousState.current);
    previousState.current = state;
  }, [state]);
}
