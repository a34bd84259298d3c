import type { ReactNode } from 'react';

import { useKeepAwake } from '../../components/useKeepAwake';
import { deleteDiceRolls, insertDiceRolls, selectDiceRolls } from '../../db/diceRepository';
import { useStores } from '../../store/StoresContext';
import { useQuery } from '../../store/useQuery';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useShowToast } from '../../ui/ToastProvider';
import { useFeedback } from '../../ui/useFeedback';
import { countUnheldDice } from './diceState';
import { DiceTable } from './DiceTable';
import { DieCountPicker } from './DieCountPicker';
import { RollHistory } from './RollHistory';
import { useDice } from './useDice';
import { useShake } from './useShake';

export function DiceScreen(): ReactNode {
  const { storage } = useStores();
  const { checkResult } = useFeedback();
  const showToast = useShowToast();
  const { state, rollDice, toggleDieHold, changeDieCount } = useDice();
  const rolls = useQuery(selectDiceRolls);
  const unheldCount = countUnheldDice(state);
  useShake(rollDice);
  // Shaking does not reset the system's idle timer.
  useKeepAwake(true);

  function clearRolls(): void {
    if (!checkResult(storage.runWrite(deleteDiceRolls))) return;
    showToast({
      message: 'Rolls cleared',
      action: {
        label: 'Undo',
        onPress: () =>
          checkResult(storage.runWrite((database) => insertDiceRolls(database, rolls))),
      },
    });
  }

  return (
    <Screen
      header={
        <Header
          title="Dice"
          subtitle={state.phase === 'idle' ? 'Tap Roll or shake' : 'Tap a die to hold it'}
        />
      }
      footer={
        <Button
          label={
            unheldCount === 0
              ? 'Release a die to roll'
              : `Roll ${formatCount(unheldCount, 'die', 'dice')}`
          }
          isDisabled={unheldCount === 0}
          flex={1}
          onPress={rollDice}
        />
      }
    >
      <DiceTable state={state} onToggleHold={toggleDieHold} />
      {/* The newest stored roll stays hidden until its dice land. */}
      <RollHistory
        rolls={state.phase === 'rolling' ? rolls.slice(1) : rolls}
        onClear={clearRolls}
      />
      <DieCountPicker dieCount={state.dice.length} onChange={changeDieCount} />
    </Screen>
  );
}
