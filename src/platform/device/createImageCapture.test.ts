import { captureRef } from 'react-native-view-shot';

import { createImageCapture } from './createImageCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

describe('createImageCapture', () => {
  it.each([
    ['an iOS path', '/private/tmp/image.png', 'file:///private/tmp/image.png'],
    ['an Android URI', 'file:///data/cache/image.png', 'file:///data/cache/image.png'],
  ])('returns a file URI for %s', async (_description, nativeResult, expectedUri) => {
    captureRef.mockResolvedValue(nativeResult);
    expect(await createImageCapture().captureView({})).toBe(expectedUri);
  });
});
