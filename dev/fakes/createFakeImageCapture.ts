import type { View } from 'react-native';

import type { ImageCaptureService } from '../../src/platform/services';

export function createFakeImageCapture(): ImageCaptureService & { capturedViews: View[] } {
  const capturedViews: View[] = [];
  return {
    capturedViews,
    async captureView(view) {
      capturedViews.push(view);
      return `file:///cache/capture-${capturedViews.length}.png`;
    },
  };
}
