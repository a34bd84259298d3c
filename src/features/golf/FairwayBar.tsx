import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { HoleSummary } from '../../scoring/games/golf/summarizeHoles';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';

/** The share of tee shots that went left, hit the fairway and went right. */
export function FairwayBar({
  fairways,
}: {
  fairways: NonNullable<HoleSummary['fairways']>;
}): ReactNode {
  const styles = useStyles();
  const segments = [
    { result: 'left', count: fairways.leftCount },
    { result: 'hit', count: fairways.count },
    { result: 'right', count: fairways.rightCount },
  ].map(({ result, count }) => ({
    count,
    isHit: result === 'hit',
    label: `${Math.round((100 * count) / fairways.attemptCount)}% ${result}`,
  }));
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={`Tee shots, ${segments.map(({ label }) => label).join(', ')}`}
    >
      {segments.map(({ count, isHit, label }) => (
        <View key={label} style={[styles.segment, isHit && styles.hit, { flexGrow: count }]}>
          <Text
            variant="caption"
            weight="semibold"
            color={isHit ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.small + 2,
    backgroundColor: colors.surfaceMuted,
  },
  hit: { backgroundColor: colors.accent },
}));
