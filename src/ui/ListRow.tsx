import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { RADII, SPACING } from './theme';
import { createThemedStyles } from './ThemeProvider';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'style' | 'children'> {
  description?: string;
  /** The current value of the setting that the row opens. */
  value?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

/** A pressable row of a menu or a settings card. */
export function ListRow({
  label,
  description,
  value,
  icon,
  isDestructive = false,
  trailing,
  ...props
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const color = props.isDisabled ? 'textMuted' : isDestructive ? 'danger' : 'text';
  return (
    <Touchable {...props} label={value ? `${label}, ${value}` : label} style={styles.row}>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} color={color} size={20} />
        </View>
      )}
      <Column fill>
        <Text weight="semibold" color={color}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </Column>
      {value !== undefined && (
        <Text variant="label" color="accent" maxFontSizeMultiplier={1.2}>
          {value}
        </Text>
      )}
      {trailing}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingVertical: SPACING.xs,
  },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
