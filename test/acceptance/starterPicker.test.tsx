import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, enableFakeTimers } from '../support/fakeTimers';
import { queueRandomBytes } from '../support/queueRandomBytes';
import { addPlayers, renderApp, tap } from '../support/renderApp';

const COUNTDOWN_MS = 3000;
const SPIN_MS = 2400;

enableFakeTimers();

/** Opens `buttonName` from Home with animations on. The pick will be `winnerIndex`. */
async function openScreen(buttonName, winnerIndex = 0) {
  const services = await renderApp();
  services.accessibility.setReduceMotionEnabled(false);
  queueRandomBytes(services, [winnerIndex]);
  tap(buttonName);
  return services;
}

/** The library's `fireGestureHandler` cannot send touch events. Ids 0 to 7 go clockwise. */
async function emitTouches(handlerName, ids, drift = 0) {
  const changedTouches = ids.map((id) => ({
    id,
    x: 300 - 200 * Math.cos(0.75 * (id + 1)) + drift,
    y: 400 - 200 * Math.sin(0.75 * (id + 1)),
  }));
  await act(async () => {
    getByGestureTestId('picker-surface').handlers[handlerName]({ changedTouches });
    jest.advanceTimersByTime(0);
  });
}

function getRingNames() {
  const rings = screen.queryAllByRole('img', { name: /^(Finger|Marker) / });
  return rings.map((ring) => ring.props['aria-label']);
}

function finishPick() {
  advanceTime(COUNTDOWN_MS);
  advanceTime(SPIN_MS);
}

it('acceptance 9: one finger is not enough', async () => {
  await openScreen('Who starts');
  await emitTouches('onTouchesDown', [0]);
  finishPick();
  expect(screen.getByText('Need at least 2 fingers')).toBeVisible();
  expect(getRingNames()).toEqual(['Finger 1, Coral']);
});

it('acceptance 9: one of four fingers is highlighted after the spin', async () => {
  const { haptics } = await openScreen('Who starts', 2);
  await emitTouches('onTouchesDown', [0, 1, 2, 3]);
  advanceTime(COUNTDOWN_MS);
  expect(getRingNames()).toHaveLength(4);

  advanceTime(SPIN_MS);
  expect(getRingNames()).toEqual(['Finger 3, Mint']);
  expect(screen.getByText('You start!')).toBeOnTheScreen();
  expect(haptics.playedEffects).toContain('success');
});

it.each([
  ['adding', 'onTouchesDown', 3],
  ['lifting', 'onTouchesUp', 2],
])('restarts the countdown on %s a finger', async (_name, handlerName, id) => {
  await openScreen('Who starts');
  await emitTouches('onTouchesDown', [0, 1, 2]);
  advanceTime(2000);
  await emitTouches(handlerName, [id]);
  advanceTime(COUNTDOWN_MS - 1);
  expect(screen.queryByText('Picking…')).not.toBeOnTheScreen();
  advanceTime(1);
  expect(screen.getByText('Picking…')).toBeVisible();
});

it('continues the countdown while fingers drift', async () => {
  await openScreen('Who starts');
  await emitTouches('onTouchesDown', [0, 1]);
  advanceTime(2000);
  await emitTouches('onTouchesMove', [0, 1], 60);
  advanceTime(1000);
  expect(screen.getByText('Picking…')).toBeVisible();
});

it('keeps the result after the fingers lift, until Go again', async () => {
  await openScreen('Who starts');
  await emitTouches('onTouchesDown', [0, 1]);
  finishPick();
  await emitTouches('onTouchesUp', [0, 1]);
  expect(screen.getByText('You start!')).toBeOnTheScreen();
  tap('Go again');
  expect(screen.getByText('Need at least 2 fingers')).toBeVisible();
});

it('clears the rings and offers markers after a cancel', async () => {
  await openScreen('Who starts');
  await emitTouches('onTouchesDown', [0, 1, 2, 3, 4]);
  await emitTouches('onTouchesCancelled', [0, 1, 2, 3, 4]);
  finishPick();
  expect(getRingNames()).toEqual([]);
  tap('Use markers');
  expect(screen.getByText('Need at least 2 markers')).toBeVisible();
});

it('picks a marker with buttons and announcements alone', async () => {
  const { accessibility } = await openScreen('Who starts', 1);
  tap('Switch to markers');
  tap('Add marker');
  tap('Add marker');
  tap('Spin');
  advanceTime(SPIN_MS);
  expect(accessibility.announcements).toEqual([
    'Marker 1, Coral, added',
    'Marker 2, Sky, added',
    'Marker 2, Sky, starts',
  ]);
});

it('skips the spin with Reduce Motion', async () => {
  await renderApp();
  tap('Who starts');
  await emitTouches('onTouchesDown', [0, 1]);
  advanceTime(COUNTDOWN_MS);
  expect(screen.getByText('You start!')).toBeOnTheScreen();
});

describe('Pick who starts', () => {
  async function spinWheel() {
    await openScreen(/^Any game/, 2);
    addPlayers(['Ravi', 'Mia', 'Jonas', 'Ada']);
    tap('Pick who starts');
  }

  function getPlayerOrder() {
    const buttons = screen.getAllByRole('button', { name: /^Remove / });
    return buttons.map((button) => button.props.accessibilityLabel.replace('Remove ', ''));
  }

  it('rotates the order so that the winner is first', async () => {
    await spinWheel();
    advanceTime(SPIN_MS);
    expect(screen.getByText('Jonas starts')).toBeOnTheScreen();
    tap('Done');
    expect(getPlayerOrder()).toEqual(['Jonas', 'Ada', 'Ravi', 'Mia']);
  });

  it('keeps the order when closed during the spin', async () => {
    await spinWheel();
    advanceTime(SPIN_MS - 100);
    tap('Close');
    advanceTime(SPIN_MS);
    expect(getPlayerOrder()).toEqual(['Ravi', 'Mia', 'Jonas', 'Ada']);
  });
});
