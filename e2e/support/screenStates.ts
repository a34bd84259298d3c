import type { Page } from '@playwright/test';

import { waitForStableLayout } from './displays';
import { loadModules } from './loadModules';
import { openApp, type OpenAppOptions } from './openApp';

/** Each file in e2e/screens exports `screenStates`, an array of these. */
export interface ScreenState extends OpenAppOptions {
  /** Unique within its file. */
  name: string;
  /** Navigates from Home to the state. */
  open(page: Page): Promise<void>;
}

export interface CatalogEntry extends ScreenState {
  feature: string;
  /** `feature/name`, which titles the state's tests. */
  title: string;
}

export function loadCatalog(): CatalogEntry[] {
  return loadModules<ScreenState[]>('e2e/screens', 'screenStates').flatMap(
    ({ moduleName: feature, value: states }) =>
      states.map((state) => ({ ...state, feature, title: `${feature}/${state.name}` })),
  );
}

export async function openScreenState(page: Page, state: ScreenState): Promise<void> {
  await openApp(page, state);
  await state.open(page);
  await waitForStableLayout(page);
}
