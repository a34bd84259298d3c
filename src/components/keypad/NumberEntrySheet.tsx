import type { ReactNode } from 'react';

import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { ExpressionDisplay } from './ExpressionDisplay';
import { ScoreKeypad } from './ScoreKeypad';
import { useKeypadInput } from './useKeypadInput';

interface NumberEntrySheetProps {
  title: string;
  caption: string;
  initialValue: number | null;
  submitLabel?: string;
  headerAction?: ReactNode;
  /** The sheet stays open, with its input, until the caller unmounts it. */
  onSubmit(value: number): void;
  onClose(): void;
}

export function NumberEntrySheet({
  caption,
  initialValue,
  submitLabel = 'Done',
  onSubmit,
  ...sheetProps
}: NumberEntrySheetProps): ReactNode {
  const { expression, value, pressKey } = useKeypadInput(initialValue);
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <ScoreKeypad onKeyPress={pressKey}>
          <Button
            label={submitLabel}
            isDisabled={value === null}
            onPress={() => value !== null && onSubmit(value)}
          />
        </ScoreKeypad>
      }
    >
      <ExpressionDisplay expression={expression} caption={caption} />
    </BottomSheet>
  );
}
