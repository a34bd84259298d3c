import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useDoubleTapGuard } from './doubleTapGuard';

export interface TouchableProps {
  /** The accessible name. */
  label: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  /** The checked state, or the selected state of a tab. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Lets rapid presses all count, for keys and steppers. Otherwise a double tap acts once. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  isSelected,
  isDisabled = false,
  isRepeatable = false,
  style,
  children,
}: TouchableProps): ReactNode {
  const handlePress = useDoubleTapGuard(onPress, isRepeatable);
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'tab' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
});
