import type { Page } from '@playwright/test';

import { tapButtons } from '../support/actions';
import { waitForStableLayout } from '../support/displays';
import type { ScreenState } from '../support/screenStates';

async function openSearchResult(page: Page, searchText: string, row: RegExp): Promise<void> {
  await tapButtons(page, /^History/);
  await page.getByLabel('Search').fill(searchText);
  // The list remounts when the deferred search text reaches it.
  await waitForStableLayout(page);
  await tapButtons(page, row);
}

export const screenStates: ScreenState[] = [
  { name: 'players, empty', open: (page) => tapButtons(page, /^Players/) },
  { name: 'players', sample: 'edge-cases', open: (page) => tapButtons(page, /^Players/) },
  { name: 'edit player', sample: 'small', open: (page) => tapButtons(page, /^Players/, /^Edit/) },
  {
    name: 'delete player',
    sample: 'edge-cases',
    open: (page) => tapButtons(page, /^Players/, /^Edit/, 'Delete'),
  },
  { name: 'history, empty', open: (page) => tapButtons(page, /^History/) },
  { name: 'history', sample: 'small', open: (page) => tapButtons(page, /^History/) },
  {
    name: 'history, 8 players',
    sample: 'edge-cases',
    open: (page) => tapButtons(page, /^History/),
  },
  {
    name: 'history, delete game',
    sample: 'edge-cases',
    open: (page) => tapButtons(page, /^History/, /^Delete/),
  },
  {
    name: 'abandoned game',
    sample: 'edge-cases',
    open: (page) => openSearchResult(page, 'Yahtzee', /^Abandoned/),
  },
  {
    name: 'results, 5-way tie',
    sample: 'edge-cases',
    async open(page) {
      await openSearchResult(page, 'Tied game', /^5 players tied/);
      await tapButtons(page, 'Results');
    },
  },
  {
    name: 'history, no match',
    sample: 'small',
    async open(page) {
      await tapButtons(page, /^History/);
      await page.getByLabel('Search').fill('zzz');
      await page.getByText('No games match').waitFor();
    },
  },
];
