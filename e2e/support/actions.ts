import type { Locator, Page } from '@playwright/test';

import { tap } from './tap';

type Role = Parameters<Page['getByRole']>[0];

const KEY_NAMES: Record<string, string> = { '-': 'Minus', '+': 'Plus' };

/** A string `name` must match exactly. */
export function getControl(page: Page, name: string | RegExp, role: Role = 'button'): Locator {
  return page.getByRole(role, { name, exact: true });
}

/** Taps the first button with each name, in order. */
export async function tapButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await tap(getControl(page, name).first());
}

export function getKeypadKeys(page: Page, expression: string | number): Locator[] {
  return [...String(expression)].map((key) => getControl(page, KEY_NAMES[key] ?? key));
}

export async function pressKeys(page: Page, expression: string | number): Promise<void> {
  for (const key of getKeypadKeys(page, expression)) await tap(key);
}

/** Creates players on the New Game screen. */
export async function addPlayers(page: Page, names: string[]): Promise<void> {
  for (const name of names) {
    await page.getByLabel('New player’s name').fill(name);
    await tapButtons(page, 'Add');
  }
}

/** Starts a game from Home with new players. `gameName` is the name on the game's Home tile. */
export async function startGame(page: Page, gameName: string, names: string[]): Promise<void> {
  await tapButtons(page, new RegExp(`^${gameName}`));
  await addPlayers(page, names);
  await tapButtons(page, 'Start');
}

export async function selectPlayerTab(page: Page, name: string): Promise<void> {
  await tap(getControl(page, new RegExp(`^${name},`), 'tab'));
}

/** Opens, from Home, the newest game that the History filter `category` lists and `row` matches. */
async function openFromHistory(page: Page, category: string, row: RegExp): Promise<void> {
  await tapButtons(page, /^History/);
  await tap(getControl(page, category, 'radio'));
  await tap(getControl(page, row).first());
}

/** `gameName` is the name on the game's Home tile. */
export async function resumeGame(page: Page, gameName: string): Promise<void> {
  await openFromHistory(page, gameName, /· Unfinished ·/);
  await tapButtons(page, 'Resume');
}

/** Opens the read-only score screen. */
export async function openFinishedGame(page: Page, gameName: string): Promise<void> {
  await openFromHistory(page, gameName, / (won|tied|finished) with /);
}
