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
import { createSync, type Sync } from './sync/createSync';
import { SyncContext } from './sync/SyncContext';
import { createTransports } from './sync/transport/createTransports';
import { FONT_ASSETS } from './ui/fonts';

type Startup =
  | { status: 'opening' }
  | { status: 'failed'; isSchemaNewer: boolean }
  | { status: 'ready'; stores: Stores; sync: Sync };

async function startApp(services: Services): Promise<Startup> {
  try {
    const stores = await openStores(services);
    const sync = createSync({ stores, services, transports: createTransports(services) });
    return { status: 'ready', stores, sync };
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
          <MainApp services={services} sync={startup.sync} />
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

function MainApp({ services, sync }: { services: Services; sync: Sync }): ReactNode {
  return (
    <AppShell theme={useSettings().theme}>
      <ErrorBoundary errorReporter={services.errorReporter}>
        <SyncProvider sync={sync}>
          <RootNavigator />
        </SyncProvider>
      </ErrorBoundary>
    </AppShell>
  );
}

function SyncProvider({ sync, children }: { sync: Sync; children: ReactNode }): ReactNode {
  useEffect(() => sync.start(), [sync]);
  return <SyncContext value={sync}>{children}</SyncContext>;
}
