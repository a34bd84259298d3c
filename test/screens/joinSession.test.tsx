import { screen } from '@testing-library/react-native';

import { encodeFrame } from '../../src/sync/transport/framing';
import { renderJoin, runAndDeliver, submitJoinCode, tapAndDeliver } from '../support/multiplayer';
import { tap, typeText } from '../support/renderApp';

it('accepts a code with lower case, separators and look-alike letters', async () => {
  await renderJoin();
  typeText('Join code', 'o4b - il g');
  expect(screen.getByLabelText('Join code')).toHaveDisplayValue('04B11G');
});

it('reports an incomplete code, a missing name and an unknown code beside their fields', async () => {
  await renderJoin();
  await submitJoinCode('04B');
  expect(screen.getByText('Enter all 6 characters.')).toBeVisible();
  await submitJoinCode('04BJNH', '');
  expect(screen.getByText('Enter a name.')).toBeVisible();
  await submitJoinCode('04BJNH');
  expect(screen.getByText('No game found with that code')).toBeVisible();
});

it('withdraws the request on Cancel and keeps the code', async () => {
  const { joinCode, getSession } = await renderJoin();
  await submitJoinCode(joinCode);
  expect(screen.getByText('Waiting for the host')).toBeVisible();

  await tapAndDeliver('Cancel');
  expect(getSession().requests).toEqual([]);
  expect(screen.getByLabelText('Join code')).toHaveDisplayValue(joinCode);
});

it('withdraws the request on Back', async () => {
  const { joinCode, getSession } = await renderJoin();
  await submitJoinCode(joinCode);
  await tapAndDeliver('Back');
  expect(getSession().requests).toEqual([]);
});

it('reports a declined request', async () => {
  const { joinCode, peer, getSession } = await renderJoin();
  await submitJoinCode(joinCode);
  await runAndDeliver(() => peer.host.declineRequest(getSession().requests[0].id));
  expect(screen.getByText('The host declined')).toBeVisible();
});

it('reports a full session', async () => {
  const { joinCode, createPeer, approveRequest } = await renderJoin();
  for (const name of 'ABCDEFG') {
    const { guest } = await createPeer(name);
    await runAndDeliver(() => void guest.joinSession({ kind: 'wifi', joinCode }, name));
    await approveRequest();
  }
  await submitJoinCode(joinCode);
  expect(screen.getByText('This game is full')).toBeVisible();
});

it('says which phone needs an update', async () => {
  const { createPeer } = await renderJoin();
  const listener = await (
    await createPeer('newer')
  ).transports.wifi.listen({
    label: 'Ada',
    onConnection: (connection) =>
      connection.send(encodeFrame(JSON.stringify({ v: 2, kind: 'wait' }))),
    onLost: () => undefined,
  });
  await submitJoinCode(listener.getAddress().joinCode);
  expect(screen.getByText('Update this phone’s app')).toBeVisible();
  await listener.close();
});

it('joins a nearby host over Bluetooth when there is no Wi-Fi', async () => {
  const conditions = { hasWifi: false };
  const { approveRequest } = await renderJoin({ transport: 'bluetooth', conditions });
  await submitJoinCode('04BJNG');
  expect(screen.getByText('No Wi-Fi')).toBeVisible();

  tap('Use Bluetooth');
  expect(screen.getByText('Looking for games…')).toBeVisible();
  await screen.findByText('Nearby games', {}, { timeout: 10_000 });
  await tapAndDeliver('Ask to join Ravi');
  await screen.findByText('Waiting for the host', {}, { timeout: 10_000 });
  await approveRequest();
  expect(await screen.findByText('Live with Ravi', {}, { timeout: 10_000 })).toBeVisible();
});

it('offers Settings after a denied permission', async () => {
  const { services } = await renderJoin({ conditions: { isBluetoothAllowed: false } });
  await tapAndDeliver('Bluetooth', 'radio');
  tap('Open Settings');
  expect(services.system.state.appSettingsOpenCount).toBe(1);
});

it('searches again once Bluetooth is on', async () => {
  const { services } = await renderJoin({ conditions: { bluetoothState: 'PoweredOff' } });
  await tapAndDeliver('Bluetooth', 'radio');
  expect(screen.getByText('Bluetooth is off')).toBeVisible();

  services.connectivity.setConditions({ bluetoothState: 'PoweredOn' });
  await tapAndDeliver('Try again');
  expect(screen.getByText('Looking for games…')).toBeVisible();
});
