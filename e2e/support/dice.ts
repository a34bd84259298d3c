import type { Page } from '@playwright/test';

import { getControl, tapButtons } from './actions';
import { tap } from './tap';

/** Opens the dice from Home and selects `dieCount`. */
export async function openDice(page: Page, dieCount: number): Promise<void> {
  await tapButtons(page, 'Dice');
  await tap(getControl(page, new RegExp(`^${dieCount} di`), 'radio'));
}

/** Resolves when the dice have landed. */
export async function rollDice(page: Page): Promise<void> {
  await tapButtons(page, /^Roll \d/);
  await page.getByLabel(/^Total \d/).waitFor();
}
