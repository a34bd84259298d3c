import type { Page } from '@playwright/test';

import { addPlayers, getControl, pressKeys, tapButtons } from '../support/actions';
import type { ScreenState } from '../support/screenStates';
import { scrollToTop } from '../support/scroll';

async function scrollToSection(page: Page, title: string): Promise<void> {
  await scrollToTop(getControl(page, title, 'heading'));
}

function createSampleState(
  name: string,
  sample: ScreenState['sample'],
  player: RegExp,
  act?: (page: Page) => Promise<void>,
): ScreenState {
  return {
    name,
    sample,
    async open(page) {
      await tapButtons(page, /^Players/, player);
      await act?.(page);
    },
  };
}

/** Finishes a solo custom game and opens the Trophy Room of its player. */
async function openSoloPlayer(page: Page): Promise<void> {
  await tapButtons(page, /^Any game/);
  await addPlayers(page, ['Ravi']);
  await tapButtons(page, 'Start', 'Add round');
  await pressKeys(page, 42);
  await tapButtons(page, 'Done', 'Menu', 'End game', 'Finish', 'Back', /^Players/, /^Ravi/);
}

export const screenStates: ScreenState[] = [
  {
    name: 'new player',
    async open(page) {
      await tapButtons(page, /^Players/, 'Add player');
      await page.getByLabel('Name', { exact: true }).fill('Ravi');
      await tapButtons(page, 'Save', /^Ravi/);
    },
  },
  { name: 'solo games only', open: openSoloPlayer },
  {
    name: 'no golf',
    async open(page) {
      await openSoloPlayer(page);
      await scrollToSection(page, 'Golf');
    },
  },
  createSampleState('overview', 'small', /^Maya/),
  createSampleState('golf', 'small', /^Maya/, (page) => scrollToSection(page, 'Golf')),
  createSampleState('golf holes', 'small', /^Maya/, (page) =>
    scrollToTop(page.getByText('Holes by score')),
  ),
  createSampleState('opponents', 'small', /^Maya/, (page) => scrollToSection(page, 'Head to head')),
  createSampleState('recent games', 'small', /^Maya/, (page) =>
    scrollToSection(page, 'Recent games'),
  ),
  createSampleState('edit', 'small', /^Maya/, (page) => tapButtons(page, 'Edit Maya')),
  createSampleState('long name', 'edge-cases', /^Maximiliana/),
  createSampleState('widest name', 'edge-cases', /^WWW/),
  createSampleState('all game types', 'edge-cases', /^WWW/, async (page) => {
    await tapButtons(page, /^Show \d+ more games/);
    await scrollToSection(page, 'Win rate by game');
  }),
  createSampleState('all opponents', 'edge-cases', /^Maximiliana/, async (page) => {
    await tapButtons(page, /^Show \d+ more opponents/);
    await scrollToSection(page, 'Head to head');
  }),
];
