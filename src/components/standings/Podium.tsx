import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatOrdinal } from '../../ui/format';
import { MotionView, useTimingTransition } from '../../ui/motion';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { Avatar } from '../players/Avatar';
import { getMedal } from './Medal';
import type { RankedPlayer } from './rankedPlayers';
import { getStandingLabel, ScoreText } from './ScoreText';

export const PODIUM_SIZE = 3;

const COLUMN_GAP = 6;
const MAX_COLUMN_WIDTH = 170;
const SIZES = {
  compact: { height: 92, blockHeights: [68, 58, 50], avatarSize: 0 },
  regular: { height: 158, blockHeights: [86, 68, 56], avatarSize: 38 },
  large: { height: 178, blockHeights: [104, 82, 68], avatarSize: 42 },
};

interface PodiumProps {
  /** Ordered by rank. The first three are shown. */
  players: RankedPlayer[];
  width: number;
  size?: keyof typeof SIZES;
  isOnAccent?: boolean;
  /** Shows each player's `detail` in their block. Only the large size has room for it. */
  hasDetails?: boolean;
}

export function Podium({
  players,
  width,
  size = 'regular',
  isOnAccent,
  hasDetails,
}: PodiumProps): ReactNode {
  const styles = useStyles();
  const transition = useTimingTransition();
  const { height, blockHeights, avatarSize } = SIZES[size];
  const shownPlayers = players.slice(0, PODIUM_SIZE);
  const count = shownPlayers.length;
  const stride = Math.min((width + COLUMN_GAP) / count, MAX_COLUMN_WIDTH);
  const columnWidth = stride - COLUMN_GAP;
  const margin = (width + COLUMN_GAP - stride * count) / 2;
  const isRanked = shownPlayers.some(({ rank }) => rank !== null);
  const columnIndexes = count === PODIUM_SIZE && isRanked ? [1, 0, 2] : [0, 1, 2];

  return (
    <View style={{ width, height: isRanked ? height : height - SPACING.xl }}>
      {shownPlayers.map((player, index) => {
        const medal = getMedal(player.rank);
        const isLeader = player.rank === 1;
        const textColor = medal ? 'ink' : 'textMuted';
        return (
          <MotionView
            key={player.seat}
            accessible
            role="img"
            aria-label={getStandingLabel(player)}
            animate={{ translateX: margin + stride * (columnIndexes[index] ?? 0) }}
            transition={transition}
            style={[styles.column, { width: columnWidth }]}
          >
            {avatarSize > 0 && (
              <Avatar
                name={player.name}
                color={player.color}
                size={avatarSize + (isLeader ? 6 : 0)}
              />
            )}
            <Text
              weight="semibold"
              color={isOnAccent ? 'white' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={styles.name}
            >
              {player.name}
            </Text>
            <View
              style={[
                styles.block,
                { height: blockHeights[(player.rank ?? PODIUM_SIZE) - 1] },
                medal && [styles.rankedBlock, { backgroundColor: medal.color }],
              ]}
            >
              {player.rank !== null && (
                <Text variant="tiny" color={textColor} allowFontScaling={false} style={styles.rank}>
                  {formatOrdinal(player.rank)}
                </Text>
              )}
              <ScoreText
                player={player}
                variant={isLeader ? (size === 'compact' ? 'title' : 'display') : 'heading'}
                color={textColor}
                fitWidth={columnWidth - SPACING.sm}
              />
              {hasDetails && player.detail !== undefined && (
                <Text variant="tiny" color={textColor} numberOfLines={1} allowFontScaling={false}>
                  {player.detail}
                </Text>
              )}
            </View>
          </MotionView>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { position: 'absolute', left: 0, bottom: 0, alignItems: 'center', gap: 3 },
  name: { maxWidth: '100%' },
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.xs,
    borderTopLeftRadius: RADII.control,
    borderTopRightRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  rankedBlock: { paddingTop: SPACING.md },
  rank: { position: 'absolute', top: 6, left: 10 },
}));
