import { startGame } from '../support/actions';
import { createGameStateFactories } from '../support/gameStates';
import type { ScreenState } from '../support/screenStates';

const { createActiveState, createFinishedState } = createGameStateFactories('Any game');

function createNewGameState(names: string[]): ScreenState {
  return {
    name: `no scores, ${names.length} playing`,
    open: (page) => startGame(page, 'Any game', names),
  };
}

export const screenStates: ScreenState[] = [
  createNewGameState(['Ravi']),
  createNewGameState(['Ravi', 'Mia', 'Jonas']),
  createActiveState('playing', 'small'),
  createActiveState('8 players', 'edge-cases'),
  createActiveState('keypad', 'small', 'Add round', '1', '3', 'Plus', '5'),
  createActiveState('keypad, 8 players', 'edge-cases', 'Add round', 'Minus', ...'987654'),
  createActiveState('chart', 'edge-cases', 'Chart'),
  createActiveState('menu', 'small', 'Menu'),
  createActiveState('edit game', 'small', 'Menu', 'Edit game'),
  createActiveState('late player', 'small', 'Menu', 'Add a player'),
  createActiveState('end early', 'small', 'Menu', 'End game'),
  createActiveState('target reached', 'small', /, round 2,/, ...'120', 'Done', 'Keep playing'),
  createFinishedState('read-only', 'small'),
  createFinishedState('results', 'small', 'Results'),
  createFinishedState('results, 8 players', 'edge-cases', 'Results'),
  createFinishedState('share standings', 'small', 'Results', 'Share'),
  createFinishedState('share scorecard', 'small', 'Menu', 'Share scorecard'),
  createActiveState('share scorecard, 8 players', 'edge-cases', 'Menu', 'Share scorecard'),
];
