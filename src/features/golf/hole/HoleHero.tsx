import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_PAR, MIN_PAR } from '../../../scoring/games/golf/course';
import { Icon } from '../../../ui/Icon';
import { CARD_PADDING, Row, useContentWidth, useIsShortScreen } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { GOLD, MIN_TOUCH_SIZE, RADII, SPACING, WHITE } from '../../../ui/theme';
import { useTheme } from '../../../ui/ThemeProvider';
import { Touchable, type TouchableProps } from '../../../ui/Touchable';

const MIN_WIDTH_FOR_LARGE_TITLE = 355;

interface HoleHeroProps {
  hole: number;
  par: number;
  holes: number[];
  incompleteHoles: number[];
  onChangePar(par: number): void;
}

export function HoleHero(props: HoleHeroProps): ReactNode {
  const { hole, par, holes, incompleteHoles, onChangePar } = props;
  const { colors } = useTheme();
  const isNarrow = useContentWidth() < MIN_WIDTH_FOR_LARGE_TITLE;
  const isShort = useIsShortScreen();
  return (
    <View style={[styles.hero, isShort && styles.short, { backgroundColor: colors.accentSolid }]}>
      <Row gap="xs">
        <Text
          variant={isNarrow || isShort ? 'title' : 'display'}
          color="white"
          role="heading"
          aria-live="polite"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.title, isNarrow && styles.narrowTitle]}
        >
          {`Hole ${hole}`}
        </Text>
        <ParButton
          label="Decrease par"
          icon={Minus}
          isDisabled={par <= MIN_PAR}
          onPress={() => onChangePar(par - 1)}
        />
        <Text
          variant={isNarrow ? 'label' : 'heading'}
          weight="bold"
          color="white"
          aria-live="polite"
          allowFontScaling={false}
          style={styles.par}
        >
          {`Par ${par}`}
        </Text>
        <ParButton
          label="Increase par"
          icon={Plus}
          isDisabled={par >= MAX_PAR}
          onPress={() => onChangePar(par + 1)}
        />
      </Row>
      <Row
        gap="xs"
        accessible
        role="img"
        aria-label={`${holes.length - incompleteHoles.length} of ${holes.length} holes complete`}
      >
        {holes.map((segmentHole) => (
          <Segment
            key={segmentHole}
            isCurrent={segmentHole === hole}
            isComplete={!incompleteHoles.includes(segmentHole)}
          />
        ))}
      </Row>
    </View>
  );
}

const Segment = memo(function Segment(props: { isCurrent: boolean; isComplete: boolean }) {
  const { isCurrent, isComplete } = props;
  return (
    <View style={[styles.segment, isComplete && styles.complete, isCurrent && styles.current]} />
  );
});

function ParButton({
  icon,
  ...props
}: Pick<TouchableProps, 'label' | 'isDisabled' | 'onPress'> & { icon: LucideIcon }): ReactNode {
  return (
    <Touchable {...props} isRepeatable style={[styles.button, props.isDisabled && styles.dimmed]}>
      <Icon icon={icon} color="white" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: SPACING.sm,
    padding: CARD_PADDING,
    paddingTop: SPACING.sm,
    borderRadius: RADII.card,
  },
  short: { gap: 6, paddingTop: 6, paddingBottom: SPACING.sm },
  title: { flex: 1 },
  narrowTitle: { fontSize: 29 },
  par: { marginHorizontal: 2 },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: 'rgba(255, 255, 255, 0.22)',
  },
  dimmed: { opacity: 0.4 },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: RADII.full,
    backgroundColor: 'rgba(255, 255, 255, 0.3)',
  },
  complete: { backgroundColor: WHITE },
  current: { height: 8, backgroundColor: GOLD },
});
