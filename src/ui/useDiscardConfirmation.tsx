import { useState, type ReactNode } from 'react';

import { Dialog } from './Dialog';

/** Asks before `onClose` discards typed text. Render `discardDialog` beside the sheet. */
export function useDiscardConfirmation(
  hasUnsavedText: boolean,
  onClose: () => void,
): { requestClose(): void; discardDialog: ReactNode } {
  const [isAsking, setIsAsking] = useState(false);
  return {
    requestClose: () => (hasUnsavedText ? setIsAsking(true) : onClose()),
    discardDialog: isAsking && (
      <Dialog
        title="Discard what you typed?"
        actions={[{ label: 'Discard', variant: 'danger', onPress: onClose }]}
        cancelLabel="Keep editing"
        onCancel={() => setIsAsking(false)}
      />
    ),
  };
}
