import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, restartApp, tap } from '../support/renderApp';

const getSwitch = (name) => screen.getByRole('switch', { name });

async function renderSettings() {
  const services = await renderApp();
  tap('Settings');
  return services;
}

it('starts with the system theme, vibration and keep-awake on', async () => {
  await renderSettings();

  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  expect(getSwitch('Vibration')).toBeChecked();
  expect(getSwitch('Keep screen awake')).toBeChecked();
});

it('applies the chosen theme at once', async () => {
  const { system } = await renderSettings();

  tap('Dark', 'radio');

  await waitFor(() => expect(system.state.colorScheme).toBe('dark'));
});

it('keeps every setting after a restart', async () => {
  const services = await renderSettings();
  tap('Light', 'radio');
  tap('Vibration', 'switch');
  tap('Keep screen awake', 'switch');

  await restartApp(services);
  tap('Settings');

  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  expect(getSwitch('Vibration')).not.toBeChecked();
  expect(getSwitch('Keep screen awake')).not.toBeChecked();
});

it('plays no haptic once vibration is off', async () => {
  const { haptics } = await renderSettings();

  tap('Vibration', 'switch');
  tap('Dark', 'radio');

  expect(haptics.playedEffects).toEqual([]);
});

it('shows a failed save and leaves the switch as it was', async () => {
  const { sqlite } = await renderSettings();
  sqlite.failStatements(/insert into "settings"/);

  tap('Vibration', 'switch');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save that/);
  expect(getSwitch('Vibration')).toBeChecked();
});

it('shows the version and what leaves the phone', async () => {
  await renderSettings();

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  expect(screen.getByText(/Never names or scores/)).toBeOnTheScreen();
});

it('offers only Restore while there is no data', async () => {
  await renderSettings();

  expect(screen.queryByRole('button', { name: 'Back up' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Choose a backup' })).toBeEnabled();
});
