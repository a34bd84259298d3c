import type { Page } from '@playwright/test';

import { SHAKE_EVENT } from '../dev/preview/constants';
import { tapButtons } from './support/actions';
import { openDice, rollDice } from './support/dice';
import { waitForStableLayout } from './support/displays';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

/** Counts the pips that are drawn on each cube's top face. Each pip is one subpath. */
async function readLandedValues(page: Page): Promise<number[]> {
  await waitForStableLayout(page);
  return page
    .getByTestId('top-face-pips')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')?.match(/M/g)?.length ?? 0));
}

async function readRecordedValues(page: Page): Promise<number[] | undefined> {
  const row = page.getByRole('img', { name: /^Rolled/ }).first();
  const label = await row.getAttribute('aria-label');
  return label
    ?.replace(/, total.*/, '')
    .match(/\d/g)
    ?.map(Number);
}

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`the dice land on the recorded roll (reduced motion: ${reducedMotion})`, async ({
    page,
  }) => {
    await openApp(page);
    // After the launch, because a development build of Reanimated warns if it starts reduced.
    await page.emulateMedia({ reducedMotion });
    await openDice(page, 6);
    for (let index = 0; index < 4; index += 1) {
      await rollDice(page);
      expect(await readLandedValues(page)).toEqual(await readRecordedValues(page));
    }
  });
}

test('a roll that interrupts another lands on the recorded roll', async ({ page }) => {
  await openApp(page);
  await openDice(page, 3);
  await tapButtons(page, 'Roll 3 dice');
  await rollDice(page);
  await expect(page.getByRole('img', { name: /^Rolled/ })).toHaveCount(2);
  expect(await readLandedValues(page)).toEqual(await readRecordedValues(page));
});

test('a shake rolls once, and the roll survives a reload', async ({ page }) => {
  await openApp(page);
  await openDice(page, 3);
  await page.evaluate((name) => window.dispatchEvent(new Event(name)), SHAKE_EVENT);
  await page.getByLabel(/^Total \d/).waitFor();
  const landedValues = await readLandedValues(page);

  await page.reload();
  await tapButtons(page, 'Dice');
  await expect(page.getByRole('img', { name: /^Rolled/ })).toHaveCount(1);
  expect(await readRecordedValues(page)).toEqual(landedValues);
});
