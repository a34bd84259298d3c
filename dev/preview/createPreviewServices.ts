import type { Services } from '../../src/platform/services';
import { createPreviewConnectivity } from '../connectivity/createPreviewConnectivity';
import { createFakeFiles } from '../fakes/createFakeFiles';
import { createFakeServices } from '../fakes/createFakeServices';
import { captureElement } from './captureElement';
import { createPreviewAccelerometer } from './createPreviewAccelerometer';
import { createPreviewSqlite } from './createPreviewSqlite';
import type { PreviewOptions } from './parsePreviewOptions';
import { pickBrowserFile } from './pickBrowserFile';
import { showShareSheet } from './showShareSheet';

/** Returns the test fakes, with a browser implementation of each service that a user can see. */
export async function createPreviewServices(options: PreviewOptions): Promise<Services> {
  const files = createFakeFiles();
  const sqlite = await createPreviewSqlite(options, files);
  const fakes = await createFakeServices();
  const reduceMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');

  return {
    ...fakes,
    sqlite,
    clock: { getTime: () => Date.now() },
    random: { getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)) },
    accelerometer: createPreviewAccelerometer(),
    connectivity: createPreviewConnectivity(options.device),
    imageCapture: {
      captureView: async (view) => files.writeFile('capture.png', await captureElement(view)),
    },
    sharing: { shareFile: (file) => showShareSheet({ ...file, ...files.readFile(file.uri) }) },
    files: { ...files, pickFile: pickBrowserFile },
    accessibility: {
      ...fakes.accessibility,
      isReduceMotionEnabled: () => reduceMotionQuery.matches,
    },
    errorReporter: { ...fakes.errorReporter, reportError: (error) => console.error(error) },
    system: {
      ...fakes.system,
      subscribeToForeground(listener) {
        const notifyIfVisible = (): void => {
          if (!document.hidden) listener();
        };
        document.addEventListener('visibilitychange', notifyIfVisible);
        return () => document.removeEventListener('visibilitychange', notifyIfVisible);
      },
    },
  };
}
