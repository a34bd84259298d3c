import {
  createGame,
  createPlayers,
  createTestStores,
  getState,
} from '../../test/support/createTestStores';
import { openStores } from './openStores';

async function createStoresWithGame() {
  const stores = await createTestStores();
  const gameId = createGame(stores, { names: ['Ravi', 'Mia'] });
  return { stores, gameId, raviId: getState(stores, gameId).players[0].playerId };
}

it('refuses a name that differs only in case', async () => {
  const stores = await createTestStores();
  createPlayers(stores, ['Émile']);
  expect(stores.players.createPlayer({ name: ' éMILE ', color: '#5AB4FF' }).ok).toBe(false);
});

it('frees the name of a deleted player', async () => {
  const { stores, raviId } = await createStoresWithGame();
  stores.players.deletePlayer(raviId);
  expect(stores.players.createPlayer({ name: 'Ravi', color: '#5AB4FF' }).ok).toBe(true);
});

it('keeps the name of a deleted player in past games', async () => {
  const { stores, gameId, raviId } = await createStoresWithGame();
  stores.players.deletePlayer(raviId);
  expect(getState(await openStores(stores.services), gameId).players[0].displayName).toBe('Ravi');
});

it('shows a new name and color in an open game', async () => {
  const { stores, gameId, raviId } = await createStoresWithGame();
  stores.players.updatePlayer(raviId, { name: 'Ravindra', color: '#B5DC4E' });
  expect(getState(stores, gameId).players[0]).toMatchObject({
    displayName: 'Ravindra',
    color: '#B5DC4E',
  });
});

it('keeps the color of a seat when another seat has the new color', async () => {
  const { stores, gameId, raviId } = await createStoresWithGame();
  stores.players.updatePlayer(raviId, { name: 'Ravi', color: '#5AB4FF' });
  expect(getState(stores, gameId).players[0].color).toBe('#FF7A66');
});

it('returns a failure when the existing names cannot be read', async () => {
  const stores = await createTestStores();
  stores.services.sqlite.failStatements(/^select/);
  expect(stores.players.createPlayer({ name: 'Ravi', color: '#5AB4FF' })).toMatchObject({
    failure: { code: 'writeFailed' },
  });
});
