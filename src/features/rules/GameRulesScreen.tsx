import type { ReactNode } from 'react';

import { GameArt } from '../../components/art/GameArt';
import { GAME_CATALOG } from '../../components/gameCatalog';
import type { ScreenProps } from '../../navigation/routes';
import type { GameType } from '../../scoring/types';
import { Header } from '../../ui/Header';
import { Card, Column, Row, useContentWidth } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { createThemedStyles, ThemeProvider } from '../../ui/ThemeProvider';
import { GUIDES } from './guides/guides';

export function GameRulesScreen({ route }: ScreenProps<'GameRules'>): ReactNode {
  const { gameType } = route.params;
  const { name, accent } = GAME_CATALOG[gameType];
  const { Content } = GUIDES[gameType];
  return (
    <ThemeProvider accent={accent}>
      <Screen header={<Header title={name} subtitle="Rules and scoring" />}>
        <GoalCard gameType={gameType} />
        <Content />
      </Screen>
    </ThemeProvider>
  );
}

function GoalCard({ gameType }: { gameType: GameType }): ReactNode {
  const styles = useStyles();
  const { goal, equipment } = GUIDES[gameType];
  const artWidth = Math.min(120, useContentWidth() * 0.26);
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Column fill gap="xs">
          <Text variant="heading" color="white" maxFontSizeMultiplier={1.25}>
            {goal}
          </Text>
          <Text variant="caption" color="white">
            {equipment}
          </Text>
        </Column>
        <GameArt gameType={gameType} width={artWidth} />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: SPACING.lg, backgroundColor: colors.accentSolid },
}));
