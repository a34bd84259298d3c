import { screen } from '@testing-library/react-native';

import { commitRounds, createGame } from '../support/createTestStores';
import { pressKeys, renderApp, renderGame, tap, typeText } from '../support/renderApp';

/** Taps `buttonName` while the disk is full, expects the message, and frees the disk. */
function expectFailedTap({ sqlite }, buttonName) {
  sqlite.failStatements(/^commit$/i);
  tap(buttonName);
  expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
  sqlite.clearFailures();
}

it('keeps a typed score that could not be saved, and saves it on a retry', async () => {
  const services = await renderGame({ names: ['Ravi'] });
  tap('Add round');
  pressKeys(42);

  expectFailedTap(services, 'Done');
  tap('Done');

  expect(screen.getByRole('img', { name: /^Ravi, .*42$/ })).toBeOnTheScreen();
});

it('stays on New Game when the game could not be created, and starts on a retry', async () => {
  const services = await renderApp();
  tap(/^Any game/);
  typeText('New player’s name', 'Ravi');
  tap('Add');

  expectFailedTap(services, 'Start');
  tap('Start');

  expect(screen.getByRole('button', { name: 'Add round' })).toBeOnTheScreen();
});

it('keeps a game open that could not be finished, and finishes it on a retry', async () => {
  const services = await renderGame({}, (stores, id) => commitRounds(stores, id, [[25, 40]]));
  tap('Menu');
  tap('End game');

  expectFailedTap(services, 'Finish');
  tap('Finish');

  expect(screen.getByRole('heading', { name: 'Results' })).toBeOnTheScreen();
});

it('keeps a game that could not be deleted, and deletes it on a retry', async () => {
  const services = await renderApp((stores) => createGame(stores, { title: 'Hearts' }));
  tap(/^History/);
  tap('Delete Hearts');

  expectFailedTap(services, 'Delete game');
  tap('Delete game');

  expect(screen.getByText('No games yet')).toBeOnTheScreen();
});
