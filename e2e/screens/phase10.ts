import { getControl, resumeGame, startGame, tapButtons } from '../support/actions';
import { createGameStateFactories } from '../support/gameStates';
import type { ScreenState } from '../support/screenStates';
import { tap } from '../support/tap';

const { createActiveState, createFinishedState } = createGameStateFactories('Phase 10');
const OPEN_ROUND = /^(Score|Finish) round/;

export const screenStates: ScreenState[] = [
  { name: 'new game', open: (page) => tapButtons(page, /^Phase 10/) },
  { name: 'no scores', open: (page) => startGame(page, 'Phase 10', ['Ravi', 'Mia', 'Jonas']) },
  createActiveState('playing', 'small'),
  createActiveState('8 players', 'edge-cases'),
  {
    name: 'keypad, 8 players',
    sample: 'edge-cases',
    async open(page) {
      await resumeGame(page, 'Phase 10');
      await tapButtons(page, OPEN_ROUND, ...'35');
      await tap(getControl(page, 'Phase completed', 'switch'));
    },
  },
  createActiveState('cards', 'small', OPEN_ROUND, 'Count cards', /^1–9/, /^1–9/, /^Wild/),
  createActiveState('guide', 'small', 'Phase guide'),
  createActiveState('rounds', 'small', 'Rounds'),
  createFinishedState('read-only', 'small'),
  createFinishedState('read-only rounds, 8 players', 'edge-cases', 'Rounds'),
  createFinishedState('results', 'small', 'Results'),
  createFinishedState('share standings', 'edge-cases', 'Results', 'Share'),
  createFinishedState('share scorecard', 'small', 'Menu', 'Share scorecard'),
];
