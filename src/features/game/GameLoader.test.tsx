import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createGame } from '../../../test/support/createTestStores';
import { renderApp, tap } from '../../../test/support/renderApp';

it('opens a game on a retry after its read failed', async () => {
  const services = await createFakeServices();
  await renderApp((stores) => {
    createGame(stores);
    services.sqlite.failStatements(/from "round_entries"/);
  }, services);
  tap(/^Resume/);
  services.sqlite.clearFailures();
  tap('Try again');
  expect(screen.getByRole('button', { name: 'Add round' })).toBeVisible();
});
