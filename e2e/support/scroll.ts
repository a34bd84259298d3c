import type { Locator } from '@playwright/test';

/** Scrolls `locator` to the top of its scroll view, so that a screenshot shows what follows it. */
export async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}
