import type { Page } from '@playwright/test';

import { resumeGame, selectPlayerTab, startGame, tapButtons } from '../support/actions';
import { createGameStateFactories } from '../support/gameStates';
import type { ScreenState } from '../support/screenStates';
import { enterBox, openAnalysis } from '../support/sheetActions';

const { createActiveState, createFinishedState } = createGameStateFactories('Yahtzee');

async function earnBothBonuses(page: Page): Promise<void> {
  await startGame(page, 'Yahtzee', ['Ravi', 'Mia']);
  for (const [box, value] of Object.entries({ Fours: 16, Fives: 20, Sixes: 30, Yahtzee: 50 })) {
    await enterBox(page, box, value);
    await selectPlayerTab(page, 'Ravi');
  }
  await tapButtons(page, 'Increase Yahtzee bonus');
}

export const screenStates: ScreenState[] = [
  { name: 'empty', open: (page) => startGame(page, 'Yahtzee', ['Ravi', 'Mia', 'Jonas', 'Ada']) },
  createActiveState('playing', 'small'),
  createActiveState('8 players', 'edge-cases'),
  {
    name: 'after an entry',
    sample: 'edge-cases',
    async open(page) {
      await resumeGame(page, 'Yahtzee');
      await enterBox(page, 'Large straight', 40);
    },
  },
  { name: 'bonuses', open: earnBothBonuses },
  createActiveState('upper values', 'small', /^Fours,/),
  createActiveState('fixed values', 'edge-cases', /^Large straight,/),
  createActiveState('chance values', 'small', /^Chance,/),
  {
    name: 'sum values with bonus',
    async open(page) {
      await earnBothBonuses(page);
      await tapButtons(page, /^3 of a kind,/);
    },
  },
  createActiveState('table', 'small', 'All players'),
  createActiveState('table, 8 players', 'edge-cases', 'All players'),
  createFinishedState('read-only', 'small'),
  createFinishedState('results', 'small', 'Results'),
  createFinishedState('results, 8 players', 'edge-cases', 'Results'),
  { name: 'analysis', sample: 'small', open: (page) => openAnalysis(page, 'Yahtzee') },
  createFinishedState('share standings', 'small', 'Results', 'Share'),
  createFinishedState('share scorecard', 'small', 'Menu', 'Share scorecard'),
  createFinishedState('share scorecard, 8 players', 'edge-cases', 'Menu', 'Share scorecard'),
];
