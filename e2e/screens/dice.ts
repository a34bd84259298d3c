import type { Page } from '@playwright/test';

import { getControl, tapButtons } from '../support/actions';
import { openDice, rollDice } from '../support/dice';
import type { ScreenState } from '../support/screenStates';
import { tap } from '../support/tap';

async function openRolledDice(page: Page, dieCount: number, rollCount: number): Promise<void> {
  await openDice(page, dieCount);
  for (let index = 0; index < rollCount; index += 1) await rollDice(page);
}

async function holdDie(page: Page, dieNumber: number): Promise<void> {
  await tap(getControl(page, new RegExp(`^Hold die ${dieNumber}`), 'checkbox'));
}

export const screenStates: ScreenState[] = [
  { name: 'first use', open: (page) => tapButtons(page, 'Dice') },
  { name: '3 dice', open: (page) => openRolledDice(page, 3, 3) },
  {
    name: '6 dice, 2 held',
    async open(page) {
      await openRolledDice(page, 6, 1);
      await holdDie(page, 2);
      await holdDie(page, 4);
    },
  },
  {
    name: 'all held',
    async open(page) {
      await openRolledDice(page, 1, 1);
      await holdDie(page, 1);
    },
  },
  {
    name: 'history',
    async open(page) {
      await openRolledDice(page, 6, 4);
      await tapButtons(page, /^See all/);
    },
  },
];
