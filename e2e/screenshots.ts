import { setDisplay } from './support/displays';
import { getScreenshotPath, SCREENSHOT_VARIANTS } from './support/screenshotVariants';
import { loadCatalog, openScreenState } from './support/screenStates';
import { test } from './support/test';

for (const state of loadCatalog()) {
  test(state.title, async ({ page }) => {
    await openScreenState(page, state);
    for (const { display, colorSchemes } of SCREENSHOT_VARIANTS) {
      for (const colorScheme of colorSchemes) {
        await setDisplay(page, display, colorScheme);
        await page.screenshot({ path: getScreenshotPath(state, display, colorScheme) });
      }
    }
  });
}
