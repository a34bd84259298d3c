import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { PixelRatio } from 'react-native';

import { Icon } from './Icon';
import { Text, type TextColor } from './Text';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from './theme';
import { createThemedStyles } from './ThemeProvider';
import { Touchable, type TouchableProps } from './Touchable';

/** Above this font scale, the label needs the icons' width. */
const MAX_FONT_SCALE_WITH_ICONS = 1.3;

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onAccent',
  plain: 'accent',
  plainDanger: 'danger',
  disabled: 'textMuted',
} satisfies Record<string, TextColor>;

export type ButtonVariant = Exclude<keyof typeof CONTENT_COLORS, 'disabled'>;

interface ButtonProps extends Pick<
  TouchableProps,
  'label' | 'onPress' | 'isDisabled' | 'isRepeatable'
> {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** The share of a row that the button fills. */
  flex?: number;
  /** Replaces `label` as the accessible name where the visible text needs context. */
  accessibleLabel?: string;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  flex,
  accessibleLabel,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const appearance = props.isDisabled ? 'disabled' : variant;
  const color = CONTENT_COLORS[appearance];
  const isSmall = size === 'small';
  const iconSize = isSmall ? 18 : 20;
  const fontScale = PixelRatio.getFontScale();
  const hasIcons = fontScale <= MAX_FONT_SCALE_WITH_ICONS;
  return (
    <Touchable
      {...props}
      label={accessibleLabel ?? label}
      style={[styles.base, styles[size], styles[appearance], flex !== undefined && { flex }]}
    >
      {hasIcons && icon && <Icon icon={icon} color={color} size={iconSize} />}
      <Text
        variant={isSmall ? 'body' : 'label'}
        weight="semibold"
        color={color}
        align="center"
        numberOfLines={fontScale > 1 ? 2 : 1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
      {hasIcons && trailingIcon && <Icon icon={trailingIcon} color={color} size={iconSize} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  regular: { minHeight: BUTTON_HEIGHT, borderRadius: RADII.card - 2 },
  small: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, borderRadius: RADII.control },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceMuted },
  danger: { backgroundColor: colors.danger },
  plain: {},
  plainDanger: {},
  disabled: { backgroundColor: colors.surfaceMuted },
  label: { flexShrink: 1 },
}));
