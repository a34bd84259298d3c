import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';

import { STATUS_LABELS, type Game, type RowChange } from '../../scoring/types';
import { Banner } from '../../ui/Banner';
import { formatDate } from '../../ui/format';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { useGame } from '../GameContext';
import { describeLead } from '../standings/rankedPlayers';
import { GuestSheet } from '../sync/GuestSheet';
import { SessionStrip } from '../sync/SessionStrip';
import { useKeepAwake } from '../useKeepAwake';
import { EndGameDialog } from './EndGameDialog';
import { GameMenu, type MenuItem } from './GameMenu';
import { ReadOnlyFooter } from './ReadOnlyFooter';
import { useEndPrompt } from './useEndPrompt';
import { useScoreAnnouncements } from './useScoreAnnouncements';
import { useUndoActions } from './useUndoActions';

interface ScoreScreenFrameProps {
  subtitle: string;
  /** An icon button between Undo and the menu. */
  headerAction?: ReactNode;
  /** Menu items that change the game's setup. */
  setupItems?: MenuItem[];
  /** The entry buttons. A read-only screen shows Resume, Reopen or Results instead. */
  footer?: ReactNode;
  /** Defers the end prompt and its banner while the user is entering scores. */
  isEntryOpen?: boolean;
  /** False for a screen whose own footer offers the end. */
  hasEndPrompt?: boolean;
  isScrollable?: boolean;
  isKeepAwakeEnabled?: boolean;
  /** Called after undo or redo, so that the screen can show the affected row. */
  onReverted?(changes: RowChange[]): void;
  children: ReactNode;
}

function describeStatus({ status, startedAt }: Game): string {
  return `${STATUS_LABELS[status]} · ${formatDate(startedAt)}`;
}

/** The header, undo, menu and ending that every score screen shares. */
export function ScoreScreenFrame({
  subtitle,
  headerAction,
  setupItems = [],
  footer,
  isEntryOpen = false,
  hasEndPrompt = true,
  isScrollable,
  isKeepAwakeEnabled = true,
  onReverted,
  children,
}: ScoreScreenFrameProps): ReactNode {
  const { state, result, rankedPlayers, undoStack, isReadOnly } = useGame();
  const [overlay, setOverlay] = useState<'menu' | 'endGame' | 'guest' | null>(null);
  const { undoEntry, redoEntry } = useUndoActions(onReverted);
  const { isDue, dismissPrompt } = useEndPrompt(isEntryOpen);
  const isPromptDue = hasEndPrompt && isDue;
  const isJoined = state.game.sessionId !== null;
  const canEnd = !isReadOnly && !isJoined;
  useKeepAwake(isKeepAwakeEnabled && !isReadOnly);
  useScoreAnnouncements();

  function keepPlaying(): void {
    setOverlay(null);
    dismissPrompt();
  }

  const header = (
    <>
      <Header
        title={state.game.title}
        subtitle={isReadOnly ? describeStatus(state.game) : subtitle}
      >
        {!isReadOnly && (
          <IconButton
            label="Undo"
            icon={Undo2}
            isRepeatable
            isDisabled={undoStack.length === 0}
            onPress={undoEntry}
          />
        )}
        {headerAction}
        <IconButton label="Menu" icon={Ellipsis} onPress={() => setOverlay('menu')} />
      </Header>
      <SessionStrip gameId={state.game.id} isJoined={isJoined} />
      {canEnd && hasEndPrompt && result.isEndConditionMet && !isEntryOpen && (
        <Banner
          icon={Flag}
          tone="accent"
          message={describeLead(rankedPlayers)}
          action={{ label: 'End game', onPress: () => setOverlay('endGame') }}
        />
      )}
    </>
  );

  return (
    <Screen
      header={header}
      footer={isReadOnly ? <ReadOnlyFooter /> : footer}
      isScrollable={isScrollable}
    >
      {children}
      {overlay === 'menu' && (
        <GameMenu
          setupItems={setupItems}
          onRedo={redoEntry}
          onOpenGuestSheet={() => setOverlay('guest')}
          onEndGame={() => setOverlay('endGame')}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'guest' && <GuestSheet onClose={() => setOverlay(null)} />}
      {canEnd && (overlay === 'endGame' || isPromptDue) && <EndGameDialog onCancel={keepPlaying} />}
    </Screen>
  );
}
