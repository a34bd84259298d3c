import { screen } from '@testing-library/react-native';

import { createRemoteWriter } from '../../../test/support/createRemoteWriter';
import { createGame } from '../../../test/support/createTestStores';
import { renderApp, renderGame, tap } from '../../../test/support/renderApp';
import { commitMarks, getSelectedTab } from '../../../test/support/sheetActions';
import { createQwixxMarkChanges } from '../../scoring/games/qwixx/sheet';

const FIVE_MARKS = [2, 4, 6, 8, 10];

function renderQwixx(...rows) {
  return renderGame({ type: 'qwixx' }, (stores, gameId) =>
    rows.forEach((row) => commitMarks(stores, gameId, row)),
  );
}

function getCell(name) {
  return screen.getByRole('checkbox', { name });
}

it('marks a skipped number only after confirmation', async () => {
  await renderQwixx({ seat: 0, row: 'red', numbers: [7] });
  tap('Red 4, skipped', 'checkbox');
  tap('Cancel');
  expect(getCell('Red 4, skipped')).not.toBeChecked();

  tap('Red 4, skipped', 'checkbox');
  tap('Mark it');
  expect(getCell('Red 4')).toBeChecked();
});

it('refuses a lock before five marks and names the rule', async () => {
  await renderQwixx();
  tap('Green lock, needs five marks', 'checkbox');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Mark five numbers in the green row before the 2 and its lock.',
  );
});

it('sets and clears the last number and the lock together', async () => {
  await renderQwixx({ seat: 0, row: 'red', numbers: FIVE_MARKS });
  tap('Red lock', 'checkbox');
  expect(getCell('Red 12')).toBeChecked();
  tap('Red 12', 'checkbox');
  expect(getCell('Red lock')).not.toBeChecked();
});

it('accepts a simultaneous lock of a row that another player closed', async () => {
  await renderQwixx(
    { seat: 0, row: 'red', numbers: FIVE_MARKS },
    { seat: 1, row: 'red', numbers: [...FIVE_MARKS, 12] },
  );
  expect(screen.getByRole('img', { name: 'Red row, 15 points, Closed' })).toBeVisible();
  tap('Red lock, row closed', 'checkbox');
  tap('Mark it');
  expect(screen.getByRole('img', { name: 'Red row, 28 points, Locked' })).toBeVisible();
});

it('keeps a mark that another phone makes while its confirmation is open', async () => {
  const writeRemotely = createRemoteWriter();
  await renderQwixx({ seat: 0, row: 'red', numbers: [7] });
  tap('Red 4, skipped', 'checkbox');
  writeRemotely((state) => createQwixxMarkChanges(state, { seat: 0, row: 'red', number: 4 }));
  tap('Mark it');
  expect(getCell('Red 4')).toBeChecked();
});

it('marks the selected player', async () => {
  await renderQwixx();
  tap(/^Mia/, 'tab');
  tap('Blue 9', 'checkbox');
  expect(getSelectedTab()).toHaveAccessibleName('Mia, 1, leading');
});

it('returns to the player whose mark is undone', async () => {
  await renderQwixx();
  tap(/^Mia/, 'tab');
  tap('Blue 9', 'checkbox');
  tap(/^Ravi/, 'tab');
  tap('Undo');
  expect(getSelectedTab()).toHaveAccessibleName('Mia, 0');
});

it('asks to end the game at the fourth penalty, which can then be removed', async () => {
  await renderQwixx();
  tap('Penalty 4', 'checkbox');
  expect(screen.getByText('Last roll! Has everyone marked it?')).toBeVisible();
  tap('Keep playing');
  tap('Penalty 4', 'checkbox');
  expect(getSelectedTab()).toHaveAccessibleName('Ravi, −15');
});

it('disables the cells of a finished game', async () => {
  await renderApp((stores) => {
    const gameId = createGame(stores, { type: 'qwixx' });
    commitMarks(stores, gameId, { seat: 0, row: 'red', numbers: [3, 5] });
    stores.games.finishGame(gameId);
  });
  tap(/^History/);
  tap(/Ravi won with 3/);
  expect(screen.queryAllByRole('checkbox', { disabled: false })).toEqual([]);
  expect(getCell('Red 5')).toBeChecked();
});
