import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getRandomInteger } from '../../platform/getRandomInteger';
import { useServices } from '../../platform/ServicesContext';
import { assignDistinctColors } from '../../scoring/playerColors';
import type { Participant } from '../../store/gameTransitions';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { FadeInView } from '../../ui/FadeInView';
import { useIsShortScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { rotateToFront } from './spin';
import { useSpin } from './useSpin';
import { Wheel } from './Wheel';

interface PickStarterButtonProps {
  participants: Participant[];
  onReorder(participants: Participant[]): void;
}

interface Spin {
  /** The order before the spin, which the wheel keeps after the list is rotated. */
  participants: Participant[];
  winnerIndex: number;
}

export function PickStarterButton({ participants, onReorder }: PickStarterButtonProps): ReactNode {
  const { random } = useServices();
  const [spin, setSpin] = useState<Spin | null>(null);

  function startSpin(): void {
    Keyboard.dismiss();
    setSpin({ participants, winnerIndex: getRandomInteger(random, participants.length) });
  }

  return (
    <>
      <Button
        label="Pick who starts"
        icon={Shuffle}
        variant="secondary"
        size="small"
        onPress={startSpin}
      />
      {spin && <SpinSheet {...spin} onReorder={onReorder} onClose={() => setSpin(null)} />}
    </>
  );
}

interface SpinSheetProps extends Spin, PickStarterButtonProps {
  onClose(): void;
}

/** Closing the sheet before the wheel stops leaves the order as it was. */
function SpinSheet({ participants, winnerIndex, onReorder, onClose }: SpinSheetProps): ReactNode {
  const { accessibility } = useServices();
  const wheelSize = useIsShortScreen() ? 220 : 280;
  const [isFinished, setIsFinished] = useState(false);
  const colors = assignDistinctColors(participants.map(({ color }) => color));
  const players = participants.map(({ displayName, color }, index) => ({
    name: displayName,
    color: colors[index] ?? color,
  }));
  const resultText = `${players[winnerIndex]?.name} starts`;

  const step = useSpin(players.length, winnerIndex, () => {
    setIsFinished(true);
    onReorder(rotateToFront(participants, winnerIndex));
    accessibility.announceText(resultText);
  });

  return (
    <BottomSheet
      title="Who starts"
      onClose={onClose}
      footer={<Button label="Done" isDisabled={!isFinished} onPress={onClose} />}
    >
      <Wheel
        players={players}
        size={wheelSize}
        step={step}
        winnerIndex={isFinished ? winnerIndex : null}
      />
      <View style={styles.result}>
        {isFinished ? (
          <FadeInView initialScale={0.7}>
            <Text variant={resultText.length > 18 ? 'heading' : 'title'} align="center">
              {resultText}
            </Text>
          </FadeInView>
        ) : (
          <Text variant="label" color="textMuted" align="center">
            Picking…
          </Text>
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ result: { minHeight: 56, justifyContent: 'center' } });
