import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NO_VALUE } from '../../ui/format';
import { Text } from '../../ui/Text';
import { GOLD, RADII } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';

const MEDALS = [
  { name: 'gold', color: GOLD },
  { name: 'silver', color: '#CBD2DC' },
  { name: 'bronze', color: '#E3A36B' },
];

export function getMedal(rank: number | null): { name: string; color: string } | undefined {
  return rank === null ? undefined : MEDALS[rank - 1];
}

/** A rank in a circle, colored for the first three. */
export function Medal({ rank }: { rank: number | null }): ReactNode {
  const styles = useStyles();
  const medal = getMedal(rank);
  return (
    <View style={[styles.circle, medal && { backgroundColor: medal.color }]}>
      <Text variant="caption" weight="bold" color={medal ? 'ink' : 'text'} allowFontScaling={false}>
        {rank ?? NO_VALUE}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: 'rgba(0, 0, 0, 0.12)',
    backgroundColor: colors.surfaceMuted,
  },
}));
