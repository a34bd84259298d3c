import type { ReactNode } from 'react';

import type { Participant } from '../../store/gameTransitions';

interface PickStarterButtonProps {
  participants: Participant[];
  onReorder(participants: Participant[]): void;
}

export function PickStarterButton(_props: PickStarterButtonProps): ReactNode {
  return null;
}
