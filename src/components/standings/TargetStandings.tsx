import { memo, useDeferredValue, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { CountingNumber } from '../../ui/CountingNumber';
import { CARD_PADDING, Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { useGame } from '../GameContext';
import { Avatar } from '../players/Avatar';
import { Medal } from './Medal';
import type { RankedPlayer } from './rankedPlayers';
import { getStandingLabel } from './ScoreText';

const MAX_REGULAR_ROW_COUNT = 5;

interface TargetStandingsProps {
  target: number;
  /** Follows the name of each player whose total is 0. */
  zeroTotalNote?: string;
}

/** The players by rank, each with a bar toward `target`. It scrolls if its parent shrinks it. */
export function TargetStandings({ target, zeroTotalNote }: TargetStandingsProps): ReactNode {
  const styles = useStyles();
  // Deferred, so that the control that made an entry responds before the standings render.
  const rankedPlayers = useDeferredValue(useGame().rankedPlayers);
  const scrollView = useRef<ScrollView>(null);
  const isDense = rankedPlayers.length > MAX_REGULAR_ROW_COUNT;
  return (
    <View style={styles.card}>
      <ScrollView
        ref={scrollView}
        alwaysBounceVertical={false}
        persistentScrollbar
        onLayout={() => scrollView.current?.flashScrollIndicators()}
        contentContainerStyle={[styles.list, isDense && styles.denseList]}
      >
        {rankedPlayers.map((player) => (
          <StandingRow
            key={player.seat}
            {...player}
            // Without this, every player who has not scored would hold a medal.
            rank={player.total === 0 ? null : player.rank}
            detail={player.total === 0 ? zeroTotalNote : undefined}
            target={target}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const StandingRow = memo(function StandingRow({
  target,
  ...player
}: RankedPlayer & { target: number }): ReactNode {
  const styles = useStyles();
  const { rank, name, color, total, detail } = player;
  return (
    <Row gap="md" accessible role="img" aria-label={getStandingLabel(player)}>
      {rank === null ? <Avatar name={name} color={color} size={26} /> : <Medal rank={rank} />}
      <Column fill style={styles.body}>
        <Row gap="xs" style={styles.heading}>
          <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
            {name}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.15}>
              {`· ${detail}`}
            </Text>
          )}
          <CountingNumber
            value={total}
            variant="label"
            weight="bold"
            maxFontSizeMultiplier={1.4}
            style={styles.total}
          />
        </Row>
        <ProgressBar
          label={`${name}’s progress`}
          fraction={total / target}
          color={color}
          height={6}
        />
      </Column>
    </Row>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexShrink: 1,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  list: {
    gap: 10,
    paddingHorizontal: CARD_PADDING,
    paddingTop: SPACING.md,
    paddingBottom: CARD_PADDING,
  },
  denseList: { gap: 5, paddingTop: SPACING.sm },
  body: { gap: 2 },
  heading: { alignItems: 'baseline' },
  name: { flexShrink: 1 },
  total: { flexShrink: 0, marginLeft: 'auto', paddingLeft: SPACING.xs },
}));
