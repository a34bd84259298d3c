import type { Page } from '@playwright/test';

import { tapButtons } from './actions';
import { waitForStableLayout } from './displays';

interface TouchPoint {
  x: number;
  y: number;
}

/** Positions on the picker's touch surface at 390×844. */
export const FINGER_POSITIONS: TouchPoint[] = [
  { x: 95, y: 250 },
  { x: 290, y: 560 },
  { x: 285, y: 290 },
  { x: 100, y: 590 },
  { x: 75, y: 420 },
  { x: 315, y: 425 },
  { x: 205, y: 680 },
  { x: 195, y: 400 },
];

interface Touchscreen {
  /** Presses new points and moves existing ones. A point's index is its touch id. */
  pressPoints(points: TouchPoint[]): Promise<void>;
  liftAll(): Promise<void>;
  cancelAll(): Promise<void>;
}

/** Playwright's own touchscreen has one finger and only taps. */
async function createTouchscreen(page: Page): Promise<Touchscreen> {
  const session = await page.context().newCDPSession(page);
  async function dispatchTouches(
    type: 'touchStart' | 'touchEnd' | 'touchCancel',
    points: TouchPoint[],
  ): Promise<void> {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  return {
    pressPoints: (points) => dispatchTouches('touchStart', points),
    liftAll: () => dispatchTouches('touchEnd', []),
    cancelAll: () => dispatchTouches('touchCancel', []),
  };
}

/** Opens the picker from Home and presses `fingerCount` fingers on it. */
export async function openPickerWithFingers(page: Page, fingerCount: number): Promise<Touchscreen> {
  await tapButtons(page, 'Who starts');
  await page.getByText('Need at least 2 fingers').waitFor();
  await waitForStableLayout(page);
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressPoints(FINGER_POSITIONS.slice(0, fingerCount));
  return touchscreen;
}
