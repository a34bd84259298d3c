import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsShortScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';

/** The same limit as the cells above the card. */
const MAX_FONT_SCALE = 1.3;

interface CounterCardProps {
  title: string;
  caption: string;
  /** True inside a sheet, which supplies the background and the margins. */
  isOnSurface?: boolean;
  /** The control, which wraps below the text at large font sizes. */
  children: ReactNode;
}

export function CounterCard({
  title,
  caption,
  isOnSurface,
  children,
}: CounterCardProps): ReactNode {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.card, isShortScreen && styles.compact, isOnSurface && styles.onSurface]}>
      <View>
        <Text weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  compact: {
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
    borderRadius: RADII.control + 2,
  },
  onSurface: { paddingTop: SPACING.sm, paddingBottom: 0, paddingLeft: 0, paddingRight: 0 },
}));
