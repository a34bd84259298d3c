import type { Page } from '@playwright/test';

import { findClippingProblems } from './findClippingProblems';
import { findContrastProblems } from './findContrastProblems';
import { findControlProblems } from './findControlProblems';
import { getScreenContent } from './getScreenContent';

/**
 * Returns one message per problem on the visible screen. Playwright serializes each check to run it
 * in the page, so a check cannot refer to anything outside its own function.
 */
export async function findLayoutProblems(page: Page): Promise<string[]> {
  const content = await page.evaluateHandle(getScreenContent);
  const problems = [
    ...(await content.evaluate(findClippingProblems)),
    ...(await content.evaluate(findControlProblems)),
    ...(await content.evaluate(findContrastProblems)),
  ];
  await content.dispose();
  return [...new Set(problems)];
}
