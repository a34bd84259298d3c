import type { CDPSession, Page } from '@playwright/test';

export interface Display {
  width: number;
  height: number;
  /** The heights of the status bar and the home bar. */
  insets: { top: number; bottom: number };
}

export type ColorScheme = 'light' | 'dark';

export const SMALL_PHONE: Display = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
export const PHONE: Display = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
export const TABLET: Display = { width: 820, height: 1180, insets: { top: 24, bottom: 20 } };

// Each session has its own override, so a page keeps one session.
const sessionsByPage = new WeakMap<Page, CDPSession>();

export async function setSafeAreaInsets(page: Page, insets: Display['insets']): Promise<void> {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Resolves once the DOM is unchanged for 150 ms, or after 3 s of continuous animation. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const deadlineMs = performance.now() + 3000;
    let lastChangeMs = performance.now();
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => {
      lastChangeMs = performance.now();
      stableFrameCount = 0;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (performance.now() < deadlineMs) {
      await new Promise(requestAnimationFrame);
      const isAnimating = document.getAnimations().some(({ playState }) => playState === 'running');
      stableFrameCount = isAnimating ? 0 : stableFrameCount + 1;
      // On a busy machine, 150 ms can pass within one frame.
      if (stableFrameCount > 3 && performance.now() - lastChangeMs > 150) break;
    }
    observer.disconnect();
  });
}

/** Changes the display without a reload, so the app keeps its state. */
export async function setDisplay(
  page: Page,
  { width, height, insets }: Display,
  colorScheme: ColorScheme,
): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await setSafeAreaInsets(page, insets);
  await waitForStableLayout(page);
}
