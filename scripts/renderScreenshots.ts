import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';

import { SCREENSHOT_DIRECTORY } from '../e2e/support/screenshotVariants';
import { loadCatalog } from '../e2e/support/screenStates';
import { renderContactSheets } from './renderContactSheets';

function escapePattern(text: string): string {
  return text.replace(/[^\w\s/-]/g, '\\$&');
}

/** Renders the screen states whose `feature/name` title contains `filter`. */
async function renderScreenshots(filter = ''): Promise<void> {
  const states = loadCatalog().filter(({ title }) => title.includes(filter));
  if (states.length === 0) throw new Error(`No screen state's title contains "${filter}"`);

  // An image from an earlier run must not hide the failure of its state.
  for (const { feature } of states) {
    rmSync(`${SCREENSHOT_DIRECTORY}/${feature}`, { recursive: true, force: true });
  }
  const titlePattern = ` (${states.map(({ title }) => escapePattern(title)).join('|')})$`;
  const playwrightArguments = ['test', '--project', 'screenshots', '--grep', titlePattern];
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('@playwright/test/cli'), ...playwrightArguments],
    { stdio: 'inherit' },
  );
  for (const sheetPath of await renderContactSheets(states)) console.log(sheetPath);
  process.exitCode = status ?? 1;
}

void renderScreenshots(process.argv[2]);
