// Renders each SVG file in assets/ to the PNG file of the same name that app.config.ts uses.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../e2e/support/browser';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const IMAGE_SIZE = 1024;

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    const fileNames = await readdir(ASSET_DIRECTORY);
    for (const fileName of fileNames.filter((name) => name.endsWith('.svg'))) {
      const sourcePath = path.join(ASSET_DIRECTORY, fileName);
      await page.setContent(`<body style="margin: 0">${await readFile(sourcePath, 'utf8')}</body>`);
      await page.screenshot({
        path: sourcePath.replace(/\.svg$/, '.png'),
        // The App Store rejects an icon with an alpha channel.
        omitBackground: fileName !== 'icon.svg',
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
