import { screen } from '@testing-library/react-native';

import {
  renderHost,
  renderHostSetup,
  runAndDeliver,
  tapAndDeliver,
  turnWifiOff,
} from '../support/multiplayer';
import { restartApp, tap, typeText } from '../support/renderApp';

it('shows a request above an open sheet, and admits the guest with one tap', async () => {
  const { requestJoin, services } = await renderHost();
  tap('Back to scores');
  tap('Add round');
  const peer = await requestJoin('Ada');
  expect(services.accessibility.announcements).toContain('Ada wants to join');

  await tapAndDeliver('Let in Ada');
  expect(peer.guest.getStatus().session.state).toBe('connected');
  tap('Close');
  expect(screen.getByText('Live · 1 guest connected')).toBeVisible();
});

it('shows requests one at a time, and tells a declined guest', async () => {
  const { requestJoin } = await renderHost();
  const peer = await requestJoin('Ada');
  await requestJoin('Kofi');
  expect(screen.getByText('1 more waiting')).toBeVisible();

  await tapAndDeliver('Decline Ada');
  expect(peer.guest.getStatus().join.problem).toBe('declined');
  expect(screen.getByText('Kofi wants to join')).toBeVisible();
});

it('removes a guest', async () => {
  const peer = await (await renderHost()).admitGuest('Ada');
  tap('Remove Ada');
  await tapAndDeliver('Remove');
  expect(peer.guest.getStatus().session.state).toBe('removed');
  expect(screen.getByText(/^Nobody yet/)).toBeVisible();
});

it('keeps the display on, also on Home, until hosting stops', async () => {
  const { services, admitGuest } = await renderHost();
  const peer = await admitGuest('Ada');
  tap('Back to scores');
  tap('Back');
  expect(services.keepAwake.getLockCount()).toBe(1);

  tap(/^Live/);
  tap(/^Live/);
  tap('Stop');
  await tapAndDeliver('Stop hosting');
  tap('Back');
  expect(services.keepAwake.getLockCount()).toBe(0);
  expect(peer.guest.getStatus().session.state).toBe('hostStopped');
});

it('names the disconnected guests before the game ends', async () => {
  const { admitGuest } = await renderHost();
  await admitGuest('Kofi');
  await turnWifiOff((await admitGuest('Ada')).connectivity);
  tap('Back to scores');
  expect(screen.getByText('Live · 1 of 2 guests connected')).toBeVisible();

  tap('Menu');
  tap('End game');
  expect(screen.getByText(/^Ada is disconnected/)).toBeOnTheScreen();
});

it('resumes hosting after a restart', async () => {
  const { services, admitGuest } = await renderHost();
  const peer = await admitGuest('Ada');
  await restartApp(services);
  await runAndDeliver(() => undefined);
  await runAndDeliver(() => peer.guest.retryConnection());
  expect(screen.getByText('Live · 1 guest connected')).toBeVisible();
});

it('offers Bluetooth when there is no Wi-Fi', async () => {
  await renderHostSetup({ hasWifi: false });
  await tapAndDeliver('Start hosting');
  expect(screen.getByText('No Wi-Fi')).toBeVisible();

  await tapAndDeliver('Use Bluetooth');
  expect(screen.getByText('Visible nearby as')).toBeVisible();
});

it('asks before a change of transport disconnects the guests', async () => {
  const peer = await (await renderHost()).admitGuest('Ada');
  tap('Bluetooth', 'radio');
  expect(peer.guest.getStatus().session.state).toBe('connected');

  await tapAndDeliver('Switch');
  expect(screen.getByText('Visible nearby as')).toBeVisible();
});

it('requires a name to host', async () => {
  await renderHostSetup();
  typeText('Your name', ' ');
  await tapAndDeliver('Start hosting');
  expect(screen.getByText('Enter a name.')).toBeVisible();
});
