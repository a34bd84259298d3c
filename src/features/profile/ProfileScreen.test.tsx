import { screen } from '@testing-library/react-native';

import {
  createCompleteRound,
  createCustomGame,
  createGolfRound,
  seedGames,
} from '../../../test/statistics/statisticsFixtures';
import { getImage, renderApp, tap, typeText } from '../../../test/support/renderApp';

const WIN = createCustomGame([80, 10]);
const LOSS = createCustomGame([10, 20]);

async function openTrophyRoom(games) {
  await renderApp((stores) => seedGames(stores, games));
  tap(/^Players/);
  tap(/^Mia,/);
}

it('invites a new player to pick a game', async () => {
  await openTrophyRoom([]);
  expect(screen.getByText('Room for a first trophy')).toBeOnTheScreen();
  expect(getImage('win rate, no data')).toBeOnTheScreen();
  tap('Pick a game');
  expect(screen.getByRole('heading', { name: 'Scorekeeper' })).toBeOnTheScreen();
});

it('shows wins, streaks, the record per game and the record per opponent', async () => {
  await openTrophyRoom([WIN, WIN, LOSS, WIN, createCustomGame([5])]);
  expect(getImage('5 games')).toBeOnTheScreen();
  expect(getImage('75% win rate')).toBeOnTheScreen();
  expect(getImage('1 win current streak')).toBeOnTheScreen();
  expect(getImage('2 wins longest streak')).toBeOnTheScreen();
  expect(getImage('Rummy, 75% win rate, 3 wins in 4 games · 1 solo')).toBeOnTheScreen();
  expect(getImage('Against Ravi, 3 ahead, 1 behind, Up by 2')).toBeOnTheScreen();
});

it('shows a dash and what to record where a figure has no data', async () => {
  await openTrophyRoom([createCustomGame([5], { target: 100 })]);
  expect(screen.queryByText(/%|NaN/)).toBeNull();
  expect(screen.getByText('Play against someone for a win rate.')).toBeOnTheScreen();
  expect(getImage('Best in Rummy: none yet. Play to the end.')).toBeOnTheScreen();
  expect(getImage('fairways, no data')).toBeOnTheScreen();
  expect(screen.getByText(/^Finish a round with strokes, putts/)).toBeOnTheScreen();
});

it('shows golf averages per 18 holes, both bests and the trend', async () => {
  const partialRound = createGolfRound(18, [{ putts: 2 }, { putts: 1 }, { putts: 2 }]);
  await openTrophyRoom([createCompleteRound(18, 9), createCompleteRound(9, 2), partialRound]);
  expect(getImage('+6.6 average to par per 18')).toBeOnTheScreen();
  expect(getImage('30.0 average putts per 18')).toBeOnTheScreen();
  expect(getImage('Chart of score to par, oldest round first: +9, +4')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Best in Golf, 18 holes: 81' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Best in Golf, 9 holes: 38' })).toBeOnTheScreen();
});

it('drops a best score when its game is reopened', async () => {
  await openTrophyRoom([WIN, LOSS]);
  tap('Best in Rummy: 80');
  tap(/^Reopen/);
  tap('Reopen game');
  tap('Back');
  tap(/^Players/);
  tap(/^Mia,/);
  expect(screen.getByRole('button', { name: 'Best in Rummy: 10' })).toBeOnTheScreen();
  expect(getImage('0% win rate')).toBeOnTheScreen();
});

it('shows the remaining games on request', async () => {
  await openTrophyRoom([...'ABCDEF'].map((title) => createCustomGame([2, 1], { title })));
  expect(screen.queryByRole('img', { name: /^A, 100% win rate/ })).toBeNull();
  tap('Show 2 more games');
  expect(getImage(/^A, 100% win rate/)).toBeOnTheScreen();
});

it('shows a new name at once', async () => {
  await openTrophyRoom([WIN]);
  tap('Edit Mia');
  typeText('Name', 'Amelia');
  tap('Save');
  expect(screen.getByRole('heading', { name: 'Amelia' })).toBeOnTheScreen();
  expect(screen.getByText('Amelia won with 80')).toBeOnTheScreen();
});

it('returns to Players after the player is deleted', async () => {
  await openTrophyRoom([WIN]);
  tap('Edit Mia');
  tap('Delete');
  tap('Delete player');
  expect(screen.getByRole('heading', { name: 'Players' })).toBeOnTheScreen();
  expect(screen.queryByText('Mia')).toBeNull();
});
