import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { countCodePoints } from '../../scoring/playerName';
import type { WinRecord } from '../../scoring/statistics/winRecord';
import type { Player } from '../../scoring/types';
import { formatNumber, NO_VALUE } from '../../ui/format';
import { Card, Column, Row, useContentWidth } from '../../ui/layout';
import { Text, type TextVariant } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Figure } from './Figure';
import { formatPercent } from './formatStatistics';
import { TrophyArt } from './TrophyArt';

const TROPHY_SIZE = 60;
/** The width per character, in points, that a name needs in each variant. */
const DISPLAY_CHARACTER_WIDTH = 32;
const TITLE_CHARACTER_WIDTH = 23;

function selectNameVariant(name: string, width: number): TextVariant {
  const characterWidth = width / countCodePoints(name);
  if (characterWidth >= DISPLAY_CHARACTER_WIDTH) return 'display';
  return characterWidth >= TITLE_CHARACTER_WIDTH ? 'title' : 'heading';
}

export function ProfileHero({ player, record }: { player: Player; record: WinRecord }): ReactNode {
  const { gameCount, contestedCount, winCount, winPercent } = record;
  const innerWidth = useContentWidth() - 2 * SPACING.lg;
  const figureProps = { isOnPlayerColor: true, fitWidth: (innerWidth - 2 * SPACING.sm) / 3 };
  return (
    <Card gap="sm" style={[styles.card, { backgroundColor: player.color }]}>
      <Row>
        <Column fill>
          <Text
            variant={selectNameVariant(player.name, innerWidth - TROPHY_SIZE)}
            color="ink"
            role="heading"
          >
            {player.name}
          </Text>
        </Column>
        {winCount > 0 && <TrophyArt size={TROPHY_SIZE} />}
      </Row>
      <Row style={styles.figures}>
        <Figure
          {...figureProps}
          value={formatNumber(gameCount)}
          label={gameCount === 1 ? 'game' : 'games'}
        />
        <Figure
          {...figureProps}
          value={contestedCount === 0 ? NO_VALUE : formatNumber(winCount)}
          label={winCount === 1 ? 'win' : 'wins'}
        />
        <Figure {...figureProps} value={formatPercent(winPercent)} label="win rate" />
      </Row>
      {contestedCount < gameCount && (
        <Text variant="caption" color="ink">
          {contestedCount === 0
            ? 'Play against someone for a win rate.'
            : 'The win rate leaves out solo games.'}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  figures: { alignItems: 'flex-end' },
});
