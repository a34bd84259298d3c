import type { ReactNode } from 'react';

import type { QwixxPosition } from '../../scoring/games/qwixx/sheet';
import { Dialog } from '../../ui/Dialog';

const EXPLANATIONS = {
  skipped: 'This number was skipped. Marks go left to right, so mark it only to fix a mistake.',
  closed: 'This row is locked. Mark it only if it’s from the same roll as the lock, or earlier.',
};

export interface PendingMark {
  position: QwixxPosition;
  reason: keyof typeof EXPLANATIONS;
}

interface ConfirmMarkDialogProps {
  mark: PendingMark;
  playerName: string;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmMarkDialog({
  mark: { position, reason },
  playerName,
  onConfirm,
  onCancel,
}: ConfirmMarkDialogProps): ReactNode {
  return (
    <Dialog
      title={`Mark ${position.row} ${position.number} for ${playerName}?`}
      message={EXPLANATIONS[reason]}
      actions={[{ label: 'Mark it', onPress: onConfirm }]}
      onCancel={onCancel}
    />
  );
}
