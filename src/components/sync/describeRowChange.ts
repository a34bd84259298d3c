import { match } from 'ts-pattern';

import { DEFAULT_PAR } from '../../scoring/games/golf/course';
import { QWIXX_ROWS } from '../../scoring/games/qwixx/rows';
import { YAHTZEE_BOXES } from '../../scoring/games/yahtzee/boxes';
import type { GamePlayer, GolfScore, RoundEntry, RowChange } from '../../scoring/types';
import { formatCount, formatNumber } from '../../ui/format';

interface ChangeDescription {
  /** Names the cell, such as "Mia · Round 3". */
  subject: string;
  before: string;
  after: string;
}

const NO_SCORE = 'No score';
const FAIRWAY_LABELS = { left: 'missed left', hit: 'fairway hit', right: 'missed right', none: '' };

function joinParts(parts: (string | false | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function describeRoundEntry({ points, meta }: RoundEntry): string {
  if (meta.farkled) return 'Farkle';
  return joinParts(
    [formatNumber(points), meta.phaseDone && 'phase completed', meta.unoWinner && 'won the round'],
    ', ',
  );
}

function describeGolfScore({ strokes, putts, fairway, girOverride }: GolfScore): string {
  return joinParts(
    [
      strokes !== null && formatCount(strokes, 'stroke'),
      putts !== null && formatCount(putts, 'putt'),
      FAIRWAY_LABELS[fairway],
      girOverride !== null && (girOverride ? 'green hit' : 'green missed'),
    ],
    ', ',
  );
}

/** Returns the cell of `change` and both of its values as user-facing text. */
export function describeRowChange(
  change: RowChange,
  players: Pick<GamePlayer, 'displayName'>[],
): ChangeDescription {
  function describeCell<Row extends object>(
    { before, after }: { before: Row | null; after: Row | null },
    getCellName: (row: Row) => string,
    describeValue: (row: Row) => string,
    emptyValue = NO_SCORE,
  ): ChangeDescription {
    const row = after ?? before;
    if (!row) throw new Error(`RowChange of table ${change.table} has neither before nor after`);
    const playerName = 'seat' in row && players[Number(row.seat)]?.displayName;
    return {
      subject: joinParts([playerName, getCellName(row)], ' · '),
      before: (before && describeValue(before)) || emptyValue,
      after: (after && describeValue(after)) || emptyValue,
    };
  }
  const describeCount = ({ count }: { count: number }): string => formatNumber(count);

  return match(change)
    .with({ table: 'roundEntries' }, (rows) =>
      describeCell(rows, ({ round }) => `Round ${round}`, describeRoundEntry),
    )
    .with({ table: 'yahtzeeBoxes' }, (rows) =>
      describeCell(
        rows,
        ({ box }) => YAHTZEE_BOXES[box].label,
        ({ value }) => formatNumber(value),
      ),
    )
    .with({ table: 'yahtzeeBonuses' }, (rows) =>
      describeCell(rows, () => 'Yahtzee bonuses', describeCount, '0'),
    )
    .with({ table: 'qwixxMarks' }, (rows) =>
      describeCell(
        rows,
        (mark) => `${QWIXX_ROWS[mark.row].label} ${mark.number}`,
        ({ locked }) => (locked ? 'Marked and locked' : 'Marked'),
        'Not marked',
      ),
    )
    .with({ table: 'qwixxPenalties' }, (rows) =>
      describeCell(rows, () => 'Penalties', describeCount, '0'),
    )
    .with({ table: 'golfHoles' }, (rows) =>
      describeCell(
        rows,
        ({ hole }) => `Hole ${hole}`,
        ({ par }) => `Par ${par}`,
        `Par ${DEFAULT_PAR}`,
      ),
    )
    .with({ table: 'golfScores' }, (rows) =>
      describeCell(rows, ({ hole }) => `Hole ${hole}`, describeGolfScore),
    )
    .exhaustive();
}
