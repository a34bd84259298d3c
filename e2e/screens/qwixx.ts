import type { Page } from '@playwright/test';

import { selectPlayerTab, startGame } from '../support/actions';
import { createGameStateFactories } from '../support/gameStates';
import type { ScreenState } from '../support/screenStates';
import { openAnalysis, tapRowCells } from '../support/sheetActions';

const { createActiveState, createFinishedState } = createGameStateFactories('Qwixx');

async function closeGreenRow(page: Page): Promise<void> {
  await startGame(page, 'Qwixx', ['Ravi', 'Mia']);
  await tapRowCells(page, 'Green', [12, 10, 9, 7, 5, 'lock']);
  await selectPlayerTab(page, 'Mia');
  await tapRowCells(page, 'Red', [2, 3, 5, 6, 8]);
}

export const screenStates: ScreenState[] = [
  { name: 'empty', open: (page) => startGame(page, 'Qwixx', ['Ravi', 'Mia', 'Jonas']) },
  createActiveState('playing', 'small'),
  createActiveState('8 players', 'edge-cases'),
  { name: 'closed row', open: closeGreenRow },
  {
    name: 'confirm mark',
    async open(page) {
      await closeGreenRow(page);
      await tapRowCells(page, 'Green', [8]);
    },
  },
  createFinishedState('read-only', 'small'),
  createFinishedState('results', 'small', 'Results'),
  createFinishedState('results, 8 players', 'edge-cases', 'Results'),
  { name: 'analysis', sample: 'small', open: (page) => openAnalysis(page, 'Qwixx') },
  createFinishedState('share standings', 'small', 'Results', 'Share'),
  createFinishedState('share scorecard', 'small', 'Menu', 'Share scorecard'),
  createFinishedState('share scorecard, 8 players', 'edge-cases', 'Menu', 'Share scorecard'),
];
