import type { Page } from '@playwright/test';

import type { SampleName } from '../../dev/samples/createSample';
import { PHONE, setSafeAreaInsets } from './displays';

/** A development server bundles on the first request, and the large sample loads slowly. */
const LOAD_TIMEOUT_MS = 170_000;

export interface OpenAppOptions {
  sample?: SampleName;
  device?: string;
  /** Other URL parameters, such as `{ persist: 'off' }`. */
  parameters?: Record<string, string>;
}

/** Opens the preview with a phone's safe-area insets and waits for the first screen. */
export async function openApp(
  page: Page,
  { sample, device, parameters }: OpenAppOptions = {},
): Promise<void> {
  const query = new URLSearchParams(parameters);
  if (sample) query.set('sample', sample);
  if (device) query.set('device', device);
  await setSafeAreaInsets(page, PHONE.insets);
  await page.goto(`/?${query}`, { timeout: LOAD_TIMEOUT_MS });
  await page.getByRole('button').first().waitFor({ timeout: LOAD_TIMEOUT_MS });
}
