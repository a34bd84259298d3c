import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { TextColor } from './Text';
import { INK, WHITE } from './theme';
import { useTheme } from './ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  color?: TextColor;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps): ReactNode {
  const { colors } = useTheme();
  const stroke = color === 'ink' ? INK : color === 'white' ? WHITE : colors[color];
  return <Glyph color={stroke} size={size} style={FIXED_SIZE_STYLE} />;
}

const FIXED_SIZE_STYLE = { flexShrink: 0 };
