import { existsSync, readFileSync } from 'node:fs';

import { chromium, type Page } from '@playwright/test';

import { getLaunchOptions } from '../e2e/support/browser';
import type { Display } from '../e2e/support/displays';
import {
  getScreenshotPath,
  SCREENSHOT_DIRECTORY,
  SCREENSHOT_VARIANTS,
} from '../e2e/support/screenshotVariants';
import type { CatalogEntry } from '../e2e/support/screenStates';

const SHEET_WIDTH = 1500;
const COLUMN_COUNT = 4;
const IMAGES_PER_SHEET = 8;

interface LabeledImage {
  label: string;
  path: string;
}

/** The shaded bands mark the status bar and the home bar, which content must avoid. */
function getSheetStyle({ height, insets }: Display): string {
  return `
    body { display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, minmax(0, 1fr)); gap: 16px;
      align-items: end; margin: 0; padding: 16px; background: #55555c; color: #fff;
      font: 600 16px/1.5 system-ui; }
    img { display: block; width: 100%; }
    div { position: relative; }
    div::before, div::after { content: ''; position: absolute; left: 0; right: 0; background: #8883; }
    div::before { top: 0; height: ${(100 * insets.top) / height}%; }
    div::after { bottom: 0; height: ${(100 * insets.bottom) / height}%; }`;
}

async function showSheet(page: Page, images: LabeledImage[], display: Display): Promise<void> {
  const sections = images.map(
    ({ label, path }) => `<section>${label.replaceAll('<', '&lt;')}
      <div><img src="data:image/png;base64,${readFileSync(path, 'base64')}" /></div></section>`,
  );
  await page.setContent(
    `<!doctype html><style>${getSheetStyle(display)}</style>${sections.join('')}`,
  );
}

/** Combines the screenshots of `states` by feature and display size. Returns the sheets' paths. */
export async function renderContactSheets(states: CatalogEntry[]): Promise<string[]> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 100 } });
  const sheetPaths: string[] = [];

  for (const feature of new Set(states.map((state) => state.feature))) {
    for (const { display, colorSchemes } of SCREENSHOT_VARIANTS) {
      const images = states
        .filter((state) => state.feature === feature)
        .flatMap((state) =>
          colorSchemes.map((colorScheme) => ({
            label: `${state.name} (${colorScheme})`,
            path: getScreenshotPath(state, display, colorScheme),
          })),
        )
        .filter(({ path }) => existsSync(path));

      for (let sheetNumber = 1; images.length > 0; sheetNumber++) {
        const fileName = `sheet-${display.width}x${display.height}-${sheetNumber}.png`;
        const path = `${SCREENSHOT_DIRECTORY}/${feature}/${fileName}`;
        await showSheet(page, images.splice(0, IMAGES_PER_SHEET), display);
        await page.screenshot({ path, fullPage: true });
        sheetPaths.push(path);
      }
    }
  }
  await browser.close();
  return sheetPaths;
}
