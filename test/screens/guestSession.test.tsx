import { screen } from '@testing-library/react-native';

import { commitPoints, commitRounds, getState } from '../support/createTestStores';
import { renderGuest, runAndDeliver, tapAndDeliver, turnWifiOff } from '../support/multiplayer';
import { pressKeys, restartApp, tap } from '../support/renderApp';
import { createNextGame } from '../sync/sessionFixtures';

/** The guest is disconnected, with Ravi's 14 points for round 1 in its queue. */
async function renderQueuedEntry() {
  const fixture = await renderGuest();
  const { connectivity } = fixture.services;
  await turnWifiOff(connectivity);
  tap('Add round');
  tap(/^Ravi/, 'tab');
  pressKeys(14);
  tap('Next: Mia');
  tap('Close');
  return {
    ...fixture,
    getHostPoints: () =>
      getState(fixture.peer, fixture.gameId).roundEntries.map((row) => row.points),
    reconnect() {
      connectivity.setConditions({ hasWifi: true });
      return tapAndDeliver('Retry');
    },
  };
}

it('shows a waiting entry and delivers it on Retry', async () => {
  const { reconnect, getHostPoints } = await renderQueuedEntry();
  expect(
    screen.getByLabelText('Disconnected — scores kept locally, 1 entry waiting to be sent'),
  ).toBeVisible();

  await reconnect();
  expect(getHostPoints()).toEqual([14]);
  expect(screen.getByLabelText('Live with Ravi')).toBeVisible();
});

it('delivers a waiting entry after a restart', async () => {
  const { services, getHostPoints } = await renderQueuedEntry();
  services.connectivity.setConditions({ hasWifi: true });
  await restartApp(services);
  await runAndDeliver(() => undefined);
  expect(getHostPoints()).toEqual([14]);
});

it('shows both values of a rejected entry and enters it again with one tap', async () => {
  const { peer, gameId, reconnect, getHostPoints } = await renderQueuedEntry();
  commitPoints(peer, gameId, { seat: 0, round: 1, points: 19 });
  await reconnect();
  expect(screen.getByText('An entry of yours wasn’t counted')).toBeVisible();
  tap('1 entry wasn’t counted');
  expect(screen.getByLabelText('In the game: 19')).toBeVisible();
  expect(screen.getByLabelText('Yours: 14')).toBeVisible();

  await tapAndDeliver('Enter mine');
  expect(getHostPoints()).toEqual([14]);
});

it('keeps a late entry in view on Results when the host has started the next game', async () => {
  const { peer, gameId, reconnect } = await renderQueuedEntry();
  commitPoints(peer, gameId, { seat: 1, round: 1, points: 3 });
  peer.games.finishGame(gameId);
  createNextGame(peer, gameId);
  await reconnect();
  expect(screen.getByText(/^The game ended before this entry reached the host/)).toBeVisible();
  expect(screen.getByLabelText('Yours: 14')).toBeVisible();

  tap('Next game');
  expect(screen.getByLabelText('Live with Ravi')).toBeVisible();
});

it('goes to Results without a Rematch, then follows the host to its next game', async () => {
  const { peer, gameId } = await renderGuest();
  await runAndDeliver(() => {
    commitRounds(peer, gameId, [[5, 9]]);
    peer.games.finishGame(gameId);
  });
  expect(screen.getByRole('heading', { name: 'Results' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Rematch' })).toBeNull();

  await runAndDeliver(() => createNextGame(peer, gameId));
  expect(screen.getByRole('button', { name: 'Add round' })).toBeVisible();
});

it('returns from Results to the scores when the host reopens the game', async () => {
  const { peer, gameId } = await renderGuest();
  await runAndDeliver(() => {
    commitRounds(peer, gameId, [[5, 9]]);
    peer.games.finishGame(gameId);
  });
  await runAndDeliver(() => peer.games.reopenGame(gameId));
  expect(screen.getByRole('button', { name: 'Add round' })).toBeVisible();
});

it('follows the host from an abandoned game', async () => {
  const { peer, gameId } = await renderGuest();
  await runAndDeliver(() => peer.games.abandonGame(gameId));
  expect(screen.getByText(/^Abandoned/)).toBeVisible();

  await runAndDeliver(() => createNextGame(peer, gameId));
  expect(screen.getByRole('button', { name: 'Add round' })).toBeVisible();
});

it('links the seat that has the guest’s name', async () => {
  await renderGuest('mia');
  tap('Live with Ravi');
  expect(screen.getByRole('radio', { name: 'Mia' })).toBeChecked();
});

it('counts the finished game for the seat that the guest chose', async () => {
  const { peer, gameId } = await renderGuest('Mimi');
  tap('Live with Ravi');
  tap('Ravi', 'radio');
  tap('Mia', 'radio');
  await runAndDeliver(() => {
    commitRounds(peer, gameId, [[5, 9]]);
    peer.games.finishGame(gameId);
  });
  tap('Back');
  tap(/^Players.*1 player/);
  expect(screen.getByRole('button', { name: /^Mimi.*1 game/ })).toBeVisible();
});

it('continues as a local copy with the waiting entry', async () => {
  await renderQueuedEntry();
  tap(/^Disconnected/);
  tap('Continue on this phone');
  tap('Continue here');
  expect(screen.getByLabelText('Ravi’s total, 14')).toBeVisible();
  tap('Menu');
  expect(screen.getByRole('button', { name: 'End game' })).toBeVisible();
});

it('leads from Home to the entries of a session that it left, and discards them', async () => {
  await renderQueuedEntry();
  tap(/^Disconnected/);
  tap('Leave game');
  tap('Leave');
  tap('Close');
  tap('Back');
  tap('Some entries weren’t counted');
  tap('Not live, 1 entry waiting to be sent');
  tap('Discard');
  tap('Discard 1 entry');
  tap('Close');
  expect(screen.getByLabelText('Ravi’s total, 0')).toBeVisible();
});

it('offers to join again after a removal', async () => {
  const { peer, getSession } = await renderGuest();
  await runAndDeliver(() => peer.host.removeGuest(getSession().guests[0].id));
  tap('Ravi removed you');
  tap('Join again');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Mia');
});

it('says that the host stopped', async () => {
  const { peer } = await renderGuest();
  await runAndDeliver(() => peer.host.stopHosting());
  expect(screen.getByText('Ravi stopped hosting')).toBeVisible();
});

it('leaves the session', async () => {
  const { getSession } = await renderGuest();
  tap('Live with Ravi');
  tap('Leave game');
  await tapAndDeliver('Leave');
  expect(getSession().guests).toEqual([]);
});
