import { screen } from '@testing-library/react-native';

import { commitRounds, createGame } from '../../../test/support/createTestStores';
import { renderApp, tap, typeText } from '../../../test/support/renderApp';

async function renderEditForm() {
  await renderApp((stores) => {
    const gameId = createGame(stores);
    commitRounds(stores, gameId, [[25, 40]]);
    stores.games.finishGame(gameId);
  });
  tap(/^Players/);
  tap('Edit Ravi');
}

it('lists a renamed player with their game count', async () => {
  await renderEditForm();
  typeText('Name', 'Ravindra');
  tap('Save');
  expect(screen.getByRole('button', { name: 'Ravindra, 1 game played' })).toBeVisible();
});

it('refuses a name over 24 characters', async () => {
  await renderEditForm();
  typeText('Name', 'x'.repeat(25));
  tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/24/);
});

it('asks before it discards a typed name', async () => {
  await renderEditForm();
  typeText('Name', 'Ravindra');
  tap('Close');
  expect(screen.getByRole('heading', { name: 'Discard what you typed?' })).toBeVisible();
});

it('deletes a player after confirmation', async () => {
  await renderEditForm();
  tap('Delete');
  tap('Delete player');
  tap('Back');
  expect(screen.getByRole('button', { name: 'Players, 1 player' })).toBeVisible();
});
