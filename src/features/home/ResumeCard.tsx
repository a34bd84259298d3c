import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AvatarStack } from '../../components/players/AvatarStack';
import { useOpenScoreScreen } from '../../components/useOpenScoreScreen';
import type { GameListing } from '../../db/historyRepository';
import { useStores } from '../../store/StoresContext';
import { useQuery } from '../../store/useQuery';
import { formatCount } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { CARD_PADDING, Column, Row } from '../../ui/layout';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { describeActiveGame } from '../game/describeActiveGame';

interface ResumeCardProps {
  listing: GameListing;
  otherGameCount: number;
}

export function ResumeCard({ listing, otherGameCount }: ResumeCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const openScoreScreen = useOpenScoreScreen();
  const { games } = useStores();
  // Not `useOpenGame`, which would render this card for each entry while Home is covered.
  const game = useQuery(() => games.getGame(listing.id));
  const { progress, lead } = describeActiveGame(game);
  const otherGamesLabel = formatCount(otherGameCount, 'more unfinished game');
  return (
    <View style={styles.card}>
      <Touchable
        label={`Resume ${listing.title}, ${progress}, ${lead}`}
        onPress={() => openScoreScreen(listing.id)}
        style={styles.resume}
      >
        <Column fill>
          <SectionLabel>{`Resume · ${progress}`}</SectionLabel>
          <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.25}>
            {listing.title}
          </Text>
          <Row style={styles.summary}>
            {game.ok && <AvatarStack players={game.value.state.players} />}
            <Text
              variant="caption"
              color="textMuted"
              style={styles.lead}
              maxFontSizeMultiplier={1.5}
            >
              {lead}
            </Text>
          </Row>
        </Column>
        <View style={styles.playButton}>
          <Icon icon={Play} color="onAccent" size={24} />
        </View>
      </Touchable>
      {otherGameCount > 0 && (
        <Touchable
          label={otherGamesLabel}
          onPress={() => navigation.navigate('History', { category: 'unfinished' })}
          style={styles.otherGames}
        >
          <Text variant="caption" weight="semibold" color="accent" maxFontSizeMultiplier={1.4}>
            {otherGamesLabel}
          </Text>
          <Icon icon={ChevronRight} color="accent" size={18} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: CARD_PADDING,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  resume: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  summary: { flexWrap: 'wrap', rowGap: SPACING.xs, marginTop: 2 },
  lead: { flexShrink: 1 },
  playButton: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
  otherGames: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
