import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import GalleryHorizontalEnd from 'lucide-react-native/icons/gallery-horizontal-end';
import type { ReactNode } from 'react';

import { Icon } from '../../ui/Icon';
import { Column, Row, useContentWidth } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { Touchable, type TouchableProps } from '../../ui/Touchable';
import { ScoreKeypad } from '../keypad/ScoreKeypad';
import { CardCounter } from './CardCounter';
import type { CardKind, PointsInput } from './usePointsInput';

interface PointsPadProps {
  input: PointsInput;
  /** Without them the pad is only a keypad. */
  cardKinds?: CardKind[];
  /** The confirm button. */
  children: ReactNode;
}

/** The keypad or the card counter, with a key that switches. It belongs in a sheet's `footer`. */
export function PointsPad({ input, cardKinds, children }: PointsPadProps): ReactNode {
  const { mode, cards, setMode, addCard, pressKey } = input;
  if (!cardKinds) return <ScoreKeypad onKeyPress={pressKey}>{children}</ScoreKeypad>;

  if (mode === 'keypad') {
    return (
      <ScoreKeypad onKeyPress={pressKey}>
        <Row>
          <PadKey
            label="Count cards"
            caption="Cards"
            icon={GalleryHorizontalEnd}
            onPress={() => setMode('cards')}
          />
          <Column fill>{children}</Column>
        </Row>
      </ScoreKeypad>
    );
  }
  return (
    <Column gap="sm">
      <CardCounter cardKinds={cardKinds} cards={cards} onAddCard={addCard} />
      <Row>
        <PadKey
          label="Remove last card"
          caption="Remove"
          icon={Delete}
          isRepeatable
          onPress={() => pressKey('backspace')}
        />
        <PadKey
          label="Type points"
          caption="Type"
          icon={Grid3x3}
          onPress={() => setMode('keypad')}
        />
        <Column fill>{children}</Column>
      </Row>
    </Column>
  );
}

interface PadKeyProps extends Pick<TouchableProps, 'label' | 'isRepeatable' | 'onPress'> {
  caption: string;
  icon: LucideIcon;
}

function PadKey({ caption, icon, ...props }: PadKeyProps): ReactNode {
  const styles = useStyles();
  const width = (useContentWidth() - 3 * SPACING.sm) / 4;
  return (
    <Touchable {...props} style={[styles.key, { width }]}>
      <Icon icon={icon} color="accent" size={20} />
      <Text variant="tiny">{caption}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  key: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.card - 2,
    backgroundColor: colors.surfaceMuted,
  },
}));
