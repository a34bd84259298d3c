import { act, screen } from '@testing-library/react-native';

import { commitStrokes, getGolfOptions } from '../../../../test/support/golfRounds';
import { renderGame, restartApp, tap } from '../../../../test/support/renderApp';

const FRONT_NINE = getGolfOptions('Oak Hollow');
const EIGHT_PARS = [4, 4, 4, 4, 4, 4, 4, 4];

function expectSelection(hole: number, name: string) {
  expect(screen.getByRole('heading', { name: `Hole ${hole}` })).toBeVisible();
  expect(screen.getByLabelText(`${name}’s score`)).toBeVisible();
}

it('overrides the green and returns it to automatic', async () => {
  await renderGame(FRONT_NINE);
  tap('5 strokes', 'radio');
  tap('2 putts', 'radio');
  tap('Green: Missed, automatic', 'checkbox');
  expect(screen.getByRole('checkbox', { name: /set by you$/ })).toBeChecked();
  tap('Return green to automatic');
  expect(screen.getByRole('checkbox', { name: 'Green: Missed, automatic' })).not.toBeChecked();
});

it('hides the fairway on a par 3', async () => {
  await renderGame(FRONT_NINE);
  tap('Decrease par');
  expect(screen.queryByRole('radio', { name: /^Fairway/ })).toBeNull();
});

it('offers no par below 3', async () => {
  await renderGame(FRONT_NINE);
  tap('Decrease par');
  expect(screen.getByRole('button', { name: 'Decrease par' })).toBeDisabled();
});

it('scores the hole’s par for another golfer without selecting them', async () => {
  await renderGame(FRONT_NINE);
  tap('Decrease par');
  tap('Par for Mia');
  expect(screen.getByRole('button', { name: 'Mia, 3 strokes, Par' })).toBeVisible();
  expectSelection(1, 'Ravi');
});

describe('clearing a score', () => {
  beforeEach(async () => {
    await renderGame(FRONT_NINE);
    tap(/^Mia, /);
    tap('Fairway left', 'radio');
    tap('6 strokes', 'radio');
    tap('Clear Mia’s score');
  });

  it('clears every field', () => {
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('is undone on its own hole and golfer', () => {
    tap('Go to hole 2');
    tap('Undo');
    expectSelection(1, 'Mia');
    expect(screen.getByRole('radio', { name: '6 strokes' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Fairway left' })).toBeChecked();
  });
});

async function openGridCell() {
  const services = await renderGame(FRONT_NINE, (stores, gameId) =>
    commitStrokes(stores, gameId, 0, EIGHT_PARS),
  );
  tap('Scorecard');
  tap('Ravi, hole 3, 4, E');
  return services;
}

it('opens a grid cell for editing', async () => {
  await openGridCell();
  expectSelection(3, 'Ravi');
});

it('resumes on the selected hole after a restart', async () => {
  await restartApp(await openGridCell());
  tap(/^Resume/);
  expectSelection(3, 'Mia');
});

it('closes the grid on the back press', async () => {
  const { system } = await renderGame(FRONT_NINE);
  tap('Scorecard');
  act(() => void system.emitBackPress());
  expectSelection(1, 'Ravi');
});

it('offers a skipped hole after the last hole', async () => {
  await renderGame({ ...getGolfOptions('Oak Hollow', 9, 10), names: ['Ravi'] });
  tap('4 strokes', 'radio');
  tap('Scorecard');
  tap('Ravi, hole 18, no score');
  tap('Go to hole 11');
  expectSelection(11, 'Ravi');
});

it('lets the last golfer record putts before the round is finished', async () => {
  await renderGame({ ...FRONT_NINE, names: ['Ravi'] }, (stores, gameId) =>
    commitStrokes(stores, gameId, 0, EIGHT_PARS),
  );
  tap('Go to hole 9');
  tap('3 strokes', 'radio');
  tap('1 putt', 'radio');
  tap('Finish round');
  tap('End game');
  expect(screen.getByRole('img', { name: 'Ravi, 1st, gold, −1, 35 strokes' })).toBeVisible();
  expect(screen.getByRole('img', { name: 'Greens, 100%, 1 of 1' })).toBeVisible();
  expect(screen.getByRole('img', { name: /^Fairways, no data, Record/ })).toBeVisible();
});
