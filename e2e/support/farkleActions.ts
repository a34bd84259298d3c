import type { Page } from '@playwright/test';

import { pressKeys, tapButtons } from './actions';

export async function bankFarkleTurn(page: Page, points: number): Promise<void> {
  await tapButtons(page, 'Other amount');
  await pressKeys(page, points);
  await tapButtons(page, 'Add', /^Bank/);
}
