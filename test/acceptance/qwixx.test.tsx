import { screen } from '@testing-library/react-native';

import { renderGame, tap } from '../support/renderApp';

it('acceptance 6: five red marks score 15, and two penalties take 10 off the total', async () => {
  await renderGame({ type: 'qwixx' });
  for (const number of [2, 4, 5, 7, 9]) tap(`Red ${number}`, 'checkbox');
  expect(screen.getByRole('tab', { name: 'Ravi, 15, leading' })).toBeVisible();

  tap('Penalty 1', 'checkbox');
  tap('Penalty 2', 'checkbox');
  expect(screen.getByRole('img', { name: 'Red row, 15 points' })).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Ravi, 5, leading' })).toBeVisible();
});
