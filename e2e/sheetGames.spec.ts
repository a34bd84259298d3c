import { getControl, selectPlayerTab, startGame, tapButtons } from './support/actions';
import { openApp } from './support/openApp';
import { enterBox, tapRowCells } from './support/sheetActions';
import { tap } from './support/tap';
import { expect, test } from './support/test';

/** The values of Ravi and Mia, in the order of play. */
const YAHTZEE_TURNS = {
  Ones: [3, 1],
  Twos: [6, 4],
  Threes: [9, 6],
  Fours: [12, 16],
  Fives: [15, 10],
  Sixes: [18, 12],
  '3 of a kind': [22, 17],
  '4 of a kind': [0, 26],
  'Full house': [25, 0],
  'Small straight': [30, 30],
  'Large straight': [40, 0],
  Yahtzee: [0, 50],
  Chance: [19, 20],
};

test('plays Yahtzee to Results, with a bonus on the last roll', async ({ page }) => {
  await openApp(page);
  await startGame(page, 'Yahtzee', ['Ravi', 'Mia']);
  for (const [box, values] of Object.entries(YAHTZEE_TURNS)) {
    for (const value of values) await enterBox(page, box, value);
  }
  await expect(page.getByRole('dialog')).toContainText('Ravi leads with 234');

  await tapButtons(page, 'Keep playing', 'Increase Yahtzee bonus', 'End game');
  await tap(page.getByRole('dialog').getByRole('button', { name: 'End game' }));
  await expect(getControl(page, 'Mia wins', 'heading')).toBeVisible();
  await expect(getControl(page, 'Mia, 1st, gold, 292', 'img')).toBeVisible();
  await expect(getControl(page, 'Ravi, Upper bonus, 35', 'img')).toBeVisible();
});

test('plays Qwixx to Results, with two locks on the last roll', async ({ page }) => {
  await openApp(page);
  await startGame(page, 'Qwixx', ['Ravi', 'Mia']);
  await tapRowCells(page, 'Red', [2, 4, 6, 8, 10, 12]);
  await tapRowCells(page, 'Blue', [11, 10, 8, 6, 4]);
  await selectPlayerTab(page, 'Mia');
  await tap(getControl(page, 'Penalty 1', 'checkbox'));
  await tapRowCells(page, 'Blue', [12, 9, 7, 5, 3, 'lock']);

  await tapButtons(page, 'Keep playing');
  await selectPlayerTab(page, 'Ravi');
  await tapRowCells(page, 'Blue', [2]);
  await tapButtons(page, 'Mark it', 'End game');
  await tap(page.getByRole('dialog').getByRole('button', { name: 'End game' }));
  await expect(getControl(page, 'Ravi, 1st, gold, 56', 'img')).toBeVisible();
  await expect(getControl(page, 'Mia, 2nd, silver, 23', 'img')).toBeVisible();
});
