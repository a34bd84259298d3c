import { captureRef } from 'react-native-view-shot';

import type { ImageCaptureService } from '../services';

export function createImageCapture(): ImageCaptureService {
  return {
    async captureView(view) {
      // On iOS the default renderer returns a blank image for a view much taller than the screen.
      const location = await captureRef(view, {
        format: 'png',
        result: 'tmpfile',
        useRenderInContext: true,
      });
      // iOS returns a bare path, which expo-sharing rejects.
      return location.startsWith('file://') ? location : `file://${location}`;
    },
  };
}
