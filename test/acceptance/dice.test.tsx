import { act, screen } from '@testing-library/react-native';

import { advanceTime, enableFakeTimers } from '../support/fakeTimers';
import { queueRandomBytes } from '../support/queueRandomBytes';
import { renderApp, restartApp, tap } from '../support/renderApp';

enableFakeTimers();

/** Opens the screen with its default of 2 dice. The dice will roll `values`, in order. */
async function openDice(values, { isAnimated = false } = {}) {
  const services = await renderApp();
  services.accessibility.setReduceMotionEnabled(!isAnimated);
  queueRandomBytes(
    services,
    values.map((value) => value - 1),
  );
  tap('Dice');
  return services;
}

async function reopenDice(services) {
  await restartApp(services);
  tap('Dice');
}

function getHistory() {
  return screen.queryAllByRole('img', { name: /^Rolled/ }).map((row) => row.props['aria-label']);
}

function shakeDevice({ accelerometer }) {
  for (let timestampMs = 0; timestampMs < 1500; timestampMs += 20) {
    act(() =>
      accelerometer.emitSample({ x: 3 * Math.sin(timestampMs / 35), y: 0, z: -1, timestampMs }),
    );
  }
}

it('acceptance 10: a roll of 3 dice shows three values and their sum, and joins the history', async () => {
  await openDice([5, 2, 6]);
  tap('3 dice', 'radio');
  tap('Roll 3 dice');
  expect(screen.getByText('5 + 2 + 6')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total 13')).toHaveTextContent('13');
  expect(getHistory()).toEqual(['Rolled 5, 2 and 6, total 13']);
});

it('reveals, vibrates and announces a roll only when the dice land', async () => {
  const { accessibility, haptics } = await openDice([3, 4], { isAnimated: true });
  tap('Roll 2 dice');
  advanceTime(800);
  expect(screen.queryByLabelText(/^Total|showing|^Rolled/)).not.toBeOnTheScreen();

  advanceTime(600);
  expect(getHistory()).toEqual(['Rolled 3 and 4, total 7']);
  expect(haptics.playedEffects).toEqual(['entry', 'entry', 'impact']);
  expect(accessibility.announcements).toEqual(['Rolled 3 and 4, total 7']);
});

it('stores a roll before the dice land', async () => {
  const services = await openDice([1, 3], { isAnimated: true });
  tap('Roll 2 dice');
  await reopenDice(services);
  expect(getHistory()).toEqual(['Rolled 1 and 3, total 4']);
});

it('keeps a held die in the next roll', async () => {
  await openDice([6, 1, 4]);
  tap('Roll 2 dice');
  tap('Hold die 1, showing 6', 'checkbox');
  tap('Roll 1 die');
  expect(screen.getByText('6 + 4')).toBeOnTheScreen();
});

it('rolls once for one shake', async () => {
  shakeDevice(await openDice([2, 2]));
  expect(getHistory()).toEqual(['Rolled 2 and 2, total 4']);
});

it('ignores a shake while every die is held', async () => {
  const services = await openDice([2, 3]);
  tap('Roll 2 dice');
  tap(/^Hold die 1/, 'checkbox');
  tap(/^Hold die 2/, 'checkbox');
  shakeDevice(services);
  expect(getHistory()).toEqual(['Rolled 2 and 3, total 5']);
});

it('stops the sensor on leaving the screen', async () => {
  const { accelerometer } = await openDice([]);
  expect(accelerometer.getListenerCount()).toBe(1);
  tap('Back');
  expect(accelerometer.getListenerCount()).toBe(0);
});

it('remembers the die count after a restart', async () => {
  const services = await openDice([]);
  tap('5 dice', 'radio');
  await reopenDice(services);
  expect(screen.getByRole('button', { name: 'Roll 5 dice' })).toBeVisible();
});

describe('Clear', () => {
  beforeEach(async () => {
    await openDice([1, 2, 3, 4]);
    tap('Roll 2 dice');
    tap('Roll 2 dice');
    tap('Clear');
  });

  it('empties the history', () => {
    expect(getHistory()).toEqual([]);
  });

  it('can be undone', () => {
    tap('Undo');
    expect(getHistory()).toEqual(['Rolled 3 and 4, total 7', 'Rolled 1 and 2, total 3']);
  });
});

it('reports a failed write and shows no roll', async () => {
  const { sqlite } = await openDice([1, 2]);
  sqlite.failStatements(/insert into "dice_rolls"/);
  tap('Roll 2 dice');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  expect(screen.getByText('Ready to roll')).toBeOnTheScreen();
});
