import type { Page } from '@playwright/test';

import { addPlayers, getControl } from './support/actions';
import {
  disconnectDevice,
  enterPoints,
  joinHost,
  openPeer,
  startHosting,
  tapInTab,
  type TransportLabel,
} from './support/multiplayer';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

/** Returns the guest's tab, with both devices on the score screen of Ravi and Mia's game. */
async function startJoinedGame(host: Page, transport: TransportLabel): Promise<Page> {
  await openApp(host, { device: 'host' });
  await tapInTab(host, /^Any game/);
  await addPlayers(host, ['Ravi', 'Mia']);
  await tapInTab(host, 'Start', 'Add round', '5', 'Next: Mia', '7', 'Done');
  const joinCode = await startHosting(host, transport);
  await tapInTab(host, 'Back to scores');
  const guest = await openPeer(host, { device: 'guest' });
  await joinHost(guest, host, 'Mia', joinCode);
  return guest;
}

async function reloadGame(page: Page): Promise<void> {
  await page.reload();
  await tapInTab(page, /^Resume/);
}

for (const transport of ['Wi-Fi', 'Bluetooth'] as const) {
  test.describe(transport, () => {
    test('entries, the result and a rematch reach the other tab', async ({ page: host }) => {
      const guest = await startJoinedGame(host, transport);
      await expect(getControl(host, 'Live · 1 guest connected')).toBeVisible();

      await enterPoints(guest, 'Mia, round 1', 42);
      await expect(host.getByLabel('Mia’s total, 42')).toBeVisible();
      await enterPoints(host, 'Ravi, round 1', 13);
      await expect(guest.getByLabel('Ravi’s total, 13')).toBeVisible();

      await tapInTab(host, 'Menu', 'End game', 'Finish');
      await expect(getControl(guest, 'Results', 'heading')).toBeVisible();
      await tapInTab(host, 'Rematch');
      await expect(guest.getByLabel('Mia’s total, 0')).toBeVisible();
    });

    test('a queued entry is delivered after the guest reloads', async ({ page: host }) => {
      const guest = await startJoinedGame(host, transport);
      await disconnectDevice(guest);
      await enterPoints(guest, 'Mia, round 1', 42);
      await expect(getControl(guest, /1 entry waiting to be sent$/)).toBeVisible();

      await reloadGame(guest);
      await expect(host.getByLabel('Mia’s total, 42')).toBeVisible();
      await expect(getControl(guest, 'Live with Ravi')).toBeVisible();
    });

    test('a queued entry is delivered after the host reloads', async ({ page: host }) => {
      const guest = await startJoinedGame(host, transport);
      await disconnectDevice(host);
      await enterPoints(guest, 'Mia, round 1', 42);
      await expect(getControl(guest, /1 entry waiting to be sent$/)).toBeVisible();

      await reloadGame(host);
      // The guest can be within a connect timeout, followed by its longest backoff.
      await expect(host.getByLabel('Mia’s total, 42')).toBeVisible({ timeout: 30_000 });
    });
  });
}

test('the controls stay in place while the connection state changes', async ({ page: host }) => {
  const guest = await startJoinedGame(host, 'Wi-Fi');
  const cell = getControl(guest, /^Ravi, round 1,/);
  const connectedBox = await cell.boundingBox();

  await disconnectDevice(guest);
  await expect(getControl(guest, 'Retry')).toBeVisible();
  expect(await cell.boundingBox()).toEqual(connectedBox);
});

test('the join code field stays in view above a keyboard', async ({ page }) => {
  await openApp(page);
  // A 320x568 display has this much left above its keyboard.
  await page.setViewportSize({ width: 320, height: 315 });
  await tapInTab(page, 'Join');
  await page.keyboard.type('o4b-jng');

  await expect(page.getByLabel('Join code')).toHaveValue('04BJNG');
  await expect(page.getByLabel('Join code')).toBeInViewport({ ratio: 0.9 });
  await expect(getControl(page, 'Ask to join')).toBeInViewport({ ratio: 1 });
});
