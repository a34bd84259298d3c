import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Column, useIsShortScreen } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../ui/theme';
import { createThemedStyles } from '../../../ui/ThemeProvider';
import { Touchable } from '../../../ui/Touchable';

const APPEARANCES = {
  hit: { text: 'Hit in regulation', icon: CircleCheck, iconColor: 'success' },
  missed: { text: 'Missed', icon: CircleX, iconColor: 'danger' },
  unknown: { text: 'Waiting for putts', icon: CircleDashed, iconColor: 'textMuted' },
} as const;

interface GreenControlProps {
  /** Null until the hole has putts or an override. */
  isHit: boolean | null;
  isOverridden: boolean;
  isDisabled: boolean;
  /** Null returns the mark to automatic. */
  onOverride(isHit: boolean | null): void;
}

/** The green-in-regulation mark. A tap overrides it with the opposite result. */
export function GreenControl(props: GreenControlProps): ReactNode {
  const { isHit, isOverridden, isDisabled, onOverride } = props;
  const styles = useStyles();
  const minHeight = MIN_TOUCH_SIZE + (useIsShortScreen() ? 0 : SPACING.xs);
  const { text, icon, iconColor } =
    APPEARANCES[isHit === null ? 'unknown' : isHit ? 'hit' : 'missed'];
  return (
    <View style={styles.control}>
      <Touchable
        role="checkbox"
        label={`Green: ${text}, ${isOverridden ? 'set by you' : 'automatic'}`}
        isSelected={isHit === true}
        isDisabled={isDisabled}
        onPress={() => onOverride(isHit !== true)}
        style={[styles.mark, { minHeight }]}
      >
        <Icon icon={icon} color={iconColor} size={20} />
        <Column fill>
          <Text
            weight="semibold"
            color={isHit === null ? 'textMuted' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {isOverridden && isHit ? 'Hit' : text}
          </Text>
          <Text variant="tiny" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {isOverridden ? 'Set by you' : isDisabled ? 'Auto' : 'Auto · tap to change'}
          </Text>
        </Column>
      </Touchable>
      {isOverridden && (
        <Button
          label="Auto"
          accessibleLabel="Return green to automatic"
          variant="secondary"
          icon={RotateCcw}
          size="small"
          onPress={() => onOverride(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: { flexDirection: 'row', gap: SPACING.sm },
  mark: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
