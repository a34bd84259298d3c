import { useState, type ReactNode } from 'react';

import { findSeatLink } from '../../sync/guest/seatLinks';
import { useGame } from '../GameContext';
import { GuestSheet } from './GuestSheet';
import { GuestStrip } from './GuestStrip';
import { HostStrip } from './HostStrip';

interface SessionStripProps {
  gameId: string;
  isJoined: boolean;
  /** The screen renders `UndeliveredEntryCards` itself. */
  areEntriesListed?: boolean;
}

/** The live state of a game, for a screen's header. It is empty for a game that is not shared. */
export function SessionStrip({
  gameId,
  isJoined,
  areEntriesListed = false,
}: SessionStripProps): ReactNode {
  return isJoined ? (
    <JoinedGameStrip areEntriesListed={areEntriesListed} />
  ) : (
    <HostStrip gameId={gameId} />
  );
}

function JoinedGameStrip({ areEntriesListed }: { areEntriesListed: boolean }): ReactNode {
  const { state, result } = useGame();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activePhase = result.isEndConditionMet ? 'endConditionMet' : 'playing';
  return (
    <>
      <GuestStrip
        gameId={state.game.id}
        phase={state.game.status === 'active' ? activePhase : 'ended'}
        hasSeatLink={findSeatLink(state.players) !== null}
        areEntriesListed={areEntriesListed}
        onOpenSheet={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <GuestSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
