import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { formatNumber } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { CARD_PADDING, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';

interface CountTileProps {
  icon: LucideIcon;
  count: number;
  /** Singular. */
  noun: string;
  suffix: string;
}

export function CountTile({ icon, count, noun, suffix }: CountTileProps): ReactNode {
  const styles = useStyles();
  const caption = `${noun}${count === 1 ? '' : 's'} ${suffix}`;
  return (
    <Column fill accessible aria-label={`${formatNumber(count)} ${caption}`} style={styles.tile}>
      <Row gap="xs" style={styles.heading}>
        <Text variant="title">{formatNumber(count)}</Text>
        <Icon icon={icon} color="accent" size={20} />
      </Row>
      <Text variant="caption" weight="semibold" color="textMuted">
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
  heading: { justifyContent: 'space-between', overflow: 'hidden' },
}));
