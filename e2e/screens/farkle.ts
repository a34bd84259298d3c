import { startGame, tapButtons } from '../support/actions';
import { createGameStateFactories } from '../support/gameStates';
import { bankFarkleTurn } from '../support/farkleActions';
import type { ScreenState } from '../support/screenStates';

const { createActiveState, createFinishedState } = createGameStateFactories('Farkle');

function createNewGameState(name: string, turns: number[], ...buttonNames: string[]): ScreenState {
  return {
    name,
    async open(page) {
      await startGame(page, 'Farkle', ['Ravi', 'Mia', 'Jonas']);
      for (const points of turns) await bankFarkleTurn(page, points);
      await tapButtons(page, ...buttonNames);
    },
  };
}

export const screenStates: ScreenState[] = [
  { name: 'new game', open: (page) => tapButtons(page, /^Farkle/) },
  createNewGameState('no scores', []),
  createNewGameState('below threshold', [650, 300]),
  createNewGameState('final round', [9000, 10_450], 'Add 500'),
  createNewGameState('end prompt', [10_000, 300, 800]),
  createNewGameState('final round complete', [10_000, 300, 800], 'Keep playing'),
  createActiveState('playing', 'small', 'Add 1,000', 'Add 300', 'Add 50'),
  createActiveState('8 players', 'edge-cases', ...Array<string>(11).fill('Add 1,000')),
  createActiveState('other amount', 'small', 'Other amount', ...'1500'),
  createActiveState('turns', 'small', 'Turns'),
  createActiveState('turns, 8 players', 'edge-cases', 'Turns'),
  createActiveState('edit turn', 'small', 'Turns', /, round \d+, \d/),
  createFinishedState('read-only', 'small'),
  createFinishedState('read-only, 8 players', 'edge-cases'),
  createFinishedState('results', 'small', 'Results'),
  createFinishedState('share standings', 'edge-cases', 'Results', 'Share'),
  createFinishedState('share scorecard', 'small', 'Menu', 'Share scorecard'),
];
