import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PlayingCard, type CardColor } from '../../components/art/PlayingCard';
import {
  PHASE_REQUIREMENTS,
  type CardGroup,
  type PhaseRequirement,
} from '../../scoring/games/phase10/phases';
import { createRange } from '../../scoring/numbers';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';

const MIXED_COLORS: CardColor[] = ['red', 'blue', 'yellow', 'green'];
const ONE_COLOR_VALUES = [1, 3, 4, 7, 9, 10, 12];
const MAX_CARD_COUNT = 9;
const MAX_CARD_WIDTH = 40;
const CARD_GAP = 3;

interface ExampleCard {
  value: number;
  color: CardColor | undefined;
}

/** Varies the values with `phase` and `groupIndex`, because any values satisfy a requirement. */
function createExampleCards(group: CardGroup, phase: number, groupIndex: number): ExampleCard[] {
  if (group.kind === 'color') return ONE_COLOR_VALUES.map((value) => ({ value, color: 'green' }));
  const setValue = ((phase * 3 + groupIndex * 5) % 12) + 1;
  const runStart = (phase % 4) + 1;
  return createRange(0, group.size - 1).map((index) => ({
    value: group.kind === 'set' ? setValue : runStart + index,
    color: MIXED_COLORS[(phase + groupIndex + index) % MIXED_COLORS.length],
  }));
}

interface PhaseGuideProps {
  /** The available width, which sets the size of the cards. */
  width: number;
  /** Renders at the trailing edge of a phase's heading. */
  renderTrailing?(phase: number): ReactNode;
}

/** All ten phases, each with an example hand. It needs no game and does not scroll. */
export function PhaseGuide({ width, renderTrailing }: PhaseGuideProps): ReactNode {
  const fittedWidth = Math.floor((width + CARD_GAP) / MAX_CARD_COUNT) - CARD_GAP;
  const cardWidth = Math.min(MAX_CARD_WIDTH, fittedWidth);
  return (
    <Column gap="lg">
      {PHASE_REQUIREMENTS.map((requirement) => (
        <Column key={requirement.phase} gap="sm">
          <Row>
            <PhaseHeading {...requirement} />
            {renderTrailing?.(requirement.phase)}
          </Row>
          <ExampleHand {...requirement} cardWidth={cardWidth} />
        </Column>
      ))}
    </Column>
  );
}

function PhaseHeading({ phase, text }: PhaseRequirement): ReactNode {
  const styles = useStyles();
  return (
    <Row fill accessible role="heading" aria-label={`Phase ${phase}: ${text}`}>
      <View style={styles.badge}>
        <Text variant="caption" weight="bold" allowFontScaling={false}>
          {phase}
        </Text>
      </View>
      <Text weight="semibold" style={styles.requirement}>
        {text}
      </Text>
    </Row>
  );
}

function ExampleHand({
  phase,
  groups,
  cardWidth,
}: PhaseRequirement & { cardWidth: number }): ReactNode {
  const styles = useStyles();
  const cardGroups = groups.map((group, index) => createExampleCards(group, phase, index));
  const description = cardGroups
    .map((cards) => cards.map(({ value }) => value).join(', '))
    .join(' and ');
  return (
    <Row gap="lg" accessible role="img" aria-label={`For example ${description}`}>
      {cardGroups.map((cards, groupIndex) => (
        <View key={groupIndex} style={styles.group}>
          {cards.map(({ value, color }, index) => (
            <PlayingCard key={index} face={value} color={color} width={cardWidth} />
          ))}
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    width: SPACING.xl,
    height: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
    backgroundColor: colors.surfaceMuted,
  },
  requirement: { flex: 1 },
  group: { flexDirection: 'row', gap: CARD_GAP },
}));
