import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UPPER_BONUS_POINTS, UPPER_BONUS_THRESHOLD } from '../../scoring/games/yahtzee/boxes';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeProvider';

interface UpperBonusProgressProps {
  upperSum: number;
  missingPoints: number;
  isReachable: boolean;
}

function describeUpperBonus({ missingPoints, isReachable }: UpperBonusProgressProps): string {
  if (missingPoints === 0) return `Bonus +${UPPER_BONUS_POINTS}`;
  return isReachable ? `${missingPoints} more for +${UPPER_BONUS_POINTS}` : 'Bonus missed';
}

export const UpperBonusProgress = memo(function UpperBonusProgress(
  props: UpperBonusProgressProps,
): ReactNode {
  const { upperSum, missingPoints, isReachable } = props;
  const { colors } = useTheme();
  const isEarned = missingPoints === 0;
  const pendingColor = isReachable ? colors.accent : colors.textMuted;
  return (
    <View style={styles.progress}>
      <View style={styles.texts}>
        <Text
          variant="caption"
          weight={isEarned ? 'bold' : 'regular'}
          color={isEarned ? 'success' : 'textMuted'}
          maxFontSizeMultiplier={1.3}
        >
          {describeUpperBonus(props)}
        </Text>
        <Text variant="tiny" color="textMuted" maxFontSizeMultiplier={1.3}>
          {`${upperSum}/${UPPER_BONUS_THRESHOLD}`}
        </Text>
      </View>
      <ProgressBar
        label="Upper bonus"
        fraction={upperSum / UPPER_BONUS_THRESHOLD}
        color={isEarned ? colors.success : pendingColor}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: 2 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
