import type { Page } from '@playwright/test';

import { getControl, openFinishedGame, tapButtons } from './actions';
import { tap } from './tap';

/** Enters `value` in the selected player's Yahtzee box with the label `box`. */
export async function enterBox(page: Page, box: string, value: number): Promise<void> {
  await tapButtons(page, new RegExp(`^${box}, (empty|\\d+)$`));
  await tap(getControl(page, String(value), 'radio'));
}

/** Taps cells of the selected player's Qwixx row with the label `row`. */
export async function tapRowCells(
  page: Page,
  row: string,
  cells: (number | 'lock')[],
): Promise<void> {
  for (const cell of cells) {
    await tap(getControl(page, new RegExp(`^${row} ${cell}(,|$)`), 'checkbox'));
  }
}

/** Opens a finished game's Results from Home and scrolls to the breakdown below the standings. */
export async function openAnalysis(page: Page, gameName: string): Promise<void> {
  await openFinishedGame(page, gameName);
  await tapButtons(page, 'Results');
  await page.getByText('Where the points came from').evaluate((label) => label.scrollIntoView());
}
