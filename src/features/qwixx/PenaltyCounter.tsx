import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';

import { CounterCard } from '../../components/scoreSheets/CounterCard';
import { MAX_QWIXX_PENALTY_COUNT, QWIXX_PENALTY_POINTS } from '../../scoring/games/qwixx/rows';
import { createRange } from '../../scoring/numbers';
import { formatNumber } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADII } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';

const PENALTY_NUMBERS = createRange(1, MAX_QWIXX_PENALTY_COUNT);

interface PenaltyCounterProps {
  count: number;
  points: number;
  /** Null when the game is read-only. */
  onChange: ((count: number) => void) | null;
}

export const PenaltyCounter = memo(function PenaltyCounter(props: PenaltyCounterProps): ReactNode {
  const { count, points, onChange } = props;
  const styles = useStyles();
  const caption = count === 0 ? 'None' : `${formatNumber(points)} points`;
  return (
    <CounterCard title="Penalties" caption={caption}>
      <Row gap="xs">
        {PENALTY_NUMBERS.map((number) => {
          const isMarked = number <= count;
          return (
            <Touchable
              key={number}
              role="checkbox"
              label={`Penalty ${number}`}
              isSelected={isMarked}
              isDisabled={onChange === null}
              onPress={() => onChange?.(isMarked ? number - 1 : number)}
              style={[styles.box, isMarked && styles.marked]}
            >
              {isMarked ? (
                <Icon icon={X} color="onAccent" size={24} />
              ) : (
                <Text
                  variant="caption"
                  weight="semibold"
                  color="textMuted"
                  maxFontSizeMultiplier={1.4}
                >
                  {formatNumber(-QWIXX_PENALTY_POINTS)}
                </Text>
              )}
            </Touchable>
          );
        })}
      </Row>
    </CounterCard>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  marked: { backgroundColor: colors.accent },
}));
