import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from './theme';
import { createThemedStyles } from './ThemeProvider';
import { Touchable } from './Touchable';

interface ListCardProps {
  label: string;
  onPress(): void;
  /** An icon button at the trailing edge, separate from the card's own press. */
  action?: ReactNode;
  children: ReactNode;
}

export function ListCard({ label, onPress, action, children }: ListCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Touchable label={label} onPress={onPress} style={styles.content}>
        {children}
      </Touchable>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
  },
}));
