import { getDefaultSetup } from '../../src/scoring/gameSetup';
import { getUnusedColor } from '../../src/scoring/playerColors';
import type {
  Game,
  GamePlayer,
  GameState,
  GameType,
  Player,
  ScoreRows,
} from '../../src/scoring/types';

export const SAMPLE_PLAYER_NAMES = ['Maya', 'Ravi', 'Elena', 'Theo', 'Noor', 'Sam', 'Ida', 'Kofi'];

export interface GameStateOptions extends Partial<Game>, Partial<ScoreRows> {
  type: GameType;
  /** Defaults to the first `playerCount` sample players. */
  players?: Player[];
  playerCount?: number;
}

/** Creates players with the ids `player-1`, `player-2` and so on. */
export function createPlayers(names: string[], createdAt = 0): Player[] {
  const colors: string[] = [];
  return names.map((name, index) => {
    const color = getUnusedColor(colors);
    colors.push(color);
    return { id: `player-${index + 1}`, name, color, createdAt, deletedAt: null };
  });
}

export function createGamePlayers(players: Player[]): GamePlayer[] {
  return players.map(({ id, name, color }, seat) => ({
    seat,
    playerId: id,
    displayName: name,
    color,
    finalScore: null,
    rank: null,
    isComplete: null,
  }));
}

/** Creates an active two-player game with the type's default setup, overridden by `options`. */
export function createGameState({
  playerCount = 2,
  players = createPlayers(SAMPLE_PLAYER_NAMES.slice(0, playerCount)),
  roundEntries = [],
  yahtzeeBoxes = [],
  yahtzeeBonuses = [],
  qwixxMarks = [],
  qwixxPenalties = [],
  golfHoles = [],
  golfScores = [],
  ...gameFields
}: GameStateOptions): GameState {
  return {
    game: {
      id: 'game-1',
      status: 'active',
      startedAt: 0,
      endedAt: null,
      sessionId: null,
      ...getDefaultSetup(gameFields.type),
      ...gameFields,
      // A golf round's title is its course.
      ...(gameFields.options?.courseName && { title: gameFields.options.courseName }),
    },
    players: createGamePlayers(players),
    roundEntries,
    yahtzeeBoxes,
    yahtzeeBonuses,
    qwixxMarks,
    qwixxPenalties,
    golfHoles,
    golfScores,
  };
}

/** Converts `points[round - 1][seat]` to entries. A null element is an empty cell. */
export function createRoundEntries(points: (number | null)[][]): ScoreRows['roundEntries'] {
  return points.flatMap((roundPoints, roundIndex) =>
    roundPoints.flatMap((value, seat) =>
      value === null ? [] : [{ seat, round: roundIndex + 1, points: value, meta: {} }],
    ),
  );
}
