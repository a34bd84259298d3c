import type { Page } from '@playwright/test';

import { addPlayers, getControl, tapButtons } from './actions';
import { tap } from './tap';

/** Taps the radio with each name, such as "4 strokes", "2 putts" or "Fairway hit". */
export async function tapRadios(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await tap(getControl(page, name, 'radio'));
}

/** Starts a round from Home in an empty database. */
export async function startRound(page: Page, names: string[], holes = '18 holes'): Promise<void> {
  await tapButtons(page, /^Golf/);
  await page.getByLabel('Course', { exact: true }).fill('Oak Hollow');
  await tapRadios(page, holes);
  await addPlayers(page, names);
  await tapButtons(page, 'Start');
}
