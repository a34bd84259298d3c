import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FARKLE_CHIPS } from '../../scoring/games/farkle/constants';
import { formatNumber } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { useContentWidth, useIsShortScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme';
import { createThemedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';

const COLUMN_COUNT = 4;
/** Every label shrinks as if it had this length, so that all chips have one text size. */
const MAX_LABEL_LENGTH = 5;

interface ChipPadProps {
  hasChips: boolean;
  onAddChip(points: number): void;
  onPressOther(): void;
  onRemoveChip(): void;
}

export function ChipPad({
  hasChips,
  onAddChip,
  onPressOther,
  onRemoveChip,
}: ChipPadProps): ReactNode {
  const styles = useStyles();
  const width = Math.floor((useContentWidth() - (COLUMN_COUNT - 1) * SPACING.sm) / COLUMN_COUNT);
  const height = useIsShortScreen() ? MIN_TOUCH_SIZE : BUTTON_HEIGHT;
  const chipStyle = [styles.chip, { width, height }];
  const renderLabel = (label: string): ReactNode => (
    <Text
      variant="heading"
      weight="semibold"
      fitWidth={((width - SPACING.xs) * label.length) / MAX_LABEL_LENGTH}
    >
      {label}
    </Text>
  );
  return (
    <View style={styles.pad}>
      {FARKLE_CHIPS.map((points) => (
        <Touchable
          key={points}
          label={`Add ${formatNumber(points)}`}
          isRepeatable
          onPress={() => onAddChip(points)}
          style={chipStyle}
        >
          {renderLabel(formatNumber(points))}
        </Touchable>
      ))}
      <Touchable label="Other amount" onPress={onPressOther} style={chipStyle}>
        {renderLabel('Other')}
      </Touchable>
      <Touchable
        label="Remove last amount"
        isRepeatable
        isDisabled={!hasChips}
        onPress={onRemoveChip}
        style={chipStyle}
      >
        <Icon icon={Delete} color={hasChips ? 'text' : 'textMuted'} size={24} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pad: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card - 2,
    backgroundColor: colors.surface,
  },
}));
