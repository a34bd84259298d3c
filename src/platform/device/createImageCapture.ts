import { captureRef } from 'react-native-view-shot';

import type { ImageCaptureService } from '../services';

export function createImageCapture(): ImageCaptureService {
  return {
    async captureView(view) {
      const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
      // iOS returns a bare path, which expo-sharing rejects.
      return location.startsWith('file://') ? location : `file://${location}`;
    },
  };
}
