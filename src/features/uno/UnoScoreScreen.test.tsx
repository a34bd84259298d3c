import { screen } from '@testing-library/react-native';

import { getImage, pressKeys, tap, tapAgainQuickly } from '../../../test/support/renderApp';
import { renderRoundGame } from '../../../test/support/roundEntries';

const RAVI_WIN = { seat: 0, round: 1, points: 120, meta: { unoWinner: true } };

const renderUno = (...entries) => renderRoundGame({ type: 'uno' }, entries);

it('gives the counted cards to the winner', async () => {
  await renderUno();
  tap('Score round 1');
  tap(/^Number 7/);
  tapAgainQuickly(/^Number 7/);
  tap(/^Reverse/);
  tap(/^Wild Draw Four/);
  tap(/^Mia/, 'tab');
  tap('Save');
  expect(getImage('Mia, 1st, gold, 84')).toBeVisible();
});

it('does not save a round without a winner', async () => {
  await renderUno();
  tap('Score round 1');
  tap(/^Number 7/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('passes the deal after a round', async () => {
  await renderUno();
  tap('Score round 1');
  tap(/^Number 7/);
  tap(/^Mia/, 'tab');
  tap('Save');
  expect(getImage('Mia deals')).toBeVisible();
});

it('moves the points when the winner of a saved round is changed', async () => {
  await renderUno(RAVI_WIN);
  tap('Ravi, round 1, 120');
  tap(/^Mia/, 'tab');
  tap('Save');
  expect(getImage('Mia’s total, 120')).toBeVisible();
  expect(getImage('Ravi’s total, 0')).toBeVisible();
});

it('refuses negative points in a new round', async () => {
  await renderUno(RAVI_WIN);
  tap('Mia, round 2, empty');
  tap('Type points');
  pressKeys('-5');
  tap('Save');
  expect(screen.getByText('A new UNO round scores 0 points or more.')).toBeVisible();
});

it('accepts negative points in a saved round', async () => {
  await renderUno(RAVI_WIN);
  tap('Ravi, round 1, 120');
  pressKeys('-125');
  tap('Save');
  expect(getImage('Ravi’s total, −5')).toBeVisible();
});

it('asks before it discards counted cards', async () => {
  await renderUno();
  tap('Score round 1');
  tap(/^Skip/);
  tap('Close');
  tap('Keep editing');
  expect(screen.getByRole('button', { name: 'Skip card, worth 20, 1 counted' })).toBeVisible();
});

it('asks to end when the target is lowered to a total', async () => {
  await renderUno(RAVI_WIN);
  tap('Menu');
  tap('Change target');
  pressKeys(120);
  tap('Done');
  expect(screen.getByText('Target reached — end game?')).toBeVisible();
});

it('offers a new round for the input when another phone saves the open one', async () => {
  const { receiveEntry } = await renderUno();
  tap('Score round 1');
  tap(/^Mia/, 'tab');
  tap(/^Skip/);
  receiveEntry(RAVI_WIN);
  expect(screen.getByText('Another phone gave this round to Ravi, with 120.')).toBeVisible();

  tap('New round');
  tap('Save');
  expect(screen.getByRole('button', { name: 'Ravi, round 1, 120' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Mia, round 2, 20' })).toBeVisible();
});
