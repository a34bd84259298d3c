import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getControl } from './support/actions';
import { openApp } from './support/openApp';
import { pickFile } from './support/pickFile';
import { tap } from './support/tap';
import { expect, test } from './support/test';

/** Taps `buttonName`, downloads the shared file, and closes the share sheet and the summary. */
async function downloadSharedFile(page: Page, buttonName: string) {
  await tap(getControl(page, buttonName));
  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    shareSheet.getByRole('link', { name: 'Download' }).click(),
  ]);
  const text = await readFile(await download.path(), 'utf8');
  await tap(shareSheet.getByRole('button', { name: 'Close' }));
  await tap(getControl(page, 'Close'));
  return { name: download.suggestedFilename(), text };
}

test('a backup moves the whole history to a second device', async ({ page, context }) => {
  await openApp(page, { device: 'old', sample: 'small' });
  await tap(getControl(page, 'Settings'));
  const backup = await downloadSharedFile(page, 'Back up');
  const oldCsv = await downloadSharedFile(page, 'Export CSV');
  const newPage = await context.newPage();
  await openApp(newPage, { device: 'new' });
  await tap(getControl(newPage, 'Settings'));

  await pickFile(getControl(newPage, 'Restore a backup'), backup.name, backup.text);
  await expect(newPage.getByLabel('40 games to add')).toBeVisible();
  await tap(getControl(newPage, 'Restore'));
  await expect(newPage.getByLabel('6 players added')).toBeVisible();

  await openApp(newPage, { device: 'new' });
  await expect(newPage.getByRole('button', { name: /^History.*40 games/ })).toBeVisible();
  await tap(getControl(newPage, 'Settings'));
  expect(await downloadSharedFile(newPage, 'Export CSV')).toEqual(oldCsv);
  await pickFile(getControl(newPage, 'Restore a backup'), backup.name, backup.text);
  await expect(newPage.getByRole('heading', { name: 'Nothing to add' })).toBeVisible();
});
