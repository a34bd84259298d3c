import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_PAR, MIN_PAR } from '../../scoring/games/golf/course';
import type { HoleSummary, SuccessRate } from '../../scoring/games/golf/summarizeHoles';
import { createRange } from '../../scoring/numbers';
import { formatCount, formatNumber, NO_VALUE } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { ThemeProvider } from '../../ui/ThemeProvider';
import { FairwayBar } from './FairwayBar';
import { ScoreDistribution } from './ScoreDistribution';

interface FigureProps {
  label: string;
  /** Null shows a dash, and `detail` then says what to record. */
  value: string | null;
  detail: string;
}

function describeRate(rate: SuccessRate | null, hint: string): Omit<FigureProps, 'label'> {
  if (rate === null) return { value: null, detail: hint };
  return {
    value: `${Math.round(rate.percent)}%`,
    detail: `${formatNumber(rate.count)} of ${formatNumber(rate.attemptCount)}`,
  };
}

function describePutts({ putts }: HoleSummary): Omit<FigureProps, 'label'> {
  if (putts === null) return { value: null, detail: 'Record putts' };
  return {
    value: putts.averagePerHole.toFixed(2),
    detail: `${formatNumber(putts.total)} on ${formatCount(putts.holeCount, 'hole')}`,
  };
}

function describeParAverages({ byPar }: HoleSummary): FigureProps[] {
  // A par 6 is rare, so it appears only once it is played.
  const lastPar = byPar.at(-1)?.par === MAX_PAR ? MAX_PAR : MAX_PAR - 1;
  return createRange(MIN_PAR, lastPar).map((par) => {
    const played = byPar.find((entry) => entry.par === par);
    return {
      label: `Par ${par}`,
      value: played?.averageStrokes.toFixed(1) ?? null,
      detail: played ? formatCount(played.holeCount, 'hole') : `Play a par ${par}`,
    };
  });
}

/** The analysis of one round or of pooled rounds, for the inside of a card. */
export function HoleSummaryDetails({ summary }: { summary: HoleSummary }): ReactNode {
  const { holesPlayed, distribution, fairways, greens, scrambling } = summary;
  const scramblingHint = greens ? 'No missed greens yet' : 'Record putts';
  return (
    <ThemeProvider accent="green">
      <Column gap="lg">
        <Column gap="sm">
          <SectionLabel>Holes by score</SectionLabel>
          {holesPlayed === 0 ? (
            <Text color="textMuted">{`${NO_VALUE} Record strokes to see birdies, pars and bogeys.`}</Text>
          ) : (
            <ScoreDistribution distribution={distribution} />
          )}
        </Column>
        <Row style={styles.figures}>
          <GolfFigure label="Putts per hole" {...describePutts(summary)} />
          <GolfFigure label="Greens" {...describeRate(greens, 'Record putts')} />
        </Row>
        <Row style={styles.figures}>
          <GolfFigure label="Fairways" {...describeRate(fairways, 'Record Left, Hit or Right')} />
          <GolfFigure label="Scrambling" {...describeRate(scrambling, scramblingHint)} />
        </Row>
        {fairways && (
          <Column gap="sm">
            <SectionLabel>Tee shots</SectionLabel>
            <FairwayBar fairways={fairways} />
          </Column>
        )}
        <Column gap="sm">
          <SectionLabel>Average strokes</SectionLabel>
          <Row style={styles.figures}>
            {describeParAverages(summary).map((figure) => (
              <GolfFigure key={figure.label} {...figure} />
            ))}
          </Row>
        </Column>
      </Column>
    </ThemeProvider>
  );
}

function GolfFigure({ label, value, detail }: FigureProps): ReactNode {
  return (
    <Column fill accessible role="img" aria-label={`${label}, ${value ?? 'no data'}, ${detail}`}>
      <Text variant="heading" color={value === null ? 'textMuted' : 'text'}>
        {value ?? NO_VALUE}
      </Text>
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.6}>
        {detail}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-start' } });
