import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { GolfStatistics } from '../../scoring/statistics/golfStatistics';
import { formatCount, NO_VALUE } from '../../ui/format';
import { Card, Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ThemeProvider } from '../../ui/ThemeProvider';
import { HoleSummaryDetails } from '../golf/HoleSummaryDetails';
import { Figure } from './Figure';
import { formatAverageToPar } from './formatStatistics';
import { GolfTrend } from './GolfTrend';

export function GolfAnalysis({ golf }: { golf: GolfStatistics | null }): ReactNode {
  if (!golf) return <EmptyGolfAnalysis />;
  const { roundCount, summary, toParPer18, puttsPer18 } = golf;
  return (
    <ThemeProvider accent="green">
      <Section
        title="Golf"
        detail={`${formatCount(roundCount, 'round')} · ${formatCount(summary.holesPlayed, 'hole')}`}
      >
        <Card gap="lg">
          <Row style={styles.figures}>
            <Figure value={formatAverageToPar(toParPer18)} label="average to par per 18" />
            {puttsPer18 === null ? (
              <Figure value={NO_VALUE} label="record putts for an average" />
            ) : (
              <Figure value={puttsPer18.toFixed(1)} label="average putts per 18" />
            )}
          </Row>
          <GolfTrend trend={golf.trend} trendDirection={golf.trendDirection} />
        </Card>
        <Card>
          <HoleSummaryDetails summary={summary} />
        </Card>
      </Section>
    </ThemeProvider>
  );
}

function EmptyGolfAnalysis(): ReactNode {
  return (
    <Section title="Golf" detail="No rounds yet">
      <Card>
        <Row gap="xs" style={styles.figures}>
          {['to par', 'putts', 'fairways', 'greens'].map((label) => (
            <Figure key={label} variant="heading" value={NO_VALUE} label={label} />
          ))}
        </Row>
        <Text color="textMuted">
          Finish a round with strokes, putts and tee shots to see your averages and trend.
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-start' } });
