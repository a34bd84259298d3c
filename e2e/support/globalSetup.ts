import { startPreviewServer } from './startPreviewServer';

/** Playwright calls the returned function after the last test. */
export default async function setUpPreview(): Promise<() => void> {
  const { url, stopServer } = await startPreviewServer();
  // Each worker reads this variable when it loads the configuration.
  process.env.PREVIEW_URL = url;
  return stopServer;
}
