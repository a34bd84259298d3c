import type { GameState } from '../../types';
import { getHoleNumbers } from './course';

/** Returns the seats that have no strokes on `hole`, in ascending order. */
export function getUnplayedSeats({ players, golfScores }: GameState, hole: number): number[] {
  const playedSeats = golfScores
    .filter((score) => score.hole === hole && score.strokes !== null)
    .map(({ seat }) => seat);
  return players.map(({ seat }) => seat).filter((seat) => !playedSeats.includes(seat));
}

/** Returns the holes on which at least one golfer has strokes, in ascending order. */
export function getStartedHoles(state: GameState): number[] {
  return getHoleNumbers(state.game).filter(
    (hole) => getUnplayedSeats(state, hole).length < state.players.length,
  );
}

/** Returns the holes on which at least one golfer has no strokes, in ascending order. */
export function getIncompleteHoles(state: GameState): number[] {
  return getHoleNumbers(state.game).filter((hole) => getUnplayedSeats(state, hole).length > 0);
}
