import { screen } from '@testing-library/react-native';

import { addPlayers, renderApp, tap } from '../support/renderApp';

it('acceptance 5: a first bank of 300 leaves the total at 0, and a bank of 500 counts', async () => {
  await renderApp();
  tap(/^Farkle/);
  tap('500', 'radio');
  addPlayers(['Ravi', 'Mia']);
  tap('Start');
  tap('Add 300');
  tap('Bank 300');
  expect(screen.getByRole('img', { name: 'Ravi, 0, needs 500' })).toBeVisible();
  expect(screen.getByText('300 is under 500, so Ravi scored 0')).toBeVisible();

  tap('Farkle');
  tap('Add 500');
  tap('Bank 500');
  expect(screen.getByRole('img', { name: 'Ravi, 1st, gold, 500' })).toBeVisible();
});
