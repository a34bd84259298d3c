import { getYahtzeeTurn } from '../../scoring/games/yahtzee/sheet';
import { YAHTZEE_BOX_NAMES, type GameState } from '../../scoring/types';

/** The width of the header's four buttons plus the subtitle's text apart from the name. */
const RESERVED_HEADER_WIDTH = 316;
const NAME_CHARACTER_WIDTH = 7;

export function describeProgress(state: GameState): string {
  const turn = getYahtzeeTurn(state);
  return turn ? `Turn ${turn.turnNumber} of ${YAHTZEE_BOX_NAMES.length}` : 'All boxes filled';
}

/**
 * Names the player only if every name fits on one line of `contentWidth`. A subtitle that wrapped on
 * some turns would move the boxes under the user's finger.
 */
export function describeTurn(state: GameState, contentWidth: number): string {
  const turn = getYahtzeeTurn(state);
  const maxNameLength = (contentWidth - RESERVED_HEADER_WIDTH) / NAME_CHARACTER_WIDTH;
  const hasLongName = state.players.some(({ displayName }) => displayName.length > maxNameLength);
  if (!turn || hasLongName) return describeProgress(state);
  const name = state.players[turn.seat]?.displayName;
  return `${name}’s turn · ${turn.turnNumber} of ${YAHTZEE_BOX_NAMES.length}`;
}
