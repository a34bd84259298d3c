import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useGame } from '../../components/GameContext';
import { Podium, PODIUM_SIZE } from '../../components/standings/Podium';
import { describeLead, describeWinners } from '../../components/standings/rankedPlayers';
import { StandingsList } from '../../components/standings/StandingsList';
import { getLastRound } from '../../scoring/rounds';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GOLD, RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { Confetti } from './Confetti';
import { describeMargin } from './describeMargin';

const HEADLINE_CHARACTER_WIDTH = 25;

/** Chinese, Japanese and Korean characters are about twice as wide as Latin ones. */
const FULL_WIDTH_PATTERN = /[\u2e80-\ud7af]/g;

function estimateHeadlineWidth(headline: string): number {
  const fullWidthCount = headline.match(FULL_WIDTH_PATTERN)?.length ?? 0;
  return (headline.length + fullWidthCount) * HEADLINE_CHARACTER_WIDTH;
}

interface StandingsHeroProps {
  width: number;
  isCelebrating?: boolean;
}

/** The winner, podium and remaining ranks, on Results and in the shared image. */
export function StandingsHero({ width, isCelebrating = false }: StandingsHeroProps): ReactNode {
  const styles = useStyles();
  const { state, rankedPlayers, feature } = useGame();
  const innerWidth = width - 2 * SPACING.lg;
  const isFinished = state.game.status === 'finished';
  const headline = isFinished ? describeWinners(rankedPlayers) : feature.describeProgress(state);
  const summary = isFinished
    ? (feature.describeWin?.(state) ?? describeMargin(rankedPlayers, getLastRound(state)))
    : describeLead(rankedPlayers);
  const isHeadlineLong = estimateHeadlineWidth(headline) > innerWidth;

  return (
    <View style={styles.hero}>
      {isFinished && <Confetti width={innerWidth} isBursting={isCelebrating} />}
      <Column style={styles.headline}>
        <Trophy color={GOLD} size={40} />
        <Text
          variant={isHeadlineLong ? 'title' : 'display'}
          color="white"
          align="center"
          role="heading"
          maxFontSizeMultiplier={1}
          style={styles.headlineText}
        >
          {headline}
        </Text>
        <Text color="white" align="center" maxFontSizeMultiplier={1.5}>
          {summary}
        </Text>
      </Column>
      <Podium players={rankedPlayers} width={innerWidth} size="large" isOnAccent hasDetails />
      {rankedPlayers.length > PODIUM_SIZE && (
        <StandingsList players={rankedPlayers.slice(PODIUM_SIZE)} isOnAccent />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
    backgroundColor: colors.accentSolid,
  },
  headline: { alignItems: 'center' },
  headlineText: { maxWidth: '100%' },
}));
