import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../ui/format';
import { Column, Row, useContentWidth } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';

const MAX_TEXT_SCALE = 1.3;

interface TurnCardProps {
  name: string;
  color: string;
  points: number;
  /** The chips of this turn, or the outcome of the previous one. */
  caption: string;
  outlook: string;
  /** Puts the points beside the name, which leaves more height to the standings. */
  isCompact: boolean;
}

export function TurnCard(props: TurnCardProps): ReactNode {
  const { name, color, points, caption, outlook, isCompact } = props;
  const innerWidth = useContentWidth() - 2 * SPACING.lg;
  const pointsText = formatNumber(points);

  const title = (
    <View style={styles.title}>
      <Text variant="label" color="ink" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {`${name}’s turn`}
      </Text>
    </View>
  );
  const pointsNumber = (
    <Text
      variant={isCompact ? 'display' : 'giant'}
      color="ink"
      fitWidth={isCompact ? innerWidth / 2 : innerWidth}
    >
      {pointsText}
    </Text>
  );
  const captionText = (
    <Text
      variant={isCompact ? 'caption' : 'body'}
      color="ink"
      align={isCompact ? undefined : 'center'}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={styles.caption}
    >
      {caption}
    </Text>
  );
  const outlookPill = (
    <View style={[styles.outlook, isCompact ? styles.compactOutlook : styles.regularOutlook]}>
      <Text variant="caption" weight="semibold" color="ink" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {outlook}
      </Text>
    </View>
  );

  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={`${name}’s turn, ${pointsText}, ${caption}, ${outlook}`}
      style={[styles.card, !isCompact && styles.regularCard, { backgroundColor: color }]}
    >
      {isCompact ? (
        <>
          <Row>
            <Column fill>
              {title}
              {outlookPill}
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
          {outlookPill}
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
  regularCard: { alignItems: 'center', paddingVertical: SPACING.md, borderRadius: RADII.sheet },
  title: { maxWidth: '100%' },
  caption: { maxWidth: '100%' },
  outlook: { borderRadius: RADII.full, backgroundColor: 'rgba(255, 255, 255, 0.45)' },
  regularOutlook: {
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  compactOutlook: { alignSelf: 'flex-start', paddingHorizontal: SPACING.sm, paddingVertical: 2 },
});
