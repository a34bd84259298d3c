import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GameArt } from '../../components/art/GameArt';
import { GAME_CATALOG } from '../../components/gameCatalog';
import type { GameType } from '../../scoring/types';
import { CARD_PADDING, Row, useContentWidth } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { getTheme, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const TILE_ROWS: GameType[][] = [
  ['custom'],
  ['golf', 'yahtzee'],
  ['farkle', 'phase10'],
  ['uno', 'qwixx'],
];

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
  const backgroundColor = getTheme('light', accent).colors.accentSolid;
  const artWidth = Math.min(120, useContentWidth() * 0.22);
  const isWide = gameType === 'custom';
  return (
    <Touchable
      label={`${name}, ${tagline}`}
      onPress={() => onSelect(gameType)}
      style={[styles.tile, isWide ? styles.wideTile : styles.pairTile, { backgroundColor }]}
    >
      <View style={!isWide && styles.cornerArt}>
        <GameArt gameType={gameType} width={artWidth} />
      </View>
      <View style={isWide && styles.wideText}>
        <Text variant="heading" color="white" maxFontSizeMultiplier={1.25}>
          {name}
        </Text>
        <Text variant="caption" color="white" maxFontSizeMultiplier={1.4}>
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
  tile: { flex: 1, paddingHorizontal: CARD_PADDING, borderRadius: RADII.card },
  wideTile: { flexDirection: 'row-reverse', alignItems: 'center', minHeight: 72 },
  pairTile: { justifyContent: 'flex-end', paddingTop: 50, paddingBottom: 10 },
  cornerArt: { position: 'absolute', top: 6, right: 6 },
  wideText: { flex: 1 },
});
