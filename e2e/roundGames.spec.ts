import { getControl, pressKeys, selectPlayerTab, startGame, tapButtons } from './support/actions';
import { openApp } from './support/openApp';
import { bankFarkleTurn } from './support/farkleActions';
import { tap } from './support/tap';
import { expect, test } from './support/test';

const NAMES = ['Ravi', 'Mia'];

test.beforeEach(({ page }) => openApp(page));

test('plays Farkle to Results, with a reload in the middle of a turn', async ({ page }) => {
  await startGame(page, 'Farkle', NAMES);
  await bankFarkleTurn(page, 10_000);
  await expect(page.getByText('Final round — beat 10,000')).toBeVisible();

  await tapButtons(page, 'Add 1,000', 'Add 50');
  await page.reload();
  await tapButtons(page, /^Resume/, 'Bank 1,050');
  await expect(page.getByText('Target reached — end game?')).toBeVisible();

  await tapButtons(page, 'End game');
  await expect(page.getByRole('heading', { name: 'Ravi wins' })).toBeVisible();
  await expect(page.getByText('by 8,950 points after 1 round')).toBeVisible();
});

test('plays Phase 10 to Results', async ({ page }) => {
  await startGame(page, 'Phase 10', NAMES);
  for (let round = 1; round <= 10; round += 1) {
    await tapButtons(page, `Score round ${round}`);
    await pressKeys(page, 5);
    await tap(getControl(page, 'Phase completed', 'switch'));
    await tapButtons(page, 'Next: Mia', '0', 'Done');
  }
  await tapButtons(page, 'End game');
  await expect(page.getByRole('heading', { name: 'Ravi wins' })).toBeVisible();
  await expect(page.getByText('with all ten phases in 10 rounds')).toBeVisible();
});

test('plays UNO to Results and starts a rematch', async ({ page }) => {
  await startGame(page, 'UNO', NAMES);
  await tapButtons(page, 'Score round 1');
  await selectPlayerTab(page, 'Ravi');
  await tapButtons(page, /^Number 7/, /^Skip/, /^Wild Draw Four/, 'Save', 'Score round 2');
  await selectPlayerTab(page, 'Mia');
  await tapButtons(page, 'Type points', ...'500', 'Save');
  await expect(page.getByText('Target reached — end game?')).toBeVisible();

  await tapButtons(page, 'End game');
  await expect(page.getByText('by 423 points after 2 rounds')).toBeVisible();

  await tapButtons(page, 'Rematch');
  await expect(getControl(page, 'Score round 1')).toBeVisible();
});
