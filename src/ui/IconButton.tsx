import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII } from './theme';
import { createThemedStyles } from './ThemeProvider';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<
  TouchableProps,
  'label' | 'onPress' | 'isDisabled' | 'isRepeatable'
> {
  icon: LucideIcon;
  /** `header` is a circle, `footer` matches a regular button, and `plain` has no background. */
  variant?: 'header' | 'footer' | 'secondary' | 'primary' | 'plain';
}

export function IconButton({ icon, variant = 'header', ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  const color = variant === 'primary' ? 'onAccent' : variant === 'plain' ? 'textMuted' : 'text';
  return (
    <Touchable {...props} style={[styles.base, styles[variant], props.isDisabled && styles.dimmed]}>
      <Icon icon={icon} color={color} size={variant === 'footer' ? 24 : 20} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  base: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  header: { backgroundColor: colors.surface, borderRadius: RADII.full },
  footer: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    backgroundColor: colors.surfaceMuted,
    borderRadius: RADII.card - 2,
  },
  secondary: { backgroundColor: colors.surfaceMuted },
  primary: { backgroundColor: colors.accent },
  plain: {},
  dimmed: { opacity: 0.4 },
}));
