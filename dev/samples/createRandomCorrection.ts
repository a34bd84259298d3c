import { match } from 'ts-pattern';

import { createFarkleTurnChanges } from '../../src/scoring/games/farkle/turns';
import { MAX_PAR, MIN_PAR } from '../../src/scoring/games/golf/course';
import { createGolfScoreChanges, createParChanges } from '../../src/scoring/games/golf/round';
import { createQwixxToggleChanges, getQwixxRow } from '../../src/scoring/games/qwixx/sheet';
import { createUnoRoundChanges } from '../../src/scoring/games/uno/roundWinner';
import { YAHTZEE_BOXES } from '../../src/scoring/games/yahtzee/boxes';
import { createYahtzeeBoxChanges } from '../../src/scoring/games/yahtzee/sheet';
import { createRowDeletion, createRowUpsert } from '../../src/scoring/rowChanges';
import type { GameState, RowChange } from '../../src/scoring/types';
import type { Random } from './random';

/** Returns an edit or deletion of a random earlier entry, or an empty array if there is none. */
export function createRandomCorrection(state: GameState, random: Random): RowChange[] {
  function correctRow<Row>(rows: Row[], createChanges: (row: Row) => RowChange[]): RowChange[] {
    return rows.length === 0 ? [] : createChanges(random.pickItem(rows));
  }

  return match(state.game.type)
    .with('custom', 'phase10', (type) =>
      correctRow(state.roundEntries, (entry) => {
        if (random.getBoolean(30)) return [createRowDeletion('roundEntries', entry)];
        const meta = type === 'phase10' ? { phaseDone: !entry.meta.phaseDone } : entry.meta;
        const points = 5 * random.getInteger(0, 20);
        return [createRowUpsert(state, 'roundEntries', { ...entry, points, meta })];
      }),
    )
    .with('uno', () =>
      correctRow(state.roundEntries, ({ round }) => {
        const { seat } = random.pickItem(state.players);
        return createUnoRoundChanges(state, { seat, round, points: random.getInteger(-20, 200) });
      }),
    )
    .with('farkle', () =>
      correctRow(state.roundEntries, (entry) =>
        createFarkleTurnChanges(state, entry, random.pickItem(['farkle', 50, 450, 500, 6000])),
      ),
    )
    .with('yahtzee', () =>
      correctRow(state.yahtzeeBoxes, ({ seat, box }) => {
        const value = random.pickItem([null, ...YAHTZEE_BOXES[box].legalValues]);
        return createYahtzeeBoxChanges(state, seat, box, value);
      }),
    )
    .with('qwixx', () =>
      correctRow(
        state.qwixxMarks.filter(
          ({ seat, row, locked }) => locked || !getQwixxRow(state, seat, row).isLocked,
        ),
        (mark) => createQwixxToggleChanges(state, mark),
      ),
    )
    .with('golf', () =>
      correctRow(state.golfScores, ({ seat, hole }) =>
        random.getBoolean(50)
          ? createParChanges(state, hole, random.getInteger(MIN_PAR, MAX_PAR))
          : createGolfScoreChanges(state, seat, hole, { strokes: null }),
      ),
    )
    .exhaustive();
}
