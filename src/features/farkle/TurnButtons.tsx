import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../ui/Button';
import { formatNumber } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import type { CurrentTurn } from './useCurrentTurn';

const MAX_SHORT_LABEL_POINTS = 9950;

interface TurnButtonsProps extends Pick<CurrentTurn, 'turn' | 'points' | 'commitTurn'> {
  onOpenLog(): void;
}

export function TurnButtons({ turn, points, commitTurn, onOpenLog }: TurnButtonsProps): ReactNode {
  const bankLabel = points > 0 ? `Bank ${formatNumber(points)}` : 'Bank';
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useWindowDimensions().fontScale > 1;
  const isLongLabel = points > MAX_SHORT_LABEL_POINTS;
  // A wrapped label would move the chips during a turn. The turn card shows the amount.
  const isAmountHidden = isNarrow ? isLargeText || isLongLabel : isLargeText && isLongLabel;
  return (
    <>
      <IconButton label="Turns" icon={Table2} variant="footer" onPress={onOpenLog} />
      <View style={styles.farkleButton}>
        <Button
          // A new key cancels a press that began before another phone advanced the turn.
          key={`${turn.round}/${turn.seat}`}
          label="Farkle"
          variant="secondary"
          flex={1}
          onPress={() => commitTurn(turn, 'farkle')}
        />
      </View>
      <Button
        label={isAmountHidden ? 'Bank' : bankLabel}
        accessibleLabel={bankLabel}
        flex={1}
        isDisabled={points === 0}
        onPress={() => commitTurn(turn, points)}
      />
    </>
  );
}

// A minimum instead of a share, so that the button widens for large text.
const styles = StyleSheet.create({ farkleButton: { minWidth: '30%' } });
