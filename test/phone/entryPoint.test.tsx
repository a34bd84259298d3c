import { render, screen } from '@testing-library/react-native';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseSync } from 'expo-sqlite';
import { AppRegistry } from 'react-native';

import { createFakeSqlite } from '../../dev/fakes/createFakeSqlite';

// jest-expo mocks the other native modules.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sensors', () => ({ Accelerometer: {} }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(async () => true),
}));
jest.mock('react-native-ble-plx', () => ({ BleManager: jest.fn() }));
jest.mock('react-native-tcp-socket', () => ({}));

async function loadRootComponent() {
  const sqlite = await createFakeSqlite();
  openDatabaseSync.mockImplementation(sqlite.openClient);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  // Importing the Sentry SDK starts an interval, which would prevent the process from exiting.
  jest.useFakeTimers();

  jest.requireActual('../../index');

  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

it('holds the splash screen until it shows Home', async () => {
  const RootComponent = await loadRootComponent();
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();

  render(<RootComponent />);

  expect(await screen.findByRole('heading', { name: 'Scorekeeper' })).toBeOnTheScreen();
  expect(hide).toHaveBeenCalled();
});
