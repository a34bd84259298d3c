import { screen } from '@testing-library/react-native';

import { createGame } from '../../../../test/support/createTestStores';
import { commitPars, getGolfOptions } from '../../../../test/support/golfRounds';
import { renderApp, tap, typeText } from '../../../../test/support/renderApp';

async function openSetupAfterThreeRounds() {
  await renderApp((stores) => {
    const frontNine = { ...getGolfOptions('Oak Hollow'), names: ['Ravi'] };
    const backNine = { ...getGolfOptions('Oak Hollow', 9, 10), names: ['Mia'] };
    commitPars(stores, createGame(stores, frontNine), { 1: 5 });
    commitPars(stores, createGame(stores, backNine), { 10: 6 });
    commitPars(stores, createGame(stores, { ...getGolfOptions('Old Mill'), names: ['Ada'] }), {
      1: 3,
    });
  });
  tap(/^Golf/);
}

it('restores the pars of both nines of a chosen course', async () => {
  await openSetupAfterThreeRounds();
  expect(screen.getByRole('img', { name: 'Hole 1, par 3' })).toBeVisible();
  tap('Oak Hollow', 'radio');
  tap('18 holes', 'radio');
  expect(screen.getByText('Par 75')).toBeVisible();

  tap('Start');
  expect(screen.getByRole('heading', { name: 'Oak Hollow' })).toBeVisible();
  expect(screen.getByText('Par 5')).toBeVisible();
});

it('drops the pars and the title when the course name is removed', async () => {
  await openSetupAfterThreeRounds();
  typeText('Course', ' ');
  tap('Start');
  expect(screen.getByRole('heading', { name: 'Golf' })).toBeVisible();
  expect(screen.getByText('Par 4')).toBeVisible();
});
