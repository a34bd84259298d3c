import { screen } from '@testing-library/react-native';

import { renderApp, renderGame, tap } from '../../../test/support/renderApp';

it.each([
  { game: 'Any game', expectedRows: ['Ravi is 1st: 84', 'Jonas is 3rd: 61'] },
  { game: 'Golf', expectedRows: ['Birdie: −1', 'Par: E'] },
  { game: 'Yahtzee', expectedRows: [/^Upper bonus: \+35\. For 63 /, /^Full house: 25\./] },
  { game: 'Farkle', expectedRows: ['Single 5: 50', 'Two triplets: 2,500'] },
  { game: 'Phase 10', expectedRows: ['Numbers 10 to 12: 10', /^Wild: 25\./] },
  { game: 'UNO', expectedRows: [/^Draw Two: 20\./, /^Wild Draw Four: 50\./] },
  { game: 'Qwixx', expectedRows: ['Green runs from 12 to 2', '12 marks: 78'] },
])('the $game guide shows its point values', async ({ game, expectedRows }) => {
  await renderApp();
  tap('Rules');
  tap(`${game} rules`);
  for (const name of expectedRows) expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

it('states the trademarks on the list', async () => {
  await renderApp();
  tap('Rules');
  expect(screen.getByText(/trademarks of their owners.*not affiliated/)).toBeOnTheScreen();
});

it('does not repeat the trademarks in a guide', async () => {
  await renderApp();
  tap('Rules');
  tap('Yahtzee rules');
  expect(screen.getByRole('heading', { name: 'The Joker rule' })).toBeOnTheScreen();
  expect(screen.queryByText(/trademark/)).toBeNull();
});

it('opens the guide of the current game from a score screen', async () => {
  await renderGame();
  tap('Menu');
  tap('Rules');
  expect(screen.getByRole('heading', { name: 'How to keep score' })).toBeOnTheScreen();
});
