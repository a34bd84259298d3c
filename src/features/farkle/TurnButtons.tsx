import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { formatNumber } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import type { CurrentTurn } from './useCurrentTurn';

/** A larger amount does not fit the button on a small phone. The turn card shows it. */
const MAX_NARROW_LABEL_POINTS = 9950;

interface TurnButtonsProps extends Pick<CurrentTurn, 'turn' | 'points' | 'commitTurn'> {
  onOpenLog(): void;
}

export function TurnButtons({ turn, points, commitTurn, onOpenLog }: TurnButtonsProps): ReactNode {
  const bankLabel = points > 0 ? `Bank ${formatNumber(points)}` : 'Bank';
  const isAmountHidden = useIsNarrowScreen() && points > MAX_NARROW_LABEL_POINTS;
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
