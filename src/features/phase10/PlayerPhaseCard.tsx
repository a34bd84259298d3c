import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/players/Avatar';
import { Medal } from '../../components/standings/Medal';
import type { RankedPlayer } from '../../components/standings/rankedPlayers';
import { getStandingLabel } from '../../components/standings/ScoreText';
import { getPhaseRequirement, PHASE_COUNT } from '../../scoring/games/phase10/phases';
import { CountingNumber } from '../../ui/CountingNumber';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { PhaseTrack } from './PhaseTrack';

const MAX_TOTAL_WIDTH = 84;
const MAX_FONT_SCALE = 1.5;

interface PlayerPhaseCardProps extends RankedPlayer {
  completedCount: number;
  isDealer: boolean;
}

export const PlayerPhaseCard = memo(function PlayerPhaseCard({
  completedCount,
  isDealer,
  ...player
}: PlayerPhaseCardProps): ReactNode {
  const styles = useStyles();
  const hasAvatar = !useIsNarrowScreen();
  const { name, color, rank, total } = player;
  const phase = completedCount + 1;
  const phaseText = phase > PHASE_COUNT ? 'All ten phases' : `Phase ${phase}`;
  const requirement = phase > PHASE_COUNT ? 'Done' : getPhaseRequirement(phase).text;
  const label = getStandingLabel({ ...player, score: `${phaseText}: ${requirement}` });
  return (
    <Card accessible role="img" aria-label={isDealer ? `${label}, deals` : label}>
      <Row style={styles.heading}>
        <Medal rank={rank} />
        {hasAvatar && <Avatar name={name} color={color} size={40} />}
        <Column fill>
          <Row>
            <Text
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.shrinkable}
            >
              {name}
            </Text>
            {isDealer && (
              <View style={styles.dealer}>
                <Text variant="tiny">Deals</Text>
              </View>
            )}
          </Row>
          {/* Two texts, so that the line breaks before the requirement and not inside it. */}
          <View style={styles.phase}>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {`${phaseText} ·`}
            </Text>
            <Text
              variant="caption"
              weight="semibold"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.shrinkable}
            >
              {requirement}
            </Text>
          </View>
        </Column>
        <CountingNumber value={total} variant="title" fitWidth={MAX_TOTAL_WIDTH} />
      </Row>
      <PhaseTrack completedCount={completedCount} color={color} />
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: 10 },
  shrinkable: { flexShrink: 1 },
  phase: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
  dealer: {
    paddingHorizontal: SPACING.sm - 2,
    borderRadius: RADII.full,
    borderWidth: 1.5,
    borderColor: colors.text,
  },
}));
