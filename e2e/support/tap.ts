import { setTimeout as waitForTimeout } from 'node:timers/promises';

import type { Locator, Page } from '@playwright/test';

// The app ignores a second press within 300 ms and 24 points. Both values here add a margin.
export const DOUBLE_TAP_INTERVAL_MS = 320;
const DOUBLE_TAP_DISTANCE = 48;

const previousTapsByPage = new WeakMap<Page, { x: number; y: number; timeMs: number }>();

/** Returns the center of `locator` once it is in view and has stopped moving. */
export async function getTapPoint(locator: Locator): Promise<{ x: number; y: number }> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Taps `locator`, first waiting if the app would ignore the tap as a double tap. */
export async function tap(locator: Locator): Promise<void> {
  const { x, y } = await getTapPoint(locator);
  const previousTap = previousTapsByPage.get(locator.page());
  if (previousTap && Math.hypot(x - previousTap.x, y - previousTap.y) < DOUBLE_TAP_DISTANCE) {
    await waitForTimeout(Math.max(0, previousTap.timeMs + DOUBLE_TAP_INTERVAL_MS - Date.now()));
  }
  await locator.tap();
  previousTapsByPage.set(locator.page(), { x, y, timeMs: Date.now() });
}
