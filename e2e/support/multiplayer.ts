import type { Page } from '@playwright/test';

import type { Conditions } from '../../dev/connectivity/conditions';
import type { FakeConnectivity } from '../../dev/connectivity/createFakeConnectivity';
import { getControl, tapButtons } from './actions';
import { openApp, type OpenAppOptions } from './openApp';
import { tap } from './tap';

export type TransportLabel = 'Wi-Fi' | 'Bluetooth';

declare const fakeConnectivity: FakeConnectivity;

/** Opens another device in a tab that can reach `page`. */
export async function openPeer(page: Page, options: OpenAppOptions): Promise<Page> {
  const peer = await page.context().newPage();
  await openApp(peer, options);
  return peer;
}

/** Activates the tab first, because Chromium renders a background tab about once a second. */
export async function tapInTab(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  await page.bringToFront();
  await tapButtons(page, ...names);
}

export function selectTransport(page: Page, transport: TransportLabel): Promise<void> {
  return tap(getControl(page, transport, 'radio'));
}

/** Starts on a score screen and ends on the Host screen. Returns the join code, if it has one. */
export async function startHosting(
  host: Page,
  transport: TransportLabel = 'Wi-Fi',
): Promise<string | null> {
  await tapButtons(host, 'Menu', 'Play together');
  await selectTransport(host, transport);
  await tapButtons(host, 'Start hosting');
  await getControl(host, 'Stop').waitFor();
  if (transport === 'Bluetooth') return null;
  const label = await getControl(host, /^Join code/, 'img').getAttribute('aria-label');
  return label?.replace('Join code ', '') ?? null;
}

/** Starts on Home. A null `joinCode` picks the first Bluetooth host. */
export async function requestJoin(
  guest: Page,
  name: string,
  joinCode: string | null,
): Promise<void> {
  await tapInTab(guest, 'Join');
  await guest.getByLabel('Your name').fill(name);
  if (joinCode === null) await selectTransport(guest, 'Bluetooth');
  else await guest.getByLabel('Join code').fill(joinCode);
  await tapButtons(guest, /^Ask to join/);
}

export async function joinHost(
  guest: Page,
  host: Page,
  name: string,
  joinCode: string | null,
): Promise<void> {
  await requestJoin(guest, name, joinCode);
  await tapInTab(host, `Let in ${name}`);
  await getControl(guest, /^Live with/).waitFor();
}

export function setConditions(page: Page, conditions: Partial<Conditions>): Promise<void> {
  return page.evaluate((changes) => fakeConnectivity.setConditions(changes), conditions);
}

/** Closes the device's links and keeps it out of range until `reconnectDevice`. */
export async function disconnectDevice(page: Page): Promise<void> {
  await page.evaluate(() => fakeConnectivity.dropLinks());
  await setConditions(page, { isInRange: false });
}

export function reconnectDevice(page: Page): Promise<void> {
  return setConditions(page, { isInRange: true });
}

/** Enters `points` in the custom game's cell whose accessible name starts with `cellName`. */
export async function enterPoints(page: Page, cellName: string, points: number): Promise<void> {
  await tapInTab(page, new RegExp(`^${cellName},`), ...String(points), /^(Next: .*|Done)$/);
  if (await getControl(page, 'Close').isVisible()) await tapButtons(page, 'Close');
}
