import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { GOLD, INK, WHITE } from '../../ui/theme';

/** Has a dark outline, so that it shows on every player color. */
export function TrophyArt({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <G
          transform="rotate(10 32 32)"
          stroke={INK}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M17 14H7v4c0 7 5 11 12 12M47 14h10v4c0 7-5 11-12 12" fill="none" />
          <Path d="M29 38h6l2 12H27Z" fill={GOLD} />
          <Path d="M17 7h30v17a15 15 0 0 1-30 0Z" fill={GOLD} />
          <Rect x={20} y={50} width={24} height={8} rx={3} fill={WHITE} />
          <Path
            d="M32 13l2.6 5.4 6 .8-4.4 4.2 1.1 5.9-5.3-2.9-5.3 2.9 1.1-5.9-4.4-4.2 6-.8Z"
            fill={INK}
            strokeWidth={1}
          />
        </G>
      </Svg>
    </View>
  );
}
