import { getDefaultSetup } from '../../src/scoring/gameSetup';
import { getState } from '../support/createTestStores';
import { renderGuest, runAndDeliver } from '../support/multiplayer';
import { enterBox, getSelectedTab } from '../support/sheetActions';

/** Renders Mia's phone after it has followed the host to a game of Ravi and Mia. */
async function renderJoinedGame(type) {
  const { peer, gameId } = await renderGuest('Mia');
  const participants = getState(peer, gameId).players;
  await runAndDeliver(() => peer.games.abandonGame(gameId));
  await runAndDeliver(() => peer.games.createGame({ setup: getDefaultSetup(type), participants }));
}

it.each(['yahtzee', 'qwixx'])('opens a joined %s game on the guest’s own seat', async (type) => {
  await renderJoinedGame(type);
  expect(getSelectedTab()).toHaveAccessibleName('Mia, 0');
});

it('stays on the guest’s own seat after a Yahtzee entry', async () => {
  await renderJoinedGame('yahtzee');
  enterBox('Fours', 12);
  await runAndDeliver(() => undefined);
  expect(getSelectedTab()).toHaveAccessibleName('Mia, 12, leading');
});
