import type { ReactNode } from 'react';

import { YAHTZEE_BOXES } from '../../scoring/games/yahtzee/boxes';
import type { YahtzeeBoxName } from '../../scoring/types';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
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
    <BottomSheet title={`${label} for ${playerName}`} onClose={onClose}>
      {/* Below the header, so that the player's name keeps the header's width. */}
      <Row>
        <Column fill>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
            {`Scores ${rule}`}
          </Text>
        </Column>
        {storedValue !== undefined && (
          <Button label="Clear" variant="secondary" size="small" onPress={() => onSelect(null)} />
        )}
      </Row>
      {children}
      <ValueGrid box={box} storedValue={storedValue} onSelect={onSelect} />
    </BottomSheet>
  );
}
