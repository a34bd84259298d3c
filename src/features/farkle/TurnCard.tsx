import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatNumber } from '../../ui/format';
import { Column, Row, useContentWidth, useIsShortScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';

const MAX_TEXT_SCALE = 1.3;
const MAX_PLAYER_COUNT_WITH_GIANT_POINTS = 5;
/** From this height, the giant points fit below the standings of eight players. */
const TALL_SCREEN_HEIGHT = 1000;

interface TurnCardProps {
  name: string;
  color: string;
  points: number;
  /** The chips of this turn, or the outcome of the previous one. */
  caption: string;
  projection: string;
  /** More players leave the card less height. */
  playerCount: number;
}

/** On a short screen the points are beside the name, which leaves more height to the standings. */
export function TurnCard(props: TurnCardProps): ReactNode {
  const { name, color, points, caption, projection, playerCount } = props;
  const innerWidth = useContentWidth() - 2 * SPACING.lg;
  const isShortScreen = useIsShortScreen();
  const isTallScreen = useWindowDimensions().height >= TALL_SCREEN_HEIGHT;
  const isGiant =
    isTallScreen || (!isShortScreen && playerCount <= MAX_PLAYER_COUNT_WITH_GIANT_POINTS);
  const pointsText = formatNumber(points);

  const title = (
    <Text
      variant="label"
      color="ink"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={styles.text}
    >
      {`${name}’s turn`}
    </Text>
  );
  const pointsNumber = (
    <Text
      variant={isGiant ? 'giant' : 'display'}
      color="ink"
      fitWidth={isShortScreen ? innerWidth * 0.45 : innerWidth}
    >
      {pointsText}
    </Text>
  );
  const captionText = (
    <Text
      variant={isShortScreen ? 'caption' : 'body'}
      color="ink"
      align={isShortScreen ? undefined : 'center'}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={styles.text}
    >
      {caption}
    </Text>
  );
  const projectionPill = (
    <View
      style={[styles.projection, isShortScreen ? styles.shortProjection : styles.tallProjection]}
    >
      <Text variant="caption" weight="semibold" color="ink" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {projection}
      </Text>
    </View>
  );

  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={`${name}’s turn, ${pointsText}, ${caption}, ${projection}`}
      style={[styles.card, !isShortScreen && styles.tallCard, { backgroundColor: color }]}
    >
      {isShortScreen ? (
        <>
          <Row>
            <Column fill>
              {title}
              {projectionPill}
            </Column>
            {pointsNumber}
          </Row>
          {captionText}
        </>
      ) : (
        <>
          {title}
          {pointsNumber}
          {captionText}
          {projectionPill}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  tallCard: { alignItems: 'center', paddingVertical: SPACING.md, borderRadius: RADII.sheet },
  text: { maxWidth: '100%' },
  projection: { borderRadius: RADII.full, backgroundColor: 'rgba(255, 255, 255, 0.45)' },
  tallProjection: { marginTop: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: 4 },
  shortProjection: {
    alignSelf: 'flex-start',
    marginVertical: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
  },
});
