import { useState } from 'react';
import { number, object } from 'yup';

import { useCommitChanges, useGame } from '../../../components/GameContext';
import { useGameDraft } from '../../../components/useGameDraft';
import { getHoleNumbers } from '../../../scoring/games/golf/course';
import { getStartedHoles, getUnplayedSeats } from '../../../scoring/games/golf/progress';
import { createGolfScoreChanges, createParChanges } from '../../../scoring/games/golf/round';
import type { GameState, GolfScore, RowChange } from '../../../scoring/types';
import { useStores } from '../../../store/StoresContext';

const DRAFT_SCHEMA = object({ hole: number().required() });

export type ScoreFields = Partial<Omit<GolfScore, 'seat' | 'hole'>>;

/** Only this phone's user changes it, so a synced entry never moves a control. */
export interface Selection {
  hole: number;
  seat: number;
}

interface HoleEditor {
  /** A new object asks the list and the dials to scroll to their initial positions. */
  selection: Selection;
  /** `seat` defaults to the first golfer without strokes. A hole outside the round is ignored. */
  selectHole(hole: number, seat?: number): void;
  selectChangedRow(changes: RowChange[]): void;
  setPar(par: number): void;
  updateScore(seat: number, fields: ScoreFields): void;
}

function createSelection(state: GameState, hole: number, seat?: number): Selection {
  return { hole, seat: seat ?? getUnplayedSeats(state, hole)[0] ?? 0 };
}

function getInitialHole(state: GameState, savedHole: number | undefined): number {
  const holes = getHoleNumbers(state.game);
  return holes.find((hole) => hole === savedHole) ?? getStartedHoles(state).at(-1) ?? holes[0] ?? 1;
}

export function useHoleEditor(): HoleEditor {
  const { state } = useGame();
  const gameId = state.game.id;
  const { games } = useStores();
  const commitChanges = useCommitChanges();
  const [draft, saveDraft] = useGameDraft(DRAFT_SCHEMA);
  const [selection, setSelection] = useState(() =>
    createSelection(state, getInitialHole(state, draft?.hole)),
  );
  const currentHole = selection.hole;

  // Reading the store keeps the handlers independent of `state`, and so stable across entries.
  function withLatestState(operation: (latestState: GameState) => void): void {
    const game = games.getGame(gameId);
    if (game.ok) operation(game.value.state);
  }

  function selectHole(hole: number, seat?: number): void {
    withLatestState((latestState) => {
      if (!getHoleNumbers(latestState.game).includes(hole)) return;
      setSelection(createSelection(latestState, hole, seat));
      if (hole !== currentHole) saveDraft({ hole });
    });
  }

  function selectChangedRow([change]: RowChange[]): void {
    const row = change?.after ?? change?.before;
    if (row && 'hole' in row) selectHole(row.hole, 'seat' in row ? row.seat : undefined);
  }

  function setPar(par: number): void {
    withLatestState((latestState) => {
      if (!commitChanges(createParChanges(latestState, currentHole, par))) return;
      setSelection((current) => ({ ...current }));
    });
  }

  function updateScore(seat: number, fields: ScoreFields): void {
    withLatestState((latestState) =>
      commitChanges(createGolfScoreChanges(latestState, seat, currentHole, fields)),
    );
  }

  return { selection, selectHole, selectChangedRow, setPar, updateScore };
}
