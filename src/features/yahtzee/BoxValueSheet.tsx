import type { ReactNode } from 'react';

import { YAHTZEE_BOXES } from '../../scoring/games/yahtzee/boxes';
import type { YahtzeeBoxName } from '../../scoring/types';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { ValueGrid } from './ValueGrid';

interface BoxValueSheetProps {
  box: YahtzeeBoxName;
  playerName: string;
  storedValue: number | undefined;
  /** A null `value` clears the box. */
  onSelect(value: number | null): void;
  onClose(): void;
  /** Rendered above the values, so that the values stay in position if it appears. */
  children: ReactNode;
}

export function BoxValueSheet({
  box,
  playerName,
  storedValue,
  onSelect,
  onClose,
  children,
}: BoxValueSheetProps): ReactNode {
  const { label, rule } = YAHTZEE_BOXES[box];
  return (
    <BottomSheet
      title={`${label} for ${playerName}`}
      subtitle={`Scores ${rule}`}
      onClose={onClose}
      headerAction={
        storedValue !== undefined && (
          <Button label="Clear" variant="secondary" size="small" onPress={() => onSelect(null)} />
        )
      }
    >
      {children}
      <ValueGrid box={box} storedValue={storedValue} onSelect={onSelect} />
    </BottomSheet>
  );
}
