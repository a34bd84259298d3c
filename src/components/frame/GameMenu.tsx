import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Dices from 'lucide-react-native/icons/dices';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Flag from 'lucide-react-native/icons/flag';
import Pointer from 'lucide-react-native/icons/pointer';
import Radio from 'lucide-react-native/icons/radio';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { BottomSheet } from '../../ui/BottomSheet';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useGame } from '../GameContext';
import { ToolTile } from '../ToolTile';
import { useExportGameCsv } from '../useExportGameCsv';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  description?: string;
  isDisabled?: boolean;
  isDestructive?: boolean;
  onPress(): void;
}

interface GameMenuProps {
  /** Items that change the game's setup. A guest and a read-only screen do not get them. */
  setupItems: MenuItem[];
  onRedo(): void;
  onOpenGuestSheet(): void;
  onEndGame(): void;
  onClose(): void;
}

export function GameMenu({
  setupItems,
  onRedo,
  onOpenGuestSheet,
  onEndGame,
  onClose,
}: GameMenuProps): ReactNode {
  const navigation = useNavigation();
  const { state, redoStack, isReadOnly } = useGame();
  const exportGameCsv = useExportGameCsv();
  const { id: gameId, type: gameType, title, sessionId } = state.game;
  const canManage = !isReadOnly && sessionId === null;

  const tools: MenuItem[] = [
    { label: 'Who starts', icon: Pointer, onPress: () => navigation.navigate('StarterPicker') },
    { label: 'Dice', icon: Dices, onPress: () => navigation.navigate('Dice') },
    {
      label: 'Rules',
      icon: BookOpen,
      onPress: () => navigation.navigate('GameRules', { gameType }),
    },
  ];
  const items: (MenuItem | false)[] = [
    !isReadOnly && {
      label: 'Redo',
      icon: Redo2,
      isDisabled: redoStack.length === 0,
      onPress: onRedo,
    },
    ...(canManage ? setupItems : []),
    canManage && {
      label: 'Play together',
      description: 'Live scores on nearby phones',
      icon: Radio,
      onPress: () => navigation.navigate('Host', { gameId }),
    },
    sessionId !== null && {
      label: 'Play together',
      description: 'Your player and your connection',
      icon: Radio,
      onPress: onOpenGuestSheet,
    },
    {
      label: 'Share scorecard',
      icon: Share,
      onPress: () => navigation.navigate('Share', { gameId, content: 'scorecard' }),
    },
    { label: 'Export CSV', icon: FileSpreadsheet, onPress: () => exportGameCsv(state) },
    canManage && { label: 'End game', icon: Flag, isDestructive: true, onPress: onEndGame },
  ];

  function selectItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <Row>
        {tools.map((tool) => (
          <ToolTile key={tool.label} {...tool} isOnSurface onPress={() => selectItem(tool)} />
        ))}
      </Row>
      <Column>
        {items.map(
          (item) => item && <ListRow key={item.label} {...item} onPress={() => selectItem(item)} />,
        )}
      </Column>
    </BottomSheet>
  );
}
