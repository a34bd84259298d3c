import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';

interface LinkTileProps {
  label: string;
  detail: string;
  icon: LucideIcon;
  onPress(): void;
}

export function LinkTile({ label, detail, icon, onPress }: LinkTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={`${label}, ${detail}`} onPress={onPress} style={styles.tile}>
      <Icon icon={icon} />
      <Column fill>
        <Text weight="semibold" maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {detail}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
