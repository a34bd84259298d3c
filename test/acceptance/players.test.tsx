import { screen } from '@testing-library/react-native';

import { createPlayers } from '../support/createTestStores';
import { renderApp, tap, typeText } from '../support/renderApp';

function addPlayer(name) {
  tap('Add player');
  typeText('Name', name);
  tap('Save');
}

it('acceptance 1: Players shows an empty message on a fresh install', async () => {
  await renderApp();
  tap(/^Players/);
  expect(screen.getByText('No players yet')).toBeVisible();
});

it('acceptance 1: an added player is listed', async () => {
  await renderApp();
  tap(/^Players/);
  addPlayer('Ravi');
  expect(screen.getByRole('button', { name: 'Ravi, No games yet' })).toBeVisible();
});

it('acceptance 1: a duplicate name is refused', async () => {
  await renderApp((stores) => createPlayers(stores, ['Ravi']));
  tap(/^Players/);
  addPlayer('Ravi');
  expect(screen.getByRole('alert')).toHaveTextContent(/already/);
});
