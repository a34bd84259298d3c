import { screen } from '@testing-library/react-native';

import { renderGame, tap } from '../support/renderApp';
import { commitBoxes, enterBox } from '../support/sheetActions';

it('acceptance 3: upper boxes that total 63 show the bonus of 35', async () => {
  await renderGame({ type: 'yahtzee' }, (stores, gameId) =>
    commitBoxes(stores, gameId, 0, { ones: 3, twos: 6, threes: 9, fours: 12, fives: 15 }),
  );
  tap(/^Ravi/, 'tab');
  expect(screen.getByText('18 more for +35')).toBeVisible();

  enterBox('Sixes', 18);
  tap(/^Ravi/, 'tab');
  expect(screen.getByText('Bonus +35')).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Ravi, 98, leading' })).toBeVisible();
});

it('acceptance 4: a second Yahtzee adds 100 to the total', async () => {
  await renderGame({ type: 'yahtzee' });
  enterBox('Yahtzee', 50);
  tap(/^Ravi/, 'tab');
  tap('Increase Yahtzee bonus');
  expect(screen.getByText('+100 so far')).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Ravi, 150, leading' })).toBeVisible();
});
