import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme';

interface AvatarProps {
  name: string;
  color: string;
  size?: number;
}

/** Decorative: the name that it represents is always beside it or in a label. */
export function Avatar({ name, color, size = 36 }: AvatarProps): ReactNode {
  const [initial = ''] = name;
  const fontSize = Math.round(size * 0.46);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: color }]}
    >
      <Text
        weight="bold"
        color="ink"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
