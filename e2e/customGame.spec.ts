import type { Page } from '@playwright/test';

import { addPlayers, getControl, pressKeys, tapButtons } from './support/actions';
import { openApp } from './support/openApp';
import { getTapPoint, tap } from './support/tap';
import { expect, test } from './support/test';

async function startHeartsGame(page: Page): Promise<void> {
  await openApp(page);
  await tapButtons(page, /^Any game/);
  await page.getByLabel('Title').fill('Friday Hearts');
  await tap(getControl(page, 'Lowest wins', 'radio'));
  await tapButtons(page, /^Target/, ...'200', 'Done');
  await addPlayers(page, ['Ravi', 'Mia', 'Jonas', 'Ada']);
  await tapButtons(page, 'Start');
}

async function enterRound(page: Page, expressions: string[]): Promise<void> {
  await tapButtons(page, 'Add round');
  for (const expression of expressions) await tapButtons(page, ...expression, /^(Next: .*|Done)$/);
}

test('plays a game from first launch to a shared image', async ({ page }) => {
  await startHeartsGame(page);
  await enterRound(page, ['25', '40', '0', '115']);
  await enterRound(page, ['3', '4', '16', '90']);
  await expect(page.getByText('Target reached — end game?')).toBeVisible();
  await tapButtons(page, 'End game');
  await expect(page.getByRole('heading', { name: 'Jonas wins' })).toBeVisible();

  await tapButtons(page, 'Share', 'Share image');
  const image = page.getByRole('dialog', { name: 'Share sheet' }).getByRole('img');
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalHeight))
    .toBeGreaterThan(400);
});

test('enters the round 25, 40, 0, 115 in 13 taps', async ({ page }) => {
  await startHeartsGame(page);
  const next = /^Next: /;
  const taps = ['Add round', '2', '5', next, '4', '0', next, '0', next, '1', '1', '5', 'Done'];
  await tapButtons(page, ...taps);
  expect(taps).toHaveLength(13);
  await expect(getControl(page, 'Ada’s total, 115', 'img')).toBeVisible();
});

test('keeps an entry when the page reloads right after it', async ({ page }) => {
  await startHeartsGame(page);
  await tapButtons(page, 'Add round');
  await pressKeys(page, '13+5-2');
  await tapButtons(page, 'Next: Mia');
  await page.reload();
  await tapButtons(page, /^Resume/);
  await expect(getControl(page, 'Ravi’s total, 16', 'img')).toBeVisible();
});

test('advances one player on a double tap of Next', async ({ page }) => {
  await startHeartsGame(page);
  await tapButtons(page, 'Add round', '7');
  const { x, y } = await getTapPoint(getControl(page, 'Next: Mia'));
  // Explicit timestamps keep the two taps 100 ms apart on a machine of any speed.
  const session = await page.context().newCDPSession(page);
  const firstTimestamp = Date.now() / 1000;
  for (const timestamp of [firstTimestamp, firstTimestamp + 0.1]) {
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      const click = { type, x, y, timestamp, button: 'left', clickCount: 1 } as const;
      await session.send('Input.dispatchMouseEvent', click);
    }
  }
  await expect(page.getByRole('tab', { name: /^Mia/, selected: true })).toBeVisible();
});
