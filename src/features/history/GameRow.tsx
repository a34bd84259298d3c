import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { GameBadge } from '../../components/art/GameArt';
import { AvatarStack } from '../../components/players/AvatarStack';
import { formatNames, getLeaders } from '../../components/standings/rankedPlayers';
import { selectGamePlayers } from '../../db/gameRepository';
import type { GameListing } from '../../db/historyRepository';
import type { GamePlayer } from '../../scoring/types';
import { useStores } from '../../store/StoresContext';
import { useQuery } from '../../store/useQuery';
import { formatNumber } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { ListCard } from '../../ui/ListCard';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { describeActiveGame } from '../game/describeActiveGame';

/** Reads the stored ranks, so that a finished game's score rows are never loaded for a list. */
function describeResult(players: GamePlayer[]): string {
  const winners = getLeaders(players);
  const finalScore = winners[0]?.finalScore ?? null;
  if (finalScore === null) return 'No winner';
  const names = formatNames(winners.map(({ displayName }) => displayName));
  const verb = players.length === 1 ? 'finished' : winners.length === 1 ? 'won' : 'tied';
  return `${names} ${verb} with ${formatNumber(finalScore)}`;
}

interface GameRowProps {
  listing: GameListing;
  /** An icon button at the trailing edge. */
  action?: ReactNode;
}

/** Leads with the game's result, and opens the game read-only. */
export function GameRow({ listing, action }: GameRowProps): ReactNode {
  const { id: gameId, type, title, status } = listing;
  const styles = useStyles();
  const navigation = useNavigation();
  const { games } = useStores();
  const { players, headline, progress } = useQuery((database) => {
    const seats = selectGamePlayers(database, gameId);
    if (status === 'active') {
      const summary = describeActiveGame(games.getGame(gameId));
      return { players: seats, headline: summary.lead, progress: summary.progress };
    }
    const result = status === 'finished' ? describeResult(seats) : 'Abandoned';
    return { players: seats, headline: result, progress: null };
  });
  const detail = progress === null ? title : `${title} · Unfinished · ${progress}`;
  return (
    <ListCard
      label={`${headline}, ${detail}`}
      action={action}
      onPress={() => navigation.navigate('Game', { gameId, isReadOnly: true })}
    >
      <GameBadge gameType={type} size={48} />
      <Column fill gap="xs">
        <Column>
          <Text weight="bold" maxFontSizeMultiplier={1.5}>
            {headline}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.6}>
            {title}
          </Text>
        </Column>
        <Row style={styles.footer}>
          <AvatarStack players={players} />
          {progress !== null && (
            <Row gap="xs" style={styles.progress}>
              <Icon icon={Play} color="accent" size={13} />
              <Text
                variant="caption"
                weight="semibold"
                color="accent"
                maxFontSizeMultiplier={1.4}
                style={styles.progressText}
              >
                {progress}
              </Text>
            </Row>
          )}
        </Row>
      </Column>
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { flexWrap: 'wrap', rowGap: SPACING.xs },
  progress: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  progressText: { flexShrink: 1 },
}));
