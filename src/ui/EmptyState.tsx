import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { GOLD, RADII, SPACING } from './theme';
import { createThemedStyles } from './ThemeProvider';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={[styles.tile, styles.backTile]} />
        <View style={[styles.tile, styles.frontTile]}>
          <Icon icon={icon} color="white" size={36} />
        </View>
      </View>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.lg,
  },
  illustration: { width: 96, height: 84, marginBottom: SPACING.md },
  tile: {
    position: 'absolute',
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  backTile: { right: 0, backgroundColor: GOLD, transform: [{ rotate: '12deg' }] },
  frontTile: { bottom: 0, backgroundColor: colors.accentSolid, transform: [{ rotate: '-6deg' }] },
  message: { maxWidth: 320, marginBottom: SPACING.sm },
}));
