import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';

/** `onRetry` resolves to whether the database opened. */
export function RecoveryScreen({ onRetry }: { onRetry(): Promise<boolean> }): ReactNode {
  return <Button label="Not built yet" onPress={() => void onRetry()} />;
}
