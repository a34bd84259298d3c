import { SAMPLE_PLAYER_NAMES } from '../../dev/samples/createGameState';
import { resumeGame, selectPlayerTab, startGame, tapButtons } from '../support/actions';
import { createGameStateFactories } from '../support/gameStates';
import type { ScreenState } from '../support/screenStates';

const { createActiveState, createFinishedState } = createGameStateFactories('UNO');

export const screenStates: ScreenState[] = [
  { name: 'new game', open: (page) => tapButtons(page, /^UNO/) },
  { name: 'no scores', open: (page) => startGame(page, 'UNO', ['Ravi', 'Mia', 'Jonas']) },
  { name: 'no scores, 8 players', open: (page) => startGame(page, 'UNO', SAMPLE_PLAYER_NAMES) },
  createActiveState('playing', 'small'),
  createActiveState('8 players', 'edge-cases'),
  createActiveState('pick winner, 8 players', 'edge-cases', /^Score round/),
  {
    name: 'cards',
    sample: 'small',
    async open(page) {
      await resumeGame(page, 'UNO');
      await tapButtons(page, /^Score round/);
      await selectPlayerTab(page, 'Ravi');
      await tapButtons(page, /^Number 7/, /^Number 7/, /^Skip/, /^Wild Draw Four/);
    },
  },
  createActiveState('edit round', 'small', /, round \d+, \d/),
  createActiveState('target reached', 'small', 'Menu', 'Change target', ...'100', 'Done'),
  createFinishedState('read-only', 'small'),
  createFinishedState('results', 'small', 'Results'),
  createFinishedState('share standings', 'edge-cases', 'Results', 'Share'),
  createFinishedState('share scorecard', 'small', 'Menu', 'Share scorecard'),
];
