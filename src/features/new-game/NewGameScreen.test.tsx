import { screen } from '@testing-library/react-native';

import { createGame, createPlayers } from '../../../test/support/createTestStores';
import { renderApp, tap, tapAgainQuickly, typeText } from '../../../test/support/renderApp';

async function renderRepeatGame(options = {}) {
  await renderApp((stores) => createGame(stores, options));
  tap(/^Any game, Cards/);
}

it('starts a repeat game in two taps', async () => {
  await renderRepeatGame({ title: 'Hearts', winMode: 'low' });
  tap('Start');
  expect(screen.getByText('Lowest wins · Ravi deals')).toBeVisible();
});

it('starts the first game of a type with the last players and the default options', async () => {
  await renderApp((stores) => createGame(stores, { target: 100 }));
  tap(/^UNO/);
  tap('Start');
  expect(screen.getByText('First to 500 · Ravi deals')).toBeVisible();
});

it('returns from the score screen to Home', async () => {
  await renderRepeatGame();
  tap('Start');
  tap('Back');
  expect(screen.getByRole('button', { name: 'History, 2 games' })).toBeVisible();
});

it('does not open the keypad on a double tap of Start', async () => {
  await renderRepeatGame();
  tap('Start');
  tapAgainQuickly('Add round');
  expect(screen.queryByRole('heading', { name: 'Round 1' })).toBeNull();
});

it('seats the players in the chosen order', async () => {
  await renderRepeatGame();
  tap('Move Mia up');
  tap('Start');
  expect(screen.getByRole('img', { name: 'Mia deals' })).toBeVisible();
});

it('includes a name that was typed but not added', async () => {
  await renderRepeatGame();
  typeText('New player’s name', 'Ada');
  tap('Start');
  expect(screen.getByRole('img', { name: 'Ada’s total, 0' })).toBeVisible();
});

it('restores the options of a recent title', async () => {
  await renderApp((stores) => {
    createGame(stores, { title: 'Hearts', target: 100 });
    createGame(stores, { title: 'Rummy', names: ['Ada'] });
  });
  tap(/^Any game, Cards/);
  tap('Hearts');
  expect(screen.getByRole('button', { name: 'Target, 100' })).toBeVisible();
});

it('does not select a ninth saved player', async () => {
  await renderApp((stores) => {
    createGame(stores, { names: [...'ABCDEFGH'] });
    createPlayers(stores, ['Ninth']);
  });
  tap(/^Any game, Cards/);
  tap('Add Ninth');
  expect(screen.getByText('8 of 8')).toBeVisible();
});

it('does not select a ninth player who is created on this screen', async () => {
  await renderRepeatGame({ names: [...'ABCDEFGH'] });
  typeText('New player’s name', 'Ninth');
  tap('Add');
  expect(screen.getByText('8 of 8')).toBeVisible();
});

it('names the minimum when there are too few players', async () => {
  await renderApp();
  tap(/^Yahtzee/);
  tap('Start');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least 2 players.');
});
