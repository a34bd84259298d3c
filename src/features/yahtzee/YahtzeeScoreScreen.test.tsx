import { screen } from '@testing-library/react-native';

import { createRemoteWriter } from '../../../test/support/createRemoteWriter';
import { renderApp, renderGame, tap } from '../../../test/support/renderApp';
import { createGame } from '../../../test/support/createTestStores';
import { commitBoxes, enterBox, getSelectedTab } from '../../../test/support/sheetActions';
import { createYahtzeeBoxChanges } from '../../scoring/games/yahtzee/sheet';

const ALL_BUT_CHANCE = {
  ...{ ones: 0, twos: 0, threes: 0, fours: 0, fives: 0, sixes: 0, threeOfAKind: 0 },
  ...{ fourOfAKind: 0, fullHouse: 0, smallStraight: 0, largeStraight: 0, yahtzee: 50 },
};

function renderYahtzee(...sheets) {
  return renderGame({ type: 'yahtzee' }, (stores, gameId) =>
    sheets.forEach((values, seat) => commitBoxes(stores, gameId, seat, values)),
  );
}

it('offers only the legal values of a box', async () => {
  await renderYahtzee();
  tap('Fours, empty');
  const labels = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['0', '4', '8', '12', '16', '20']);
});

it('advances the turn after an entry', async () => {
  await renderYahtzee();
  enterBox('Fours', 12);
  expect(getSelectedTab()).toHaveAccessibleName('Mia, 0, to play');
  expect(screen.getByText('+12')).toBeVisible();
});

it('returns to the player whose entry is undone', async () => {
  await renderYahtzee();
  enterBox('Fours', 12);
  tap('Undo');
  expect(getSelectedTab()).toHaveAccessibleName('Ravi, 0, to play');
});

it('stays on a corrected sheet, where a 50 changed to 0 removes the bonus', async () => {
  await renderYahtzee({ yahtzee: 50, chance: 20 });
  tap(/^Ravi/, 'tab');
  tap('Increase Yahtzee bonus');
  enterBox('Yahtzee', 0);
  expect(getSelectedTab()).toHaveAccessibleName('Ravi, 20, leading');
  expect(screen.getByRole('button', { name: 'Increase Yahtzee bonus' })).toBeDisabled();
});

it('clears a box', async () => {
  await renderYahtzee({ twos: 0 }, { twos: 4 });
  tap('Twos, 0');
  tap('Clear');
  expect(screen.getByRole('button', { name: 'Twos, empty' })).toBeVisible();
});

it('keeps the value sheet open when the write fails', async () => {
  const { sqlite } = await renderYahtzee();
  sqlite.failStatements(/insert/i);
  enterBox('Fours', 12);
  expect(screen.getByRole('alert')).toBeVisible();
  expect(screen.getByText('Fours for Ravi')).toBeVisible();
});

it('keeps an entry on its player when another phone takes that turn', async () => {
  const writeRemotely = createRemoteWriter();
  await renderYahtzee();
  tap('Fours, empty');
  writeRemotely((state) => createYahtzeeBoxChanges(state, 0, 'ones', 3));
  tap('12', 'radio');
  expect(screen.getByRole('tab', { name: 'Ravi, 15, leading' })).toBeVisible();
});

it('accepts a last bonus in the value sheet before it asks to end the game', async () => {
  await renderYahtzee({ ...ALL_BUT_CHANCE, chance: 30 }, ALL_BUT_CHANCE);
  tap('Chance, empty');
  tap('Increase Yahtzee bonus');
  tap('25', 'radio');
  expect(screen.getByText('All boxes filled — end game?')).toBeVisible();
  expect(screen.getByText('Mia leads with 175.')).toBeVisible();
});

it('opens a finished game on the winner, with only the tabs and the table enabled', async () => {
  await renderApp((stores) => {
    const gameId = createGame(stores, { type: 'yahtzee' });
    commitBoxes(stores, gameId, 0, { sixes: 12 });
    commitBoxes(stores, gameId, 1, { sixes: 24 });
    stores.games.finishGame(gameId);
  });
  tap(/^History/);
  tap(/Mia won with 24/);
  expect(screen.getByRole('button', { name: 'Sixes, 24' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Increase Yahtzee bonus' })).toBeNull();

  tap(/^Ravi/, 'tab');
  expect(screen.getByRole('button', { name: 'Sixes, 12' })).toBeDisabled();
  tap('All players');
  expect(screen.getByRole('img', { name: 'Mia, Sixes, 24' })).toBeVisible();
});
