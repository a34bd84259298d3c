import type { Locator, Page } from '@playwright/test';

import { getControl, resumeGame, tapButtons } from './support/actions';
import { setDisplay, SMALL_PHONE, waitForStableLayout } from './support/displays';
import { startRound, tapRadios } from './support/golfActions';
import { openApp } from './support/openApp';
import { getTapPoint } from './support/tap';
import { expect, test } from './support/test';

const DRAG_STEP_COUNT = 10;

/** Drags one finger from the center of `locator`. */
async function dragFinger(locator: Locator, deltaX: number, deltaY = 0) {
  const { x, y } = await getTapPoint(locator);
  const session = await locator.page().context().newCDPSession(locator.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    const touchPoints = [{ x: x + deltaX * fraction, y: y + deltaY * fraction }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await waitForStableLayout(locator.page());
}

function getStrokes(page: Page, strokes: number) {
  return getControl(page, `${strokes} strokes`, 'radio');
}

function getHoleHeading(page: Page) {
  return page.getByRole('heading', { name: /^Hole \d+$/ });
}

test('plays nine holes to Results', async ({ page }) => {
  await openApp(page);
  await startRound(page, ['Ravi', 'Mia'], 'Front 9');
  await tapButtons(page, 'Increase par');
  for (let hole = 1; hole <= 9; hole += 1) {
    await tapButtons(page, 'Par for Mia');
    await tapRadios(page, '5 strokes');
    if (hole < 9) await tapButtons(page, `Go to hole ${hole + 1}`);
  }
  await tapRadios(page, '2 putts', 'Fairway hit');
  await tapButtons(page, 'Finish round', 'End game');

  await expect(getControl(page, 'Mia wins', 'heading')).toBeVisible();
  await expect(page.getByText('by 8 strokes after 9 holes')).toBeVisible();
  await expect(getControl(page, 'Ravi, 2nd, silver, +8, 45 strokes', 'img')).toBeVisible();
});

test('a swipe changes the hole and presses nothing', async ({ page }) => {
  await openApp(page);
  await startRound(page, ['Ravi', 'Mia']);

  await dragFinger(getControl(page, 'Par for Mia'), -160);
  await expect(getHoleHeading(page)).toHaveText('Hole 2');
  await dragFinger(getControl(page, 'Fairway left', 'radio'), 160);
  await expect(getHoleHeading(page)).toHaveText('Hole 1');
  await dragFinger(getHoleHeading(page), 160);
  await expect(getHoleHeading(page)).toHaveText('Hole 1');
  await expect(getControl(page, 'Undo')).toBeDisabled();
});

test('a dial opens on par − 1 to par + 4, and a drag scrolls only the dial', async ({ page }) => {
  await openApp(page);
  await startRound(page, ['Ravi']);
  await expect(getStrokes(page, 3)).toBeInViewport({ ratio: 0.9 });
  await expect(getStrokes(page, 8)).toBeInViewport({ ratio: 0.9 });

  await dragFinger(getStrokes(page, 8), -200);
  await expect(getStrokes(page, 3)).not.toBeInViewport();
  await dragFinger(getControl(page, /^5 putts/, 'radio'), -200);
  await expect(getHoleHeading(page)).toHaveText('Hole 1');
  await expect(getControl(page, 'Undo')).toBeDisabled();
});

test('the last of 8 golfers has every control in view on a small phone', async ({ page }) => {
  await openApp(page, { sample: 'edge-cases' });
  await setDisplay(page, SMALL_PHONE, 'light');
  await resumeGame(page, 'Golf');
  await tapButtons(page, /^=O'Neil/);

  await expect(page.getByRole('radiogroup', { name: 'Number of strokes' })).toBeInViewport({
    ratio: 0.99,
  });
  await expect(page.getByRole('checkbox')).toBeInViewport({ ratio: 0.99 });
});
