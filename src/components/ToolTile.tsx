import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { RADII, SPACING } from '../ui/theme';
import { createThemedStyles } from '../ui/ThemeProvider';
import { Touchable } from '../ui/Touchable';

interface ToolTileProps {
  label: string;
  icon: LucideIcon;
  isOnSurface?: boolean;
  onPress(): void;
}

export function ToolTile({ label, icon, isOnSurface, onPress }: ToolTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.tile, isOnSurface && styles.onSurface]}
    >
      <Icon icon={icon} />
      <Text variant="caption" weight="semibold" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  onSurface: { backgroundColor: colors.surfaceMuted },
}));
