import type { Page } from '@playwright/test';

import { createSample, generateHistory } from '../../dev/samples/createSample';
import type { Sample } from '../../dev/samples/sample';
import { serializeBackup, serializeToAscii } from '../../src/backup/backupFormat';
import { tapButtons } from '../support/actions';
import { pickFile } from '../support/pickFile';
import type { ScreenState } from '../support/screenStates';
import { tap } from '../support/tap';

const NOW = Date.UTC(2026, 5, 15);

function waitForHeading(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name }).waitFor();
}

function serializeSample({ players, games }: Sample): string {
  return serializeBackup(NOW, players, games.map(serializeToAscii));
}

async function pickBackup(page: Page, text: string): Promise<void> {
  await tapButtons(page, 'Settings');
  const button = page.getByRole('button', { name: 'Restore a backup' });
  await pickFile(button, 'Scorekeeper-backup-2026-06-15.json', text);
}

/** Makes the batches' zero-delay timers stop firing once a progress bar is partly filled. */
function pauseDuringProgress(page: Page): Promise<void> {
  return page.evaluate(() => {
    const scheduleTimer = window.setTimeout;
    const isPaused = (): boolean =>
      Number(document.querySelector('[role=progressbar]')?.ariaValueNow) >= 30;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs?: number) =>
        delayMs === 0 && isPaused() ? 0 : scheduleTimer(callback, delayMs),
    });
  });
}

export const screenStates: ScreenState[] = [
  { name: 'first-use', open: (page) => tapButtons(page, 'Settings') },
  { name: 'populated', sample: 'small', open: (page) => tapButtons(page, 'Settings') },
  {
    name: 'about',
    sample: 'small',
    async open(page) {
      await tapButtons(page, 'Settings');
      await page.getByText('Never names or scores').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'backup-ready',
    sample: 'small',
    async open(page) {
      await tapButtons(page, 'Settings', 'Back up');
      await tap(page.getByRole('dialog', { name: 'Share sheet' }).getByRole('button'));
    },
  },
  {
    name: 'restore-progress',
    async open(page) {
      await pauseDuringProgress(page);
      await pickBackup(
        page,
        serializeSample(generateHistory({ gameCount: 1200, seed: 1, now: NOW })),
      );
      await page.getByText(/^([4-9]\d\d) of 1,200$/).waitFor();
    },
  },
  {
    name: 'restore-preview',
    sample: 'edge-cases',
    async open(page) {
      await pickBackup(page, serializeSample(createSample('small', NOW)));
      await waitForHeading(page, 'Restore this backup?');
    },
  },
  {
    name: 'restore-summary',
    async open(page) {
      await pickBackup(page, serializeSample(createSample('small', NOW)));
      await tapButtons(page, 'Restore');
      await waitForHeading(page, 'Backup restored');
    },
  },
  {
    name: 'restore-refused',
    async open(page) {
      await pickBackup(page, serializeSample(createSample('small', NOW)).slice(0, 5000));
      await waitForHeading(page, 'Can’t restore this file');
    },
  },
];
