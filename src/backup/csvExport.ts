import { unparse } from 'papaparse';

import { getDefaultSetup } from '../scoring/gameSetup';
import { createSuccess, type Result } from '../scoring/result';
import { buildScorecard, type ScorecardRow } from '../scoring/scorecard';
import { scoreGame } from '../scoring/scoreGame';
import { STATUS_LABELS, type GameState } from '../scoring/types';
import type { TaskContext } from './batches';
import {
  createExportedFile,
  formatLocalDateTime,
  type ExportedFile,
  type HistoryExport,
} from './exportedFile';
import { serializeGames } from './serializeGames';

type CsvRow = (string | number | null)[];

/** Without it, Excel reads UTF-8 in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

const HISTORY_HEADER = [
  ...['Game number', 'Started', 'Game', 'Title', 'Course', 'Status'],
  ...['Player', 'Score', 'Rank'],
];

/** Text that a spreadsheet would evaluate gets a leading apostrophe. Numbers stay bare. */
function serializeRows(rows: CsvRow[]): string {
  const isText = (value: unknown): boolean => typeof value === 'string';
  return `${unparse(rows, { escapeFormulae: true, quotes: isText })}\r\n`;
}

function formatNotes({ players }: GameState, { cells }: ScorecardRow): string | null {
  const notes = players.flatMap(({ seat, displayName }) => {
    const note = cells[seat]?.note;
    return note === undefined ? [] : [`${displayName}: ${note}`];
  });
  return notes.length > 0 ? notes.join('; ') : null;
}

/** One column per player. Notes have their own column, so that every score stays a number. */
export function createGameCsv(state: GameState): ExportedFile {
  const { title, startedAt } = state.game;
  const rows: CsvRow[] = [
    [title, ...state.players.map(({ displayName }) => displayName), 'Notes'],
    ...buildScorecard(state).map((row) => [
      row.label,
      ...row.cells.map(({ value }) => value),
      formatNotes(state, row),
    ]),
  ];
  return createExportedFile(title, startedAt, 'csv', BYTE_ORDER_MARK + serializeRows(rows));
}

function buildHistoryRows(state: GameState, gameIndex: number): CsvRow[] {
  const { type, title, status, options, startedAt } = state.game;
  const gameCells = [
    gameIndex + 1,
    formatLocalDateTime(startedAt),
    getDefaultSetup(type).title,
    title,
    options.courseName || null,
    STATUS_LABELS[status],
  ];
  return scoreGame(state).standings.map(({ seat, total, rank }) => [
    ...gameCells,
    state.players[seat]?.displayName ?? null,
    // A player without a rank has not played, which is different from a total of 0.
    rank === null ? null : total,
    status === 'finished' ? rank : null,
  ]);
}

/** One row per player per game, oldest game first. */
export async function createHistoryCsv(context: TaskContext): Promise<Result<HistoryExport>> {
  const games = await serializeGames(context, (state, index) =>
    serializeRows(buildHistoryRows(state, index)),
  );
  if (!games.ok) return games;
  const { gameTexts, skippedGames } = games.value;
  const text = BYTE_ORDER_MARK + serializeRows([HISTORY_HEADER]) + gameTexts.join('');
  return createSuccess({
    file: createExportedFile('Scorekeeper history', context.services.clock.getTime(), 'csv', text),
    gameCount: gameTexts.length,
    playerCount: null,
    skippedGames,
    skippedPlayerNames: [],
  });
}
