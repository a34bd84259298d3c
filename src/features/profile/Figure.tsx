import type { ReactNode } from 'react';

import { NO_VALUE } from '../../ui/format';
import { Column } from '../../ui/layout';
import { Text, type TextVariant } from '../../ui/Text';

interface FigureProps {
  value: string;
  label: string;
  variant?: TextVariant;
  /** Uses dark text in both schemes, for a background in a player's color. */
  isOnPlayerColor?: boolean;
  fitWidth?: number;
}

/** A large value over its label. Figures in a row share its width equally. */
export function Figure({
  value,
  label,
  variant = 'title',
  isOnPlayerColor = false,
  fitWidth,
}: FigureProps): ReactNode {
  const accessibleLabel = value === NO_VALUE ? `${label}, no data` : `${value} ${label}`;
  return (
    <Column fill accessible role="img" aria-label={accessibleLabel}>
      <Text variant={variant} color={isOnPlayerColor ? 'ink' : 'text'} fitWidth={fitWidth}>
        {value}
      </Text>
      <Text
        variant={isOnPlayerColor ? 'body' : 'caption'}
        color={isOnPlayerColor ? 'ink' : 'textMuted'}
        maxFontSizeMultiplier={isOnPlayerColor ? 1.3 : 1.6}
      >
        {label}
      </Text>
    </Column>
  );
}
