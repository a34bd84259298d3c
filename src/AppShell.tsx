import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useServices } from './platform/ServicesContext';
import type { Settings } from './store/SettingsStore';
import { DoubleTapGuard, DoubleTapGuardContext } from './ui/doubleTapGuard';
import { ThemeProvider } from './ui/ThemeProvider';
import { ToastProvider } from './ui/ToastProvider';

interface AppShellProps {
  theme: Settings['theme'];
  children: ReactNode;
}

/** The providers that the UI kit needs. None of them uses the database. */
export function AppShell({ theme, children }: AppShellProps): ReactNode {
  const { system } = useServices();
  const [doubleTapGuard] = useState(() => new DoubleTapGuard());
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => system.setColorScheme(theme === 'system' ? null : theme), [system, theme]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ThemeProvider scheme={scheme}>
          <DoubleTapGuardContext value={doubleTapGuard}>
            <ToastProvider>{children}</ToastProvider>
          </DoubleTapGuardContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
