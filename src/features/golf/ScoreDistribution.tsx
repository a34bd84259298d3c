import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SCORE_CLASS_LABELS, SCORE_CLASSES } from '../../scoring/games/golf/holeResult';
import type { HoleSummary } from '../../scoring/games/golf/summarizeHoles';
import { formatCount, formatNumber } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { SCORE_CLASS_STYLES } from './scoreClassStyles';

const MAX_BAR_HEIGHT = 64;

/** A bar for each score class, from eagle to double bogey. */
export function ScoreDistribution({ distribution }: Pick<HoleSummary, 'distribution'>): ReactNode {
  const styles = useStyles();
  const maxCount = Math.max(...Object.values(distribution));
  return (
    <Row gap="xs" style={styles.chart}>
      {SCORE_CLASSES.map((scoreClass) => {
        const count = distribution[scoreClass];
        const { color, shortLabel } = SCORE_CLASS_STYLES[scoreClass];
        const height = (MAX_BAR_HEIGHT * count) / maxCount;
        return (
          <Column
            key={scoreClass}
            fill
            gap="xs"
            accessible
            role="img"
            aria-label={`${SCORE_CLASS_LABELS[scoreClass]}, ${formatCount(count, 'hole')}`}
          >
            <Text
              weight="bold"
              align="center"
              color={count === 0 ? 'textMuted' : 'text'}
              maxFontSizeMultiplier={1.2}
            >
              {formatNumber(count)}
            </Text>
            <View style={[styles.bar, count > 0 && { height, backgroundColor: color }]} />
            <Text variant="tiny" color="textMuted" align="center" maxFontSizeMultiplier={1.1}>
              {shortLabel}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { alignItems: 'flex-end' },
  bar: {
    minHeight: SPACING.xs,
    marginHorizontal: 2,
    borderRadius: RADII.small,
    backgroundColor: colors.surfaceMuted,
  },
}));
