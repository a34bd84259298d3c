import { array, number, object } from 'yup';

import { useGameDraft } from '../../components/useGameDraft';
import { isSameTurn, type TurnKey } from '../../scoring/games/farkle/turns';

const MAX_STORED_TURN_COUNT = 16;

const draftSchema = object({
  turns: array(
    object({
      seat: number().required(),
      round: number().required(),
      chips: array(number().required()).required(),
    }),
  ).required(),
});

interface TurnChips {
  getChips(turn: TurnKey): number[];
  /** Returns whether `chips` are stored. */
  saveChips(turn: TurnKey, chips: number[]): boolean;
}

/**
 * Stores unbanked points under the turn that they belong to. They never move to another player, and
 * undoing a turn shows them again.
 */
export function useTurnChips(): TurnChips {
  const [draft, saveDraft] = useGameDraft(draftSchema);
  const turns = draft?.turns ?? [];
  return {
    getChips: (turn) => turns.find((stored) => isSameTurn(stored, turn))?.chips ?? [],
    saveChips({ seat, round }, chips) {
      const otherTurns = turns.filter((stored) => !isSameTurn(stored, { seat, round }));
      const nextTurns = [...otherTurns, { seat, round, chips }];
      return saveDraft({ turns: nextTurns.slice(-MAX_STORED_TURN_COUNT) });
    },
  };
}
