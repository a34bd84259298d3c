import type { ReactNode } from 'react';

import { formatNumber } from '../../ui/format';
import { CARD_PADDING, Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';

interface CountTileProps {
  count: number;
  /** Singular. */
  noun: string;
  suffix: string;
}

export function CountTile({ count, noun, suffix }: CountTileProps): ReactNode {
  const styles = useStyles();
  const caption = `${noun}${count === 1 ? '' : 's'} ${suffix}`;
  return (
    <Column fill accessible aria-label={`${formatNumber(count)} ${caption}`} style={styles.tile}>
      <Text variant="title" color={count === 0 ? 'textMuted' : 'accent'}>
        {formatNumber(count)}
      </Text>
      <Text variant="caption" weight="semibold">
        {caption}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignSelf: 'stretch',
    padding: CARD_PADDING,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
