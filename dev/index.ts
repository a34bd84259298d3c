import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../src/App';
import { APP_RENDER_MARK } from './preview/constants';
import { createPreviewServices } from './preview/createPreviewServices';
import { parsePreviewOptions } from './preview/parsePreviewOptions';
import { preventTapFocus } from './preview/preventTapFocus';
import { showStatus } from './preview/showStatus';

async function startPreview(): Promise<void> {
  const services = await createPreviewServices(parsePreviewOptions(location.search));
  preventTapFocus();
  performance.mark(APP_RENDER_MARK);
  registerRootComponent(() => createElement(App, { services }));
}

startPreview().catch((error: unknown) => showStatus(`The preview cannot start. ${String(error)}`));
