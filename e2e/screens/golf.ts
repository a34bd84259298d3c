import type { Page } from '@playwright/test';

import { openFinishedGame, tapButtons } from '../support/actions';
import { createGameStateFactories } from '../support/gameStates';
import { startRound, tapRadios } from '../support/golfActions';
import type { ScreenState } from '../support/screenStates';
import { tap } from '../support/tap';

const { createActiveState, createFinishedState } = createGameStateFactories('Golf');

const THREE_GOLFERS = ['Ravi', 'Mia', 'Jonas'];

function createNewRoundState(
  name: string,
  names: string[],
  play?: (page: Page) => Promise<void>,
): ScreenState {
  return {
    name,
    async open(page) {
      await startRound(page, names, names.length === 1 ? 'Back 9' : '18 holes');
      await play?.(page);
    },
  };
}

export const screenStates: ScreenState[] = [
  { name: 'setup, first round', open: (page) => tapButtons(page, /^Golf/) },
  { name: 'setup, known course', sample: 'small', open: (page) => tapButtons(page, /^Golf/) },
  createNewRoundState('empty hole', THREE_GOLFERS),
  createNewRoundState('recorded hole', THREE_GOLFERS, async (page) => {
    await tapRadios(page, '5 strokes', '2 putts', 'Fairway left');
    await tapButtons(page, /^Mia, /);
    await tapRadios(page, '3 strokes', '1 putt', 'Fairway hit');
  }),
  createNewRoundState('par 3, 1 golfer, override', ['Ravi'], async (page) => {
    await tapButtons(page, 'Decrease par');
    await tapRadios(page, '3 strokes', '1 putt');
    await tap(page.getByRole('checkbox'));
  }),
  createNewRoundState('grid, 1 golfer, no scores', ['Ravi'], (page) =>
    tapButtons(page, 'Scorecard'),
  ),
  createActiveState('8 golfers', 'edge-cases', /^Александра, /),
  createActiveState('last hole, holes skipped', 'small', 'Scorecard', /^Ravi, hole 18,/),
  createFinishedState('round complete', 'small', 'Reopen', 'Reopen game'),
  createActiveState('grid', 'small', 'Scorecard'),
  createActiveState('grid, 8 golfers', 'edge-cases', 'Scorecard'),
  createFinishedState('read-only', 'small'),
  createFinishedState('results', 'small', 'Results'),
  {
    name: 'round analysis',
    sample: 'small',
    async open(page) {
      await openFinishedGame(page, 'Golf');
      await tapButtons(page, 'Results');
      await page.getByRole('img', { name: /^Par 5,/ }).scrollIntoViewIfNeeded();
    },
  },
  createFinishedState('results, 8 golfers', 'edge-cases', 'Results'),
  createFinishedState('share standings', 'small', 'Results', 'Share'),
  createFinishedState('share scorecard', 'small', 'Menu', 'Share scorecard'),
  createActiveState('share scorecard, 8 golfers', 'edge-cases', 'Menu', 'Share scorecard'),
];
