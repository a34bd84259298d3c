import type { ComponentType } from 'react';

import { getOpenRound } from '../scoring/rounds';
import type { GameState, Standing } from '../scoring/types';
import type { NewGame } from '../store/gameTransitions';

export type SetupDraft = Omit<NewGame, 'participants'>;

export interface SetupFieldsProps {
  draft: SetupDraft;
  onChange(draft: SetupDraft): void;
}

export interface StandingText {
  /** The figure that decides the rank, when it is not the plain total. */
  score?: string;
  detail?: string;
  /** Completes "Mia leads …". The default is "with {score}". */
  leadPhrase?: string;
}

export const TARGET_END_QUESTION = 'Target reached — end game?';

export function describeOpenRound(state: GameState): string {
  return `Round ${getOpenRound(state)}`;
}

/** What a game type supplies to the screens that all types share. */
export interface GameFeature {
  /** Reads the game from `useGame` and renders a `ScoreScreenFrame`. */
  ScoreScreen: ComponentType;
  /** The type's options on New Game. */
  SetupFields?: ComponentType<SetupFieldsProps>;
  /** Cards below the standings on Results. They read the game from `useGame`. */
  Analysis?: ComponentType;
  /** Replaces the generic table in the scorecard image. It must not scroll. */
  Scorecard?: ComponentType<{ width: number }>;
  /** Asked when the end condition is met. */
  endQuestion: string;
  /** Returns a position such as "Round 5". */
  describeProgress(state: GameState): string;
  describeStanding?(state: GameState, standing: Standing): StandingText;
  /** Returns the line under "Mia wins". The default states the margin in points. */
  describeWin?(state: GameState): string;
}
