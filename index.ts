import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/platform/device/createDeviceServices';

const services = createDeviceServices();

// App calls system.hideSplashScreen() once its first screen is ready.
preventAutoHideAsync().catch(services.errorReporter.reportError);

function PhoneApp(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(PhoneApp);
