import { screen } from '@testing-library/react-native';

import { getGolfOptions } from '../support/golfRounds';
import { renderApp, renderGame, tap, typeText } from '../support/renderApp';

it('acceptance 7: 4 strokes and 2 putts on a par 4 hit the green and show E in the grid', async () => {
  await renderApp();
  tap(/^Golf/);
  tap('Front 9', 'radio');
  typeText('New player’s name', 'Ravi');
  tap('Start');
  tap('4 strokes', 'radio');
  tap('2 putts', 'radio');
  expect(
    screen.getByRole('checkbox', { name: 'Green: Hit in regulation, automatic' }),
  ).toBeChecked();

  tap('Scorecard');
  expect(screen.getByRole('button', { name: 'Ravi, hole 1, 4, E' })).toHaveTextContent('4E');
});

it('acceptance 8: more putts than strokes are blocked with a message', async () => {
  await renderGame(getGolfOptions('Oak Hollow'));
  tap('4 strokes', 'radio');
  tap('5 putts, not available', 'radio');
  expect(screen.getByText('Putts can’t be more than strokes.')).toBeVisible();
  expect(screen.queryByRole('radio', { name: /putt/, checked: true })).toBeNull();
});
