import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useContentWidth, useIsShortScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { useFeedback } from '../../ui/useFeedback';
import { PlayingCard } from '../art/PlayingCard';
import type { CardKind } from './usePointsInput';

const MAX_COLUMN_COUNT = 5;
const CARD_WIDTHS = { singleRow: 62, regular: 52, short: 38 };

interface CardCounterProps {
  cardKinds: CardKind[];
  /** The counted cards, as elements of `cardKinds`. */
  cards: CardKind[];
  onAddCard(card: CardKind): void;
}

/** A grid of drawn cards. Each press counts one more of that kind. */
export function CardCounter({ cardKinds, cards, onAddCard }: CardCounterProps): ReactNode {
  const styles = useStyles();
  const columnCount = Math.min(cardKinds.length, MAX_COLUMN_COUNT);
  const width = Math.floor(useContentWidth() / columnCount);
  const gridCardWidth = useIsShortScreen() ? CARD_WIDTHS.short : CARD_WIDTHS.regular;
  const isSingleRow = cardKinds.length === columnCount;
  return (
    <View style={styles.grid}>
      {cardKinds.map((kind) => (
        <Counter
          key={kind.label}
          kind={kind}
          count={cards.filter((card) => card === kind).length}
          width={width}
          cardWidth={isSingleRow ? CARD_WIDTHS.singleRow : gridCardWidth}
          hasCaption={isSingleRow}
          onAddCard={onAddCard}
        />
      ))}
    </View>
  );
}

interface CounterProps extends Pick<CardCounterProps, 'onAddCard'> {
  kind: CardKind;
  count: number;
  width: number;
  cardWidth: number;
  hasCaption: boolean;
}

const Counter = memo(function Counter(props: CounterProps): ReactNode {
  const { kind, count, width, cardWidth, hasCaption, onAddCard } = props;
  const styles = useStyles();
  const { playHaptic } = useFeedback();
  const countText = count > 0 ? `, ${count} counted` : '';
  return (
    <Touchable
      label={`${kind.label} card, worth ${kind.points}${countText}`}
      isRepeatable
      onPress={() => {
        playHaptic('selection');
        onAddCard(kind);
      }}
      style={[styles.counter, { width }]}
    >
      <View>
        <PlayingCard face={kind.face} color={kind.color} width={cardWidth} />
        {count > 0 && (
          <View style={styles.badge}>
            <Text variant="caption" weight="bold" color="onAccent" allowFontScaling={false}>
              {`×${count}`}
            </Text>
          </View>
        )}
      </View>
      {hasCaption && (
        <View style={styles.caption}>
          <Text weight="semibold" align="center" maxFontSizeMultiplier={1.3}>
            {kind.label}
          </Text>
          <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.2}>
            {`${kind.points} each`}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  counter: { alignItems: 'center', paddingVertical: SPACING.xs },
  badge: {
    position: 'absolute',
    top: -7,
    right: -11,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
  caption: { paddingTop: 6 },
}));
