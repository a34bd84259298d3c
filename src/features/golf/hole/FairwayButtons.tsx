import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Target from 'lucide-react-native/icons/target';
import { memo, type ReactNode } from 'react';

import type { FairwayResult } from '../../../scoring/types';
import { Icon } from '../../../ui/Icon';
import { Row, useIsShortScreen } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../ui/theme';
import { createThemedStyles } from '../../../ui/ThemeProvider';
import { Touchable } from '../../../ui/Touchable';

const OPTIONS = [
  { result: 'left', label: 'Left', icon: ArrowUpLeft },
  { result: 'hit', label: 'Hit', icon: Target },
  { result: 'right', label: 'Right', icon: ArrowUpRight },
] as const;

interface FairwayButtonsProps {
  value: FairwayResult;
  /** False on a par 3, where a note of the same height replaces the buttons. */
  isAvailable: boolean;
  hasIcons: boolean;
  onChange(value: FairwayResult): void;
}

/** A tap on the selected result removes it. */
export const FairwayButtons = memo(function FairwayButtons(props: FairwayButtonsProps): ReactNode {
  const { value, isAvailable, hasIcons, onChange } = props;
  const styles = useStyles();
  const rowStyle = { height: MIN_TOUCH_SIZE + (useIsShortScreen() ? 0 : SPACING.xs) };
  if (!isAvailable) {
    return (
      <Row style={[styles.note, rowStyle]}>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
          No fairway on a par 3
        </Text>
      </Row>
    );
  }
  return (
    <Row role="radiogroup" aria-label="Fairway" style={rowStyle}>
      {OPTIONS.map(({ result, label, icon }) => {
        const isSelected = result === value;
        const color = isSelected ? 'onAccent' : 'text';
        return (
          <Touchable
            key={result}
            role="radio"
            label={`Fairway ${result}`}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? 'none' : result)}
            style={[styles.button, isSelected && styles.selected]}
          >
            {hasIcons && <Icon icon={icon} color={color} size={18} />}
            <Text weight="semibold" color={color} maxFontSizeMultiplier={1.6}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  note: {
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.accent },
}));
