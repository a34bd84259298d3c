import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './theme';
import { createThemedStyles } from './ThemeProvider';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: 'neutral' | 'warning' | 'accent';
  action?: { label: string; onPress(): void };
}

export function Banner({ icon, message, tone = 'neutral', action }: BannerProps): ReactNode {
  const styles = useStyles();
  const color = tone === 'accent' ? 'white' : 'text';
  return (
    <Row style={[styles.banner, styles[tone]]}>
      <Icon icon={icon} color={color} size={18} />
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.4}
        weight="semibold"
        color={color}
        aria-live="polite"
        style={styles.text}
      >
        {message}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text weight="bold" color={color} maxFontSizeMultiplier={1.4}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md, borderRadius: RADII.control },
  neutral: { backgroundColor: colors.surfaceMuted },
  warning: { backgroundColor: colors.warningSurface },
  accent: { backgroundColor: colors.accentSolid },
  text: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
