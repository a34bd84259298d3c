import { computeRanks, createStandings } from '../../standings';
import type { GameResult, GameState } from '../../types';
import type { GameDefinition, ScorecardCell, ScorecardRow } from '../gameDefinition';
import { getHoleNumbers, getPar, isFrontNine, MAX_HOLE, UNNAMED_COURSE_TITLE } from './course';
import { formatToPar, type PlayedHole } from './holeResult';
import { getGolfScore, getPlayedHoles } from './round';
import { summarizeHoles } from './summarizeHoles';
import { validateFairwayEntry, validateGolfRows, validateGolfSetup } from './validation';

function isSeatComplete(state: GameState, seat: number): boolean {
  return getPlayedHoles(state, seat).length === getHoleNumbers(state.game).length;
}

function scoreGame(state: GameState): GameResult {
  const rounds = state.players.map(({ seat }) => summarizeHoles(getPlayedHoles(state, seat)));
  const isFinished = state.game.status === 'finished';
  const ranks = computeRanks(rounds, (first, second) => {
    const holeDifference = second.holesPlayed - first.holesPlayed;
    if (first.toPar === null || second.toPar === null) return holeDifference;
    // In a finished game more holes rank higher, so that leaving early cannot win.
    return isFinished && holeDifference !== 0 ? holeDifference : first.toPar - second.toPar;
  });
  const holeCount = getHoleNumbers(state.game).length;
  return {
    standings: createStandings(
      rounds.map(({ total }) => total ?? 0),
      ranks.map((rank, seat) => (rounds[seat]?.holesPlayed === 0 ? null : rank)),
    ),
    isEndConditionMet: rounds.every(({ holesPlayed }) => holesPlayed === holeCount),
  };
}

function createSumCell(holes: PlayedHole[]): ScorecardCell {
  const { total, toPar } = summarizeHoles(holes);
  return toPar === null ? { value: null } : { value: total, note: formatToPar(toPar) };
}

function buildScorecard(state: GameState): ScorecardRow[] {
  const createHoleRow = (hole: number): ScorecardRow => ({
    label: `Hole ${hole} (par ${getPar(state, hole)})`,
    kind: 'entry',
    cells: state.players.map(({ seat }) => ({ value: getGolfScore(state, seat, hole).strokes })),
  });
  const createSumRow = (
    label: string,
    kind: ScorecardRow['kind'],
    holes: number[],
  ): ScorecardRow => ({
    label,
    kind,
    cells: state.players.map(({ seat }) =>
      createSumCell(getPlayedHoles(state, seat).filter(({ hole }) => holes.includes(hole))),
    ),
  });
  const holes = getHoleNumbers(state.game);
  const totalRow = createSumRow('Total', 'total', holes);
  if (holes.length < MAX_HOLE) return [...holes.map(createHoleRow), totalRow];

  const frontNine = holes.filter(isFrontNine);
  const backNine = holes.filter((hole) => !isFrontNine(hole));
  return [
    ...frontNine.map(createHoleRow),
    createSumRow('Out', 'subtotal', frontNine),
    ...backNine.map(createHoleRow),
    createSumRow('In', 'subtotal', backNine),
    totalRow,
  ];
}

export const golfDefinition: GameDefinition = {
  defaultSetup: {
    type: 'golf',
    title: UNNAMED_COURSE_TITLE,
    winMode: 'low',
    target: null,
    options: { holeCount: MAX_HOLE, firstHole: 1, courseName: '' },
  },
  minimumPlayerCount: 1,
  tables: ['golfHoles', 'golfScores'],
  scoreGame,
  isSeatComplete,
  buildScorecard,
  validateSetup: validateGolfSetup,
  validateRows: validateGolfRows,
  validateEntryOrder: validateFairwayEntry,
};
