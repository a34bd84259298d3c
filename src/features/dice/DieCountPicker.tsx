import type { ReactNode } from 'react';

import { createRange } from '../../scoring/numbers';
import { formatCount } from '../../ui/format';
import { Row, useContentWidth } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { MAX_DIE_COUNT } from './diceState';

interface DieCountPickerProps {
  dieCount: number;
  onChange(dieCount: number): void;
}

export function DieCountPicker({ dieCount, onChange }: DieCountPickerProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useContentWidth() < MAX_DIE_COUNT * (MIN_TOUCH_SIZE + SPACING.sm);
  return (
    <Row role="radiogroup" aria-label="Number of dice" gap={isNarrow ? 'xs' : 'sm'}>
      {createRange(1, MAX_DIE_COUNT).map((count) => (
        <Touchable
          key={count}
          role="radio"
          label={formatCount(count, 'die', 'dice')}
          isSelected={count === dieCount}
          onPress={() => onChange(count)}
          style={[styles.option, count === dieCount && styles.selected]}
        >
          <Text variant="label" color={count === dieCount ? 'onAccent' : 'text'}>
            {count}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.accent },
}));
