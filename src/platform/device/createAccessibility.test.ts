import { AccessibilityInfo } from 'react-native';

import { createAccessibility } from './createAccessibility';

const errorReporter = { reportError: jest.fn() };

describe('createAccessibility', () => {
  it('reads Reduce Motion at launch', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

    const accessibility = createAccessibility(errorReporter);
    await new Promise(setImmediate);

    expect(accessibility.isReduceMotionEnabled()).toBe(true);
  });

  it('follows a change to Reduce Motion', async () => {
    const accessibility = createAccessibility(errorReporter);
    await new Promise(setImmediate);
    const [eventName, listener] = AccessibilityInfo.addEventListener.mock.lastCall;

    listener(true);

    expect(eventName).toBe('reduceMotionChanged');
    expect(accessibility.isReduceMotionEnabled()).toBe(true);
  });

  it('queues an announcement behind the current speech', () => {
    createAccessibility(errorReporter).announceText('Mia leads');
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Mia leads',
      {
        queue: true,
      },
    );
  });
});
