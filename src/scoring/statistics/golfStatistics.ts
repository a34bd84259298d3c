import { getHoleNumbers, HOLES_PER_NINE, MAX_HOLE } from '../games/golf/course';
import type { PlayedHole } from '../games/golf/holeResult';
import { summarizeHoles, type HoleSummary } from '../games/golf/summarizeHoles';
import { validateGolfRows } from '../games/golf/validation';
import { sumValues } from '../numbers';
import { groupBy } from './groupBy';
import type { GolfScoreRow, PlayerGame, PlayerHistory } from './types';

const MAX_TREND_ROUND_COUNT = 12;
const MIN_DIRECTION_ROUND_COUNT = 4;
/** In strokes per 18 holes. */
const MIN_DIRECTION_CHANGE = 1;

export interface GolfStatistics {
  roundCount: number;
  /** The pooled holes of every round, including partial rounds. */
  summary: HoleSummary;
  toParPer18: number;
  puttsPer18: number | null;
  /** To par per 18 holes in the latest complete rounds, oldest first. */
  trend: number[];
  trendDirection: 'improving' | 'steady' | 'worsening' | null;
}

/** Returns no holes for a round whose options or rows are invalid. */
function getValidHoles({ firstHole, holeCount }: PlayerGame, rows: GolfScoreRow[]): PlayedHole[] {
  if (firstHole === null || (holeCount !== HOLES_PER_NINE && holeCount !== MAX_HOLE)) return [];
  if (validateGolfRows({ golfHoles: rows, golfScores: rows })) return [];
  const holeNumbers = getHoleNumbers({ options: { firstHole, holeCount } });
  return rows.filter(
    (row): row is GolfScoreRow & PlayedHole =>
      row.strokes !== null && holeNumbers.includes(row.hole),
  );
}

function scaleTo18Holes(total: number, holeCount: number): number {
  return (total * MAX_HOLE) / holeCount;
}

function getToParPer18({ toPar, holesPlayed }: HoleSummary): number {
  return scaleTo18Holes(toPar ?? 0, holesPlayed);
}

/** Compares the mean of the newer half of `trend` with the mean of the older half. */
function getTrendDirection(trend: number[]): GolfStatistics['trendDirection'] {
  if (trend.length < MIN_DIRECTION_ROUND_COUNT) return null;
  const halfLength = Math.floor(trend.length / 2);
  const olderTotal = sumValues(trend.slice(0, halfLength));
  const change = (sumValues(trend.slice(-halfLength)) - olderTotal) / halfLength;
  if (Math.abs(change) < MIN_DIRECTION_CHANGE) return 'steady';
  return change < 0 ? 'improving' : 'worsening';
}

/** Returns null if the player has played no hole. */
export function computeGolfStatistics({ games, golfScores }: PlayerHistory): GolfStatistics | null {
  const rowsByGameId = groupBy(golfScores, ({ gameId }) => gameId);
  const rounds = games
    .map((game) => ({ game, holes: getValidHoles(game, rowsByGameId.get(game.id) ?? []) }))
    .filter(({ holes }) => holes.length > 0);
  if (rounds.length === 0) return null;

  const summary = summarizeHoles(rounds.flatMap(({ holes }) => holes));
  const trend = rounds
    .filter(({ game }) => game.isComplete)
    .slice(-MAX_TREND_ROUND_COUNT)
    .map(({ holes }) => getToParPer18(summarizeHoles(holes)));
  return {
    roundCount: rounds.length,
    summary,
    toParPer18: getToParPer18(summary),
    puttsPer18: summary.putts && scaleTo18Holes(summary.putts.total, summary.putts.holeCount),
    trend,
    trendDirection: getTrendDirection(trend),
  };
}
