import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { PHASE_REQUIREMENTS } from '../../scoring/games/phase10/phases';
import { Text } from '../../ui/Text';
import { INK, RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';

interface PhaseTrackProps {
  completedCount: number;
  color: string;
}

/** Decorative: its parent's label states the phase. */
export function PhaseTrack({ completedCount, color }: PhaseTrackProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {PHASE_REQUIREMENTS.map(({ phase }) => (
        <PhaseStep
          key={phase}
          phase={phase}
          isCompleted={phase <= completedCount}
          isCurrent={phase === completedCount + 1}
          color={color}
        />
      ))}
    </View>
  );
}

interface PhaseStepProps {
  phase: number;
  isCompleted: boolean;
  isCurrent: boolean;
  color: string;
}

const PhaseStep = memo(function PhaseStep(props: PhaseStepProps): ReactNode {
  const { phase, isCompleted, isCurrent, color } = props;
  const styles = useStyles();
  if (isCompleted) {
    return (
      <View style={[styles.step, { backgroundColor: color }]}>
        <View style={styles.checkMark} />
      </View>
    );
  }
  return (
    <View style={[styles.step, isCurrent && [styles.currentStep, { borderColor: color }]]}>
      <Text
        variant="caption"
        weight={isCurrent ? 'bold' : 'semibold'}
        color={isCurrent ? 'text' : 'textMuted'}
        allowFontScaling={false}
      >
        {phase}
      </Text>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', gap: SPACING.xs },
  step: {
    flex: 1,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceMuted,
  },
  currentStep: { backgroundColor: colors.surface },
  // Two borders of a rotated view, because eight tracks would need up to 80 SVG icons.
  checkMark: {
    width: 11,
    height: 6,
    marginTop: -3,
    borderLeftWidth: 2,
    borderBottomWidth: 2,
    borderColor: INK,
    transform: [{ rotate: '-45deg' }],
  },
}));
