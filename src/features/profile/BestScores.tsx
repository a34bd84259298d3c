import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { GameArt, GameBadge } from '../../components/art/GameArt';
import { GAME_CATALOG } from '../../components/gameCatalog';
import type { BestScore, CategoryStatistics } from '../../scoring/statistics/categories';
import { formatNumber, NO_VALUE } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Row, useContentWidth } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { getSolidAccent, RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { getCategoryName } from './formatStatistics';

const MIN_TILE_WIDTH = 128;
const MAX_FONT_SCALE = 1.5;

interface TileProps {
  category: CategoryStatistics;
  width: number;
}

/** Tiles that all fit share the screen's width. Otherwise they scroll. */
function useTileWidth(tileCount: number): number {
  const { fontScale } = useWindowDimensions();
  const sharedWidth = (useContentWidth() + SPACING.sm) / tileCount - SPACING.sm;
  return Math.max(sharedWidth, MIN_TILE_WIDTH * Math.min(MAX_FONT_SCALE, Math.max(1, fontScale)));
}

/** One tile for each best score, then one for each category that has none yet. */
export function BestScores({ categories }: { categories: CategoryStatistics[] }): ReactNode {
  const styles = useStyles();
  const tiles = [
    ...categories.flatMap((category) => category.bestScores.map((best) => ({ category, best }))),
    ...categories
      .filter(({ bestScores }) => bestScores.length === 0)
      .map((category) => ({ category, best: null })),
  ];
  const width = useTileWidth(tiles.length);
  return (
    <Section title="Best scores">
      <FlatList
        horizontal
        data={tiles}
        keyExtractor={({ category, best }) => best?.gameId ?? category.key}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={({ item: { category, best } }) =>
          best ? (
            <BestScoreTile category={category} best={best} width={width} />
          ) : (
            <EmptyTile category={category} width={width} />
          )
        }
      />
    </Section>
  );
}

function BestScoreTile({ category, best, width }: TileProps & { best: BestScore }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { gameId, score, holeCount } = best;
  const backgroundColor = getSolidAccent(GAME_CATALOG[category.type].accent);
  const name = getCategoryName(category) + (holeCount === null ? '' : `, ${holeCount} holes`);
  return (
    <Touchable
      label={`Best in ${name}: ${formatNumber(score)}`}
      onPress={() => navigation.navigate('Game', { gameId, isReadOnly: true })}
      style={[styles.tile, { width, backgroundColor }]}
    >
      <Row style={styles.art}>
        <GameArt gameType={category.type} width={45} />
        <Icon icon={ChevronRight} color="white" size={18} />
      </Row>
      <View style={styles.score}>
        <Text variant="title" color="white" fitWidth={width - 2 * SPACING.md}>
          {formatNumber(score)}
        </Text>
      </View>
      <Text
        variant="caption"
        weight="semibold"
        color="white"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {name}
      </Text>
    </Touchable>
  );
}

function EmptyTile({ category, width }: TileProps): ReactNode {
  const styles = useStyles();
  const name = getCategoryName(category);
  const hint = category.type === 'phase10' ? 'Finish all phases' : 'Play to the end';
  return (
    <View
      accessible
      role="img"
      aria-label={`Best in ${name}: none yet. ${hint}.`}
      style={[styles.tile, { width }]}
    >
      <GameBadge gameType={category.type} size={36} />
      <View style={styles.score}>
        <Text variant="label" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {NO_VALUE}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {hint}
        </Text>
      </View>
      <Text
        variant="caption"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {name}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { marginHorizontal: -SPACING.lg },
  listContent: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  art: { alignItems: 'flex-start', justifyContent: 'space-between' },
  score: { flexGrow: 1, justifyContent: 'flex-end' },
}));
