import type { Failure } from '../result';
import type { GameResult, GameSetup, GameState, RowChange, ScoreTable } from '../types';

export interface ScorecardCell {
  value: number | null;
  /** A short user-facing annotation, such as "Farkle" or "Phase 3". */
  note?: string;
}

export interface ScorecardRow {
  label: string;
  kind: 'entry' | 'subtotal' | 'total';
  /** Indexed by seat. */
  cells: ScorecardCell[];
}

/** Everything that game-independent code needs from one game type. */
export interface GameDefinition {
  /** Also declares which `options` keys the type has, and whether it has a target. */
  defaultSetup: GameSetup;
  minimumPlayerCount: number;
  tables: ScoreTable[];
  scoreGame(state: GameState): GameResult;
  /** Whether the total of `seat` comes from a whole game, and so qualifies as a best score. */
  isSeatComplete(state: GameState, seat: number, result: GameResult): boolean;
  buildScorecard(state: GameState): ScorecardRow[];
  /** Validates the values of `target` and `options`. */
  validateSetup?(setup: GameSetup): Failure | null;
  /** Validates the rules that hold in every stored state, whatever the order of entry. */
  validateRows(state: GameState): Failure | null;
  /** Validates one change of new user input against the state just before it. */
  validateEntryOrder?(state: GameState, change: RowChange): Failure | null;
}
