import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';

import { AppShell } from './AppShell';
import { NewerSchemaError } from './db/assertSchemaSupported';
import { ErrorBoundary } from './features/errors/ErrorBoundary';
import { RecoveryScreen } from './features/settings/RecoveryScreen';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './platform/services';
import { ServicesContext } from './platform/ServicesContext';
import { openStores, type Stores } from './store/openStores';
import { StoresContext, useSettings } from './store/StoresContext';
import { FONT_ASSETS } from './ui/fonts';

type Startup =
  | { status: 'opening' }
  | { status: 'failed'; isSchemaNewer: boolean }
  | { status: 'ready'; stores: Stores };

async function startApp(services: Services): Promise<Startup> {
  try {
    return { status: 'ready', stores: await openStores(services) };
  } catch (error) {
    services.errorReporter.reportError(error);
    return { status: 'failed', isSchemaNewer: error instanceof NewerSchemaError };
  }
}

export function App({ services }: { services: Services }): ReactNode {
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // The system font stands in if loading fails.
  const isReady = startup.status !== 'opening' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void startApp(services).then(setStartup);
  }, [services]);

  useEffect(() => {
    if (fontError) services.errorReporter.reportError(fontError);
    if (isReady) services.system.hideSplashScreen();
  }, [services, isReady, fontError]);

  async function retryStartup(): Promise<boolean> {
    const nextStartup = await startApp(services);
    setStartup(nextStartup);
    return nextStartup.status === 'ready';
  }

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      {startup.status === 'ready' ? (
        <StoresContext value={startup.stores}>
          <MainApp services={services} />
        </StoresContext>
      ) : (
        <AppShell theme="system">
          <RecoveryScreen
            isSchemaNewer={startup.status === 'failed' && startup.isSchemaNewer}
            onRetry={retryStartup}
          />
        </AppShell>
      )}
    </ServicesContext>
  );
}

function MainApp({ services }: { services: Services }): ReactNode {
  return (
    <AppShell theme={useSettings().theme}>
      <ErrorBoundary errorReporter={services.errorReporter}>
        <RootNavigator />
      </ErrorBoundary>
    </AppShell>
  );
}
