import type { ComponentType } from 'react';

export interface Guide {
  /** One line for the list of games. */
  summary: string;
  goal: string;
  equipment: string;
  Content: ComponentType;
}
