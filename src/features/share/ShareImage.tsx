import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { GameBadge } from '../../components/art/GameArt';
import { GAME_CATALOG } from '../../components/gameCatalog';
import { useGame } from '../../components/GameContext';
import { ScorecardTable } from '../../components/ScorecardTable';
import { StandingsList } from '../../components/standings/StandingsList';
import { formatDate } from '../../ui/format';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { getTheme, SPACING } from '../../ui/theme';
import { ThemeProvider } from '../../ui/ThemeProvider';
import { StandingsHero } from '../results/StandingsHero';

export type ShareContent = 'standings' | 'scorecard';

interface ShareImageProps {
  content: ShareContent;
  width: number;
  ref: Ref<View>;
}

/** The view that is captured. It is opaque and always light, like paper. */
export function ShareImage({ content, width, ref }: ShareImageProps): ReactNode {
  const { state, feature, rankedPlayers } = useGame();
  const { type, title, startedAt } = state.game;
  const { accent } = GAME_CATALOG[type];
  const backgroundColor = getTheme('light', accent).colors.background;
  const innerWidth = width - 2 * SPACING.md;
  const Scorecard = feature.Scorecard ?? ScorecardTable;
  return (
    <ThemeProvider scheme="light" accent={accent}>
      <View
        ref={ref}
        collapsable={false}
        style={{ width, padding: SPACING.md, gap: SPACING.md, backgroundColor }}
      >
        <Row gap="md">
          <GameBadge gameType={type} size={44} />
          <Column fill>
            <Text variant="heading" maxFontSizeMultiplier={1}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
              {`${formatDate(startedAt)} · Scorekeeper`}
            </Text>
          </Column>
        </Row>
        {content === 'standings' ? (
          <StandingsHero width={innerWidth} />
        ) : (
          <>
            <Card>
              <StandingsList players={rankedPlayers} />
            </Card>
            <Scorecard width={innerWidth} />
          </>
        )}
      </View>
    </ThemeProvider>
  );
}
