import { fireEvent, screen } from '@testing-library/react-native';

import { commitRounds, createGame } from '../../../test/support/createTestStores';
import { renderApp, tap, typeText } from '../../../test/support/renderApp';

const FINISHED_ROW = 'Mia won with 40, Hearts';
const UNFINISHED_ROW = 'Ada leads with 9, Rummy · Unfinished · Round 2';

async function renderHistory() {
  await renderApp((stores) => {
    const heartsId = createGame(stores, { title: 'Hearts' });
    commitRounds(stores, heartsId, [[25, 40]]);
    stores.games.finishGame(heartsId);
    commitRounds(stores, createGame(stores, { title: 'Rummy', names: ['Ada', 'Jonas'] }), [[9, 2]]);
  });
  tap(/^History/);
}

const getRowNames = () =>
  screen.queryAllByRole('button', { name: / with / }).map((row) => row.props.accessibilityLabel);

it('leads each row with its result, newest first', async () => {
  await renderHistory();
  expect(getRowNames()).toEqual([UNFINISHED_ROW, FINISHED_ROW]);
});

it('groups the games of one day under one heading', async () => {
  await renderHistory();
  expect(screen.getAllByText('Today')).toHaveLength(1);
});

it('filters by type', async () => {
  await renderHistory();
  tap('Golf', 'radio');
  expect(screen.getByText('No games match')).toBeVisible();
});

it('searches by player', async () => {
  await renderHistory();
  typeText('Search', 'mia');
  expect(getRowNames()).toEqual([FINISHED_ROW]);
});

it('accepts no entry in a finished game', async () => {
  await renderHistory();
  tap(FINISHED_ROW);
  expect(screen.getByRole('button', { name: 'Mia, round 1, 40' })).toBeDisabled();
});

it('reopens a finished game after confirmation', async () => {
  await renderHistory();
  tap(FINISHED_ROW);
  tap('Reopen');
  tap('Reopen game');
  expect(screen.getByRole('button', { name: 'Mia, round 1, 40' })).toBeEnabled();
});

it('resumes an unfinished game', async () => {
  await renderHistory();
  tap(UNFINISHED_ROW);
  tap('Resume');
  expect(screen.getByRole('button', { name: 'Add round' })).toBeVisible();
});

it('deletes a game after confirmation', async () => {
  await renderHistory();
  tap('Delete Hearts');
  tap('Delete game');
  expect(getRowNames()).toEqual([UNFINISHED_ROW]);
});

it('loads the next page at the end of the list', async () => {
  await renderApp((stores) => {
    for (let index = 0; index < 60; index += 1) createGame(stores, { names: [`P${index}`] });
  });
  tap(/^History/);
  fireEvent(screen.getByLabelText('Games'), 'endReached');
  expect(screen.getByLabelText('Games').props.data).toHaveLength(60);
});
