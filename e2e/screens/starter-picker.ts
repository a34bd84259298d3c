import type { Page } from '@playwright/test';

import { addPlayers, tapButtons } from '../support/actions';
import type { ScreenState } from '../support/screenStates';
import { openPickerWithFingers } from '../support/touchscreen';

async function openMarkers(page: Page, markerCount: number): Promise<void> {
  await tapButtons(page, 'Who starts', 'Switch to markers');
  await tapButtons(page, ...Array<string>(markerCount).fill('Add marker'));
}

async function spinWheel(page: Page): Promise<void> {
  await tapButtons(page, 'Pick who starts');
  await page.getByRole('button', { name: 'Done', disabled: false }).waitFor();
}

export const screenStates: ScreenState[] = [
  { name: 'no fingers', open: (page) => tapButtons(page, 'Who starts') },
  { name: '1 finger', open: async (page) => void (await openPickerWithFingers(page, 1)) },
  {
    name: 'finger picked',
    async open(page) {
      const touchscreen = await openPickerWithFingers(page, 4);
      await page.getByText('You start!').waitFor();
      await touchscreen.liftAll();
    },
  },
  {
    name: 'touches canceled',
    async open(page) {
      const touchscreen = await openPickerWithFingers(page, 6);
      await touchscreen.cancelAll();
    },
  },
  { name: 'no markers', open: (page) => openMarkers(page, 0) },
  { name: '8 markers', open: (page) => openMarkers(page, 8) },
  {
    name: 'marker picked',
    async open(page) {
      await openMarkers(page, 3);
      await tapButtons(page, 'Spin');
      await page.getByText('You start!').waitFor();
    },
  },
  {
    name: 'wheel, 3 players',
    async open(page) {
      await tapButtons(page, /^Any game/);
      await addPlayers(page, ['Ravi', 'Mia', 'Jonas']);
      await spinWheel(page);
    },
  },
  {
    name: 'wheel, 8 players',
    sample: 'edge-cases',
    async open(page) {
      await tapButtons(page, /^Any game/);
      await spinWheel(page);
    },
  },
];
