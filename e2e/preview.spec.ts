import { openApp } from './support/openApp';
import { expect, test } from './support/test';

test('an unknown sample name shows the valid names', async ({ page }) => {
  await page.goto('/?sample=huge');

  await expect(page.getByRole('alert')).toContainText(
    'Unknown sample "huge". Expected one of: small, edge-cases, large.',
  );
});

test('a second tab on one device waits until the first tab closes', async ({ page, context }) => {
  await openApp(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByRole('alert')).toContainText('This device is open in another tab.');

  await page.close();

  await expect(secondPage.getByRole('button', { name: /^Players/ })).toBeVisible();
});

test('two devices run side by side', async ({ page, context }) => {
  await openApp(page, { device: 'first' });
  const secondPage = await context.newPage();

  await openApp(secondPage, { device: 'second' });

  await expect(secondPage.getByRole('button', { name: /^Players/ })).toBeVisible();
});
