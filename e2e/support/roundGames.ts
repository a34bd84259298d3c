import type { Page } from '@playwright/test';

import { addPlayers, getControl, pressKeys, tapButtons } from './actions';
import { tap } from './tap';

/** Starts a game from Home with the default options. */
export async function startGame(page: Page, tileName: RegExp, names: string[]): Promise<void> {
  await tapButtons(page, tileName);
  await addPlayers(page, names);
  await tapButtons(page, 'Start');
}

export async function bankFarkleTurn(page: Page, points: number): Promise<void> {
  await tapButtons(page, 'Other amount');
  await pressKeys(page, points);
  await tapButtons(page, 'Add', /^Bank/);
}

export async function selectPlayerTab(page: Page, name: string): Promise<void> {
  await tap(getControl(page, new RegExp(`^${name},`), 'tab'));
}
