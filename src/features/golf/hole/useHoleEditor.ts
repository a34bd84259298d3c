import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { number, object } from 'yup';

import { pickInitialSeat } from '../../../components/findOwnSeat';
import { useCommitChanges, useGame } from '../../../components/GameContext';
import { useGameDraft } from '../../../components/useGameDraft';
import { getHoleNumbers } from '../../../scoring/games/golf/course';
import { getStartedHoles, getUnplayedSeats } from '../../../scoring/games/golf/progress';
import { createGolfScoreChanges, createParChanges } from '../../../scoring/games/golf/round';
import type { GameState, RowChange } from '../../../scoring/types';

const DRAFT_SCHEMA = object({ hole: number().required() });

export type ScoreFields = Parameters<typeof createGolfScoreChanges>[3];

/** Only this phone's user changes it, so a synced entry never moves a control. */
export interface HoleSelection {
  hole: number;
  seat: number;
}

interface HoleEditor {
  /** A new object asks the dials to scroll to their initial positions. */
  selection: HoleSelection;
  /** `seat` defaults to a golfer without strokes. A hole outside the round is ignored. */
  selectHole(hole: number, seat?: number): void;
  selectChangedRow(changes: RowChange[]): void;
  setPar(par: number): void;
  updateScore(seat: number, fields: ScoreFields): void;
}

function createSelection(state: GameState, hole: number, seat?: number): HoleSelection {
  return { hole, seat: seat ?? pickInitialSeat(state, getUnplayedSeats(state, hole)) };
}

function getInitialHole(state: GameState, savedHole: number | undefined): number {
  const holes = getHoleNumbers(state.game);
  return holes.find((hole) => hole === savedHole) ?? getStartedHoles(state).at(-1) ?? holes[0] ?? 1;
}

/** The handlers keep their identity, so that an entry re-renders only the golfer that it changes. */
export function useHoleEditor(): HoleEditor {
  const { state } = useGame();
  const commitChanges = useCommitChanges();
  const [draft, saveDraft] = useGameDraft(DRAFT_SCHEMA);
  const [selection, setSelection] = useState(() =>
    createSelection(state, getInitialHole(state, draft?.hole)),
  );

  const selectHole = useLatestCallback((hole: number, seat?: number) => {
    if (!getHoleNumbers(state.game).includes(hole)) return;
    setSelection(createSelection(state, hole, seat));
    if (hole !== draft?.hole) saveDraft({ hole });
  });

  const selectChangedRow = useLatestCallback(([change]: RowChange[]) => {
    const row = change?.after ?? change?.before;
    if (row && 'hole' in row) selectHole(row.hole, 'seat' in row ? row.seat : undefined);
  });

  const setPar = useLatestCallback((par: number) => {
    if (commitChanges(createParChanges(state, selection.hole, par))) setSelection({ ...selection });
  });

  const updateScore = useLatestCallback((seat: number, fields: ScoreFields) => {
    commitChanges(createGolfScoreChanges(state, seat, selection.hole, fields));
  });

  return { selection, selectHole, selectChangedRow, setPar, updateScore };
}
