import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from './ListRow';
import { MotionView, useTimingTransition } from './motion';
import { RADII } from './theme';
import { createThemedStyles } from './ThemeProvider';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 4;

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that its touch target is larger than the track. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const transition = useTimingTransition();
  return (
    <ListRow
      {...props}
      role="switch"
      isSelected={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <MotionView
            animate={{ translateX: isOn ? THUMB_TRAVEL : 0 }}
            transition={transition}
            style={[styles.thumb, isOn && styles.thumbOn]}
          />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.full,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.textMuted,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
