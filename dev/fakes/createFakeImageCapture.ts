import type { ImageCaptureService } from '../../src/platform/services';

export function createFakeImageCapture(): ImageCaptureService {
  return { captureView: async () => 'file:///cache/capture.png' };
}
