import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { MAX_SCREEN_WIDTH, RADII, SPACING } from './theme';
import { createThemedStyles } from './ThemeProvider';

const SHORT_SCREEN_HEIGHT = 700;

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

/** Lays out children horizontally, centered on the cross axis. */
export function Row({ gap = 'sm', fill, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[styles.row, styles[gap], fill && styles.fill, style]} />;
}

export function Column({ gap, fill, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[gap && styles[gap], fill && styles.fill, style]} />;
}

export function Card({ gap = 'md', style, ...props }: StackProps): ReactNode {
  const cardStyles = useCardStyles();
  return <Column {...props} gap={gap} style={[cardStyles.card, style]} />;
}

/** Returns the width between a screen's margins, known before layout. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_SCREEN_WIDTH) - 2 * SPACING.lg;
}

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  xs: { gap: SPACING.xs },
  sm: { gap: SPACING.sm },
  md: { gap: SPACING.md },
  lg: { gap: SPACING.lg },
  xl: { gap: SPACING.xl },
});

export const CARD_PADDING = 14;

const useCardStyles = createThemedStyles(({ colors }) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADII.card, padding: CARD_PADDING },
}));
