import type { Locator, Page } from '@playwright/test';

import { getControl, tapButtons } from './support/actions';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';
import { FINGER_POSITIONS, openPickerWithFingers } from './support/touchscreen';

function getRings(page: Page): Locator {
  return page.getByRole('img', { name: /^(Finger|Marker) \d/ });
}

async function getCenter(locator: Locator): Promise<{ x: number; y: number } | null> {
  const box = await locator.boundingBox();
  return box && { x: Math.round(box.x + box.width / 2), y: Math.round(box.y + box.height / 2) };
}

test.beforeEach(({ page }) => openApp(page));

test('1 finger gets a ring that follows it, and no pick', async ({ page }) => {
  const touchscreen = await openPickerWithFingers(page, 1);
  await touchscreen.pressPoints([{ x: 240, y: 500 }]);
  await expect.poll(() => getCenter(getRings(page))).toEqual({ x: 240, y: 500 });
  await page.waitForTimeout(3500);
  await expect(page.getByText('Need at least 2 fingers')).toBeVisible();
});

for (const fingerCount of [4, 8]) {
  test(`one of ${fingerCount} fingers is picked, and stays after they lift`, async ({ page }) => {
    const touchscreen = await openPickerWithFingers(page, fingerCount);
    await expect(getRings(page)).toHaveCount(fingerCount);
    await expect(page.getByText('You start!')).toBeVisible();
    await touchscreen.liftAll();

    await expect(getRings(page)).toHaveCount(1);
    const winnerIndex = Number(await getRings(page).textContent()) - 1;
    expect(await getCenter(getRings(page))).toEqual(FINGER_POSITIONS[winnerIndex]);
  });
}

test('a touch after the pick does not move the result', async ({ page }) => {
  const touchscreen = await openPickerWithFingers(page, 2);
  await expect(page.getByText('You start!')).toBeVisible();
  await touchscreen.liftAll();
  const center = await getCenter(getRings(page));

  await touchscreen.pressPoints(FINGER_POSITIONS.slice(2, 4));
  await touchscreen.pressPoints(FINGER_POSITIONS.slice(4, 6));
  await touchscreen.liftAll();
  expect(await getCenter(getRings(page))).toEqual(center);
});

test('Go again accepts a new set of fingers', async ({ page }) => {
  const touchscreen = await openPickerWithFingers(page, 2);
  await expect(page.getByText('You start!')).toBeVisible();
  await touchscreen.liftAll();
  await tapButtons(page, 'Go again');
  await touchscreen.pressPoints(FINGER_POSITIONS.slice(0, 3));
  await expect(getRings(page)).toHaveCount(3);
});

test('lifting every finger is not a cancel', async ({ page }) => {
  const touchscreen = await openPickerWithFingers(page, 1);
  await expect(getRings(page)).toHaveCount(1);
  await touchscreen.liftAll();
  await expect(page.getByText('Everyone, one finger down')).toBeVisible();
});

test('a cancel clears the rings, and markers then pick among 8', async ({ page }) => {
  const touchscreen = await openPickerWithFingers(page, 6);
  await touchscreen.cancelAll();
  await expect(getControl(page, 'Use markers')).toBeVisible();
  await expect(getRings(page)).toHaveCount(0);

  await tapButtons(page, 'Use markers');
  for (const { x, y } of FINGER_POSITIONS) await page.touchscreen.tap(x, y);
  await expect(getRings(page)).toHaveCount(8);
  await tapButtons(page, 'Spin');
  await expect(page.getByText('You start!')).toBeVisible();
  await expect(getRings(page)).toHaveCount(1);
});
