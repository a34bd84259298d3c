import { PHONE, setDisplay, SMALL_PHONE } from './support/displays';
import { findLayoutProblems } from './support/layout/findLayoutProblems';
import { loadCatalog, openScreenState } from './support/screenStates';
import { expect, test } from './support/test';

for (const state of loadCatalog()) {
  test(`${state.title} has no layout problem`, async ({ page }) => {
    await openScreenState(page, state);

    await setDisplay(page, PHONE, 'dark');
    expect.soft(await findLayoutProblems(page), '390x844 dark').toEqual([]);

    await setDisplay(page, SMALL_PHONE, 'light');
    expect.soft(await findLayoutProblems(page), '320x568 light').toEqual([]);
  });
}
