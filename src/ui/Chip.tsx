import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './theme';
import { createThemedStyles } from './ThemeProvider';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** When given, the chip is one of a set of exclusive choices. */
  isSelected?: boolean;
  leading?: ReactNode;
  accessibleLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  leading,
  accessibleLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={accessibleLabel ?? label}
      role={isSelected === undefined ? 'button' : 'radio'}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.chip, Boolean(leading) && styles.withLeading, isSelected && styles.selected]}
    >
      {leading}
      <Text
        weight="semibold"
        color={isSelected ? 'onAccent' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A row of chips that scrolls to the edges of a parent whose padding is `inset`. */
export function ChipScroller({
  inset,
  children,
}: {
  inset: number;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[scrollerStyles.scroller, { marginHorizontal: -inset }]}
      contentContainerStyle={{ paddingHorizontal: inset, gap: SPACING.sm }}
    >
      {children}
    </ScrollView>
  );
}

const scrollerStyles = StyleSheet.create({ scroller: { flexGrow: 0, flexShrink: 0 } });

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 240,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceMuted,
  },
  withLeading: { paddingLeft: SPACING.sm },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
