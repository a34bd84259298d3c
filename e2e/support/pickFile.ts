import type { Locator } from '@playwright/test';

import { tap } from './tap';

/** Taps `button` and answers the file picker that it opens. */
export async function pickFile(button: Locator, name: string, text: string): Promise<void> {
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), tap(button)]);
  await fileChooser.setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
}
