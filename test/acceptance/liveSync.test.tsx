import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { App } from '../../src/App';
import { openStores } from '../../src/store/openStores';
import { createGame } from '../support/createTestStores';
import { readJoinCode } from '../support/multiplayer';
import { createLoopbackConnectivity } from '../sync/loopbackConnectivity';

let timeStamp = 0;

async function tapButtons(phone, ...names) {
  for (const name of names) {
    const button = await phone.findByRole('button', { name }, { timeout: 30_000 });
    timeStamp += 1000;
    fireEvent.press(button, { timeStamp, nativeEvent: { pageX: 0, pageY: 0 } });
  }
}

it('acceptance 11: a guest joins by code, and its entry appears on the host within 2 s', async () => {
  const hostServices = await createFakeServices({ connectivity: createLoopbackConnectivity() });
  const guestServices = await createFakeServices({ connectivity: createLoopbackConnectivity() });
  createGame(await openStores(hostServices), { names: ['Ravi', 'Mia'] });
  // One tree holds both apps, because fireEvent reaches only the latest rendered tree.
  render(
    <View>
      <View testID="host">
        <App services={hostServices} />
      </View>
      <View testID="guest">
        <App services={guestServices} />
      </View>
    </View>,
  );
  const host = within(screen.getByTestId('host'));
  const guest = within(screen.getByTestId('guest'));

  await tapButtons(host, /^Resume/, 'Menu', 'Play together', 'Start hosting');
  const joinCode = await readJoinCode(host);
  await tapButtons(host, 'Back to scores');
  await tapButtons(guest, 'Join');
  fireEvent.changeText(guest.getByLabelText('Join code'), joinCode);
  fireEvent.changeText(guest.getByLabelText('Your name'), 'Mia');
  await tapButtons(guest, 'Ask to join');
  await tapButtons(host, 'Let in Mia');

  await tapButtons(guest, 'Add round', '4', '2', 'Done');
  expect(await host.findByLabelText('Mia’s total, 42', {}, { timeout: 2000 })).toBeVisible();
});
