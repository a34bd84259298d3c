import { useEffect, useEffectEvent, useState } from 'react';

import { insertDiceRolls } from '../../db/diceRepository';
import { getRandomInteger } from '../../platform/getRandomInteger';
import { useServices } from '../../platform/ServicesContext';
import { sumValues } from '../../scoring/numbers';
import { useStores } from '../../store/StoresContext';
import { useIsReduceMotionEnabled } from '../../ui/motion';
import { useFeedback } from '../../ui/useFeedback';
import { describeRoll } from './describeRoll';
import {
  countUnheldDice,
  createDiceState,
  FACE_COUNT,
  finishRoll,
  getValues,
  startRoll,
  toggleHold,
  type DiceState,
} from './diceState';
import { BOUNCES, getRollMotion } from './rollMotion';

interface Dice {
  state: DiceState;
  rollDice(): void;
  toggleDieHold(dieIndex: number): void;
  changeDieCount(dieCount: number): void;
}

export function useDice(): Dice {
  const { random, clock, accessibility } = useServices();
  const { storage, settings } = useStores();
  const { playHaptic, checkResult } = useFeedback();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const [state, setState] = useState(() => createDiceState(settings.getSettings().dieCount));

  function landDice(rollingState: DiceState): void {
    setState(finishRoll(rollingState));
    playHaptic('impact');
    accessibility.announceText(describeRoll(getValues(rollingState)));
  }

  const handleLanding = useEffectEvent(landDice);
  const handleBounce = useEffectEvent(() => playHaptic('entry'));
  useEffect(() => {
    if (state.phase !== 'rolling') return;
    const durationsMs = state.dice.flatMap((die, index) =>
      die.isHeld ? [] : getRollMotion(die, index).durationMs,
    );
    const timers = [
      ...durationsMs.map((durationMs) =>
        setTimeout(() => handleBounce(), durationMs * BOUNCES[0].durationRatio),
      ),
      setTimeout(() => handleLanding(state), Math.max(...durationsMs)),
    ];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [state]);

  /** The roll is stored before it is shown, so leaving the screen cannot discard it. */
  function rollDice(): void {
    if (countUnheldDice(state) === 0) return;
    const rollingState = startRoll(state, () => getRandomInteger(random, FACE_COUNT) + 1);
    const values = getValues(rollingState);
    const roll = { values, total: sumValues(values), rolledAt: clock.getTime() };
    if (!checkResult(storage.runWrite((database) => insertDiceRolls(database, [roll])))) return;
    if (isReduceMotionEnabled) landDice(rollingState);
    else setState(rollingState);
  }

  function toggleDieHold(dieIndex: number): void {
    playHaptic('selection');
    setState((current) => toggleHold(current, dieIndex));
  }

  function changeDieCount(dieCount: number): void {
    if (dieCount === state.dice.length) return;
    if (!checkResult(settings.updateSetting('dieCount', dieCount))) return;
    playHaptic('selection');
    setState(createDiceState(dieCount));
  }

  return { state, rollDice, toggleDieHold, changeDieCount };
}
