import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { formatNumber } from '../../ui/format';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GOLD, SPACING, WHITE } from '../../ui/theme';
import { createThemedStyles, useTheme } from '../../ui/ThemeProvider';

/** Two score pads behind a shield. */
function BackupArt(): ReactNode {
  const { accentSolid } = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg width={72} height={64} viewBox="0 0 72 64">
        <Rect
          x={4}
          y={8}
          width={38}
          height={48}
          rx={7}
          fill={WHITE}
          opacity={0.35}
          transform="rotate(-12 23 32)"
        />
        <G strokeLinecap="round" strokeLinejoin="round" strokeWidth={3.5}>
          <Rect x={16} y={4} width={40} height={52} rx={7} fill={WHITE} />
          <Path d="M25 17h22M25 27h14M25 37h8" stroke={accentSolid} />
          <Path
            d="M55 27l15 6v11c0 9-6 15-15 18-9-3-15-9-15-18V33z"
            fill={GOLD}
            stroke={accentSolid}
          />
          <Path d="M49.5 44.5l4 4 7-8" fill="none" stroke={accentSolid} />
        </G>
      </Svg>
    </View>
  );
}

function Statistic({ count, noun }: { count: number; noun: string }): ReactNode {
  const caption = count === 1 ? noun : `${noun}s`;
  return (
    <Column accessible aria-label={`${formatNumber(count)} ${caption}`}>
      <Text variant="title" color="white">
        {formatNumber(count)}
      </Text>
      <Text color="white" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Column>
  );
}

interface HistoryCardProps {
  gameCount: number;
  playerCount: number;
}

export function HistoryCard({ gameCount, playerCount }: HistoryCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row>
        <Row gap="xl" fill style={styles.statistics}>
          <Statistic count={gameCount} noun="game" />
          <Statistic count={playerCount} noun="player" />
        </Row>
        <BackupArt />
      </Row>
      <Text weight="semibold" color="white">
        {gameCount + playerCount === 0
          ? 'New phone? Restore a backup to bring your games with you.'
          : 'Scores aren’t stored online. Back up to keep them if you lose this phone.'}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: SPACING.lg, backgroundColor: colors.accentSolid },
  statistics: { flexWrap: 'wrap', rowGap: SPACING.sm },
}));
