import { screen } from '@testing-library/react-native';

import {
  addPlayers,
  getImage,
  pressKeys,
  renderApp,
  restartApp,
  tap,
  tapAgainQuickly,
} from '../../../test/support/renderApp';
import { renderRoundGame } from '../../../test/support/roundEntries';

/** Renders a game of Ravi and Mia after they have banked `turnPoints` in turn. */
function renderFarkle(...turnPoints) {
  const entries = turnPoints.map((points, index) => ({
    seat: index % 2,
    round: Math.floor(index / 2) + 1,
    points,
    meta: {},
  }));
  return renderRoundGame({ type: 'farkle' }, entries);
}

it('starts with the chosen threshold and target', async () => {
  await renderApp();
  tap(/^Farkle/);
  tap('1,000', 'radio');
  tap('Decrease target');
  addPlayers(['Ravi', 'Mia']);
  tap('Start');
  expect(screen.getByText('First to 9,500 · 1,000 to get on')).toBeVisible();
});

it('counts every rapid tap on a chip', async () => {
  await renderFarkle();
  tap('Add 100');
  tapAgainQuickly('Add 100');
  expect(getImage('Ravi’s turn, 200, 100 + 100, 300 more to get on')).toBeVisible();
});

it('removes the last chip', async () => {
  await renderFarkle();
  tap('Add 100');
  tap('Add 500');
  tap('Remove last amount');
  expect(getImage(/^Ravi’s turn, 100,/)).toBeVisible();
});

it('records one Farkle for a double tap', async () => {
  await renderFarkle();
  tap('Add 300');
  tap('Farkle');
  tapAgainQuickly('Farkle');
  expect(getImage(/^Mia’s turn, 0, Ravi farkled/)).toBeVisible();
});

it('restores the chips when a Farkle is undone', async () => {
  await renderFarkle();
  tap('Add 300');
  tap('Farkle');
  tap('Undo');
  expect(getImage(/^Ravi’s turn, 300/)).toBeVisible();
});

it('keeps unbanked points across a restart', async () => {
  const { services } = await renderFarkle(500);
  tap('Add 1,000');
  await restartApp(services);
  tap(/^Resume/);
  expect(getImage(/^Mia’s turn, 1,000/)).toBeVisible();
});

it('keeps the chips and the turn when a bank cannot be stored', async () => {
  const { services } = await renderFarkle();
  tap('Add 500');
  services.sqlite.failStatements(/round_entries/);
  tap('Bank 500');
  expect(screen.getByRole('alert')).toBeVisible();
  expect(getImage(/^Ravi’s turn, 500/)).toBeVisible();
});

it('refuses an amount that is not a multiple of 50 and keeps it for correction', async () => {
  await renderFarkle();
  tap('Other amount');
  pressKeys(75);
  tap('Add');
  expect(screen.getByText('A banked turn is 50 points or more, in steps of 50.')).toBeVisible();

  pressKeys(0);
  tap('Add');
  expect(getImage(/^Ravi’s turn, 750/)).toBeVisible();
});

it('recalculates later turns when the entry turn is lowered below the threshold', async () => {
  await renderFarkle(500, 600, 200);
  tap('Turns');
  tap('Ravi, round 1, 500');
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  pressKeys(450);
  tap('Done');
  expect(getImage('Ravi’s total, 0')).toBeVisible();
});

it('returns the turn to a player whose last turn is deleted', async () => {
  await renderFarkle(500, 600);
  tap('Turns');
  tap('Mia, round 1, 600');
  tap('Delete');
  tap('Close');
  expect(getImage(/^Mia’s turn, 0/)).toBeVisible();
});

it('does not open a turn that has not been reached', async () => {
  await renderFarkle();
  tap('Turns');
  tap('Mia, round 1, empty');
  expect(screen.getByText('It is Ravi’s turn.')).toBeVisible();
});

it('states the score to beat in the final round', async () => {
  await renderFarkle(9800, 10_000);
  expect(screen.getByText('Final round — beat 10,000')).toBeVisible();
});

it('asks to end after the final round', async () => {
  await renderFarkle(9800, 10_000);
  tap('Add 300');
  tap('Bank 300');
  expect(screen.getByText('Target reached — end game?')).toBeVisible();
});

it('lists the best turn in the results', async () => {
  await renderFarkle(9800, 10_000);
  tap('Add 300');
  tap('Bank 300');
  tap('End game');
  expect(getImage('Ravi, best turn 9,800, 0 Farkles')).toBeVisible();
});

it('keeps an amount with its turn when another phone saves that turn', async () => {
  const { receiveEntry } = await renderFarkle();
  tap('Other amount');
  pressKeys(750);
  receiveEntry({ seat: 0, round: 1, points: 500, meta: {} });
  tap('Add');
  expect(getImage(/^Mia’s turn, 0/)).toBeVisible();

  tap('Use 750');
  expect(getImage('Ravi, 1st, gold, 750')).toBeVisible();
});
