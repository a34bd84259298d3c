import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useGame } from '../../../components/GameContext';
import { BottomSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Column } from '../../../ui/layout';
import { SPACING } from '../../../ui/theme';
import { GolfGrid } from './GolfGrid';

interface GridSheetProps {
  currentHole: number;
  onSelectCell(hole: number, seat: number): void;
  onClose(): void;
}

export function GridSheet({ currentHole, onSelectCell, onClose }: GridSheetProps): ReactNode {
  const navigation = useNavigation();
  const gameId = useGame().state.game.id;

  function openShareScreen(): void {
    onClose();
    navigation.navigate('Share', { gameId, content: 'scorecard' });
  }

  function selectCell(hole: number, seat: number): void {
    onClose();
    onSelectCell(hole, seat);
  }

  return (
    <BottomSheet
      title="Scorecard"
      subtitle="Tap a score to edit it"
      onClose={onClose}
      headerAction={
        <IconButton
          label="Share scorecard"
          icon={Share}
          variant="secondary"
          onPress={openShareScreen}
        />
      }
      footer={<Button label={`Continue at hole ${currentHole}`} onPress={onClose} />}
    >
      <Column gap="md" style={styles.content}>
        <GolfGrid currentHole={currentHole} onPressCell={selectCell} />
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.sm } });
