import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { GolfStatistics } from '../../scoring/statistics/golfStatistics';
import { Icon } from '../../ui/Icon';
import { CARD_PADDING, Column, Row, useContentWidth } from '../../ui/layout';
import { LineChart } from '../../ui/LineChart';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/ThemeProvider';
import { formatAverageToPar } from './formatStatistics';

const MIN_CHART_ROUND_COUNT = 2;

// The icons follow the line: a falling score is an improvement.
const DIRECTIONS = {
  improving: { label: 'Improving', icon: TrendingDown, color: 'success' },
  steady: { label: 'Steady', icon: MoveRight, color: 'textMuted' },
  worsening: { label: 'Slipping', icon: TrendingUp, color: 'textMuted' },
} as const;

export function GolfTrend({
  trend,
  trendDirection,
}: Pick<GolfStatistics, 'trend' | 'trendDirection'>): ReactNode {
  const { colors } = useTheme();
  const width = useContentWidth() - 2 * CARD_PADDING;
  if (trend.length < MIN_CHART_ROUND_COUNT) {
    return <Text color="textMuted">Play every hole of two rounds to see a trend.</Text>;
  }

  const labels = trend.map(formatAverageToPar);
  const direction = trendDirection && DIRECTIONS[trendDirection];
  return (
    <Column gap="sm">
      <Row style={styles.heading}>
        <SectionLabel>To par per 18</SectionLabel>
        {direction && (
          <Row gap="xs">
            <Icon icon={direction.icon} color={direction.color} size={16} />
            <Text variant="caption" weight="semibold" color={direction.color}>
              {direction.label}
            </Text>
          </Row>
        )}
      </Row>
      <LineChart
        label={`Chart of score to par, oldest round first: ${labels.join(', ')}`}
        series={[{ label: labels.at(-1) ?? '', color: colors.accent, values: trend }]}
        xAxisTitle={`Last ${trend.length} full rounds, oldest first`}
        firstX={1}
        hasMarkers
        width={width}
        height={176}
        formatValue={formatAverageToPar}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
