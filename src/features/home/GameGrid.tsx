import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GameArt, GolfCornerArt } from '../../components/art/GameArt';
import { GAME_CATALOG } from '../../components/gameCatalog';
import type { GameType } from '../../scoring/types';
import { CARD_PADDING, Row, useContentWidth } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { getSolidAccent, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const TILE_ROWS: GameType[][] = [
  ['custom'],
  ['golf', 'yahtzee'],
  ['farkle', 'phase10'],
  ['uno', 'qwixx'],
];

const MIN_LARGE_LAYOUT_SIZE = { width: 560, height: 1000 };

/** In a narrower grid, measured at font scale 1, the golf tagline would overlap the green. */
const MIN_WIDTH_FOR_CORNER_ART = 350;

/** The longest name extends below its art, which must end above it. */
const ART_SCALES: Partial<Record<GameType, number>> = { phase10: 0.84 };

interface GameGridProps {
  onSelect(gameType: GameType): void;
}

export function GameGrid({ onSelect }: GameGridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {TILE_ROWS.map((gameTypes) => (
        <Row key={gameTypes[0]} style={gameTypes.length > 1 ? styles.pairRow : styles.wideRow}>
          {gameTypes.map((gameType) => (
            <GameTile key={gameType} gameType={gameType} onSelect={onSelect} />
          ))}
        </Row>
      ))}
    </View>
  );
}

function GameTile({ gameType, onSelect }: GameGridProps & { gameType: GameType }): ReactNode {
  const { name, tagline, accent } = GAME_CATALOG[gameType];
  const backgroundColor = getSolidAccent(accent);
  const { width, height, fontScale } = useWindowDimensions();
  const isLarge = width >= MIN_LARGE_LAYOUT_SIZE.width && height >= MIN_LARGE_LAYOUT_SIZE.height;
  const contentWidth = useContentWidth();
  const artWidth = isLarge
    ? contentWidth * 0.27
    : Math.min(84, contentWidth * 0.22) * (ART_SCALES[gameType] ?? 1);
  const hasCornerArt = gameType === 'golf' && contentWidth / fontScale >= MIN_WIDTH_FOR_CORNER_ART;
  const isWide = gameType === 'custom';
  return (
    <Touchable
      label={`${name}, ${tagline}`}
      onPress={() => onSelect(gameType)}
      style={[styles.tile, isWide ? styles.wideTile : styles.pairTile, { backgroundColor }]}
    >
      {hasCornerArt ? (
        <View style={styles.bottomArt}>
          <GolfCornerArt width={artWidth} />
        </View>
      ) : (
        <View style={!isWide && styles.topArt}>
          <GameArt gameType={gameType} width={artWidth} />
        </View>
      )}
      <View style={isWide && styles.wideText}>
        <Text variant={isLarge ? 'title' : 'heading'} color="white" maxFontSizeMultiplier={1.15}>
          {name}
        </Text>
        <Text variant={isLarge ? 'body' : 'caption'} color="white" maxFontSizeMultiplier={1.4}>
          {tagline}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: SPACING.sm },
  wideRow: { flexGrow: 1, alignItems: 'stretch' },
  pairRow: { flexGrow: 2, alignItems: 'stretch' },
  tile: { flex: 1, paddingHorizontal: CARD_PADDING, borderRadius: RADII.card, overflow: 'hidden' },
  wideTile: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    minHeight: 72,
    paddingVertical: SPACING.xs,
  },
  pairTile: { justifyContent: 'flex-end', paddingTop: 50, paddingBottom: 10 },
  bottomArt: { position: 'absolute', bottom: 0, right: 0 },
  topArt: { position: 'absolute', top: 6, right: 6 },
  wideText: { flex: 1 },
});
