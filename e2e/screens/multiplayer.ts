import type { Page } from '@playwright/test';

import { getControl, resumeGame } from '../support/actions';
import {
  disconnectDevice,
  enterPoints,
  joinHost,
  openPeer,
  reconnectDevice,
  requestJoin,
  selectTransport,
  setConditions,
  startHosting,
  tapInTab,
  type TransportLabel,
} from '../support/multiplayer';
import type { ScreenState } from '../support/screenStates';
import { scrollToTop } from '../support/scroll';

const LONG_NAME = 'Maximiliana Wolkenstein';
const GUEST_NAMES = ['Ada', 'Ben', 'Cleo', 'Dev', 'Eli', 'Fay', 'Gus'];
const UNUSED_JOIN_CODE = '04BJNG';

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.bringToFront();
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Drops new timers of 2 s or more, so that a pending state lasts for every screenshot. */
function disableTimeouts(page: Page): Promise<void> {
  return page.evaluate(() => {
    const scheduleTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) =>
        delayMs >= 2000 ? 0 : scheduleTimer(callback, delayMs),
    });
  });
}

/** `open` starts on the score screen of the sample's custom game. */
function createHostState(name: string, open: ScreenState['open']): ScreenState {
  return {
    name: `host, ${name}`,
    sample: 'small',
    async open(host) {
      await resumeGame(host, 'Any game');
      await open(host);
      await host.bringToFront();
    },
  };
}

async function hostOneGuest(host: Page): Promise<{ guest: Page; joinCode: string | null }> {
  const joinCode = await startHosting(host);
  const guest = await openPeer(host, { device: 'guest' });
  await joinHost(guest, host, 'Elena', joinCode);
  return { guest, joinCode };
}

async function openHost(page: Page, transport?: TransportLabel) {
  const host = await openPeer(page, { device: 'host', sample: 'small' });
  await resumeGame(host, 'Any game');
  return { host, joinCode: await startHosting(host, transport) };
}

/** `open` starts with both devices on the score screen. */
function createGuestState(
  name: string,
  open: (guest: Page, host: Page) => Promise<void>,
): ScreenState {
  return {
    name: `guest, ${name}`,
    async open(guest) {
      const { host, joinCode } = await openHost(guest);
      await joinHost(guest, host, 'Ellie', joinCode);
      await tapInTab(host, 'Back to scores');
      await open(guest, host);
      await guest.bringToFront();
    },
  };
}

function createScanState(name: string, text: string, bluetooth?: string): ScreenState {
  return {
    name: `join, ${name}`,
    parameters: bluetooth ? { bluetooth } : {},
    async open(page) {
      await tapInTab(page, 'Join');
      await selectTransport(page, 'Bluetooth');
      await waitForText(page, text);
    },
  };
}

function createCodeFailureState(name: string, code: string, text: string, wifi?: string) {
  return {
    name: `join, ${name}`,
    parameters: wifi ? { wifi } : undefined,
    async open(page: Page) {
      await requestJoin(page, 'Elena', code);
      await waitForText(page, text);
    },
  };
}

async function queueEntry(guest: Page): Promise<void> {
  await disconnectDevice(guest);
  await enterPoints(guest, 'Maya, round 2', 14);
}

export const screenStates: ScreenState[] = [
  createHostState('setup', (host) => tapInTab(host, 'Menu', 'Play together')),
  createHostState('no Wi-Fi', async (host) => {
    await setConditions(host, { hasWifi: false });
    await tapInTab(host, 'Menu', 'Play together', 'Start hosting');
    await waitForText(host, 'No Wi-Fi');
  }),
  createHostState('Bluetooth', async (host) => void (await startHosting(host, 'Bluetooth'))),
  createHostState('Bluetooth turned off', async (host) => {
    await startHosting(host, 'Bluetooth');
    await setConditions(host, { bluetoothState: 'PoweredOff' });
    await waitForText(host, 'Bluetooth is off');
  }),
  createHostState('guest and request', async (host) => {
    const { joinCode } = await hostOneGuest(host);
    await requestJoin(await openPeer(host, { device: 'second' }), LONG_NAME, joinCode);
    await waitForText(host, 'wants to join');
  }),
  createHostState('session full', async (host) => {
    const joinCode = await startHosting(host);
    for (const name of GUEST_NAMES) {
      await joinHost(await openPeer(host, { device: name }), host, name, joinCode);
    }
    await waitForText(host, 'Guests · full');
    await scrollToTop(host.getByText('Guests · full'));
  }),
  createHostState('request above a sheet', async (host) => {
    const joinCode = await startHosting(host);
    await tapInTab(host, 'Back to scores', 'Add round');
    await requestJoin(await openPeer(host, { device: 'guest' }), 'Elena', joinCode);
    await waitForText(host, 'wants to join');
  }),
  createHostState('scores', async (host) => {
    await hostOneGuest(host);
    await tapInTab(host, 'Back to scores');
  }),
  createHostState('ending with a guest away', async (host) => {
    await disconnectDevice((await hostOneGuest(host)).guest);
    await tapInTab(host, 'Back to scores', 'Menu', 'End game');
  }),
  createHostState('Home', async (host) => {
    await startHosting(host);
    await tapInTab(host, 'Back to scores', 'Back');
  }),
  ...['Golf', 'Yahtzee', 'Farkle', 'Qwixx'].map((gameName): ScreenState => ({
    name: `host, ${gameName}`,
    sample: 'small',
    async open(host) {
      await resumeGame(host, gameName);
      await startHosting(host);
      await tapInTab(host, 'Back to scores');
    },
  })),

  { name: 'join, code', open: (page) => tapInTab(page, 'Join') },
  createCodeFailureState('wrong code', '04BJNH', 'No game found with that code'),
  createCodeFailureState('no Wi-Fi', UNUSED_JOIN_CODE, 'No Wi-Fi', 'off'),
  createCodeFailureState('network denied', UNUSED_JOIN_CODE, 'Can’t reach the host', 'denied'),
  {
    name: 'join, searching',
    async open(page) {
      await disableTimeouts(page);
      await tapInTab(page, 'Join');
      await selectTransport(page, 'Bluetooth');
      await waitForText(page, 'Looking for games…');
    },
  },
  createScanState('no hosts', 'No hosts nearby'),
  createScanState('Bluetooth off', 'Bluetooth is off', 'off'),
  createScanState('Bluetooth denied', 'Bluetooth isn’t allowed', 'denied'),
  {
    name: 'join, nearby host',
    async open(guest) {
      await openHost(guest, 'Bluetooth');
      await tapInTab(guest, 'Join');
      await selectTransport(guest, 'Bluetooth');
      await waitForText(guest, 'Nearby games');
    },
  },
  {
    name: 'join, connecting',
    async open(guest) {
      await setConditions(guest, { isInRange: false });
      await disableTimeouts(guest);
      await requestJoin(guest, 'Elena', UNUSED_JOIN_CODE);
      await waitForText(guest, 'Connecting…');
    },
  },
  {
    name: 'join, waiting',
    async open(guest) {
      await requestJoin(guest, 'Elena', (await openHost(guest)).joinCode);
      await waitForText(guest, 'Waiting for the host');
    },
  },
  {
    name: 'join, declined',
    async open(guest) {
      const { host, joinCode } = await openHost(guest);
      await requestJoin(guest, 'Elena', joinCode);
      await tapInTab(host, 'Decline Elena');
      await waitForText(guest, 'The host declined');
    },
  },

  createGuestState('choosing a player', async (guest) => {
    await tapInTab(guest, /^Live with/);
    await getControl(guest, 'Elena', 'radio').tap();
  }),
  createGuestState('disconnected', queueEntry),
  createGuestState('waiting entries', async (guest) => {
    await queueEntry(guest);
    await tapInTab(guest, /^Disconnected/);
  }),
  createGuestState('rejected entry', async (guest, host) => {
    await queueEntry(guest);
    await enterPoints(host, 'Maya, round 2', 19);
    await reconnectDevice(guest);
    await tapInTab(guest, '1 entry wasn’t counted');
  }),
  createGuestState('removed', async (guest, host) => {
    await tapInTab(host, /^Live/, 'Remove Ellie', 'Remove');
    await waitForText(guest, 'removed you');
  }),
  createGuestState('host stopped', async (guest, host) => {
    await tapInTab(host, /^Live/, 'Stop', 'Stop hosting');
    await tapInTab(guest, /stopped hosting/);
  }),
  createGuestState('results with a late entry', async (guest, host) => {
    await queueEntry(guest);
    await tapInTab(host, 'Menu', 'End game', 'Finish');
    await reconnectDevice(guest);
    await waitForText(guest, 'Your entry wasn’t counted');
  }),
];
