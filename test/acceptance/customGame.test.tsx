import { screen, waitFor } from '@testing-library/react-native';

import { commitRounds } from '../support/createTestStores';
import {
  addPlayers,
  enterRound,
  pressKeys,
  renderApp,
  renderGame,
  tap,
} from '../support/renderApp';

it('acceptance 2: reaching the target in low mode prompts, and the lowest total gets gold', async () => {
  await renderApp();
  tap(/^Any game/);
  tap('Lowest wins', 'radio');
  tap(/^Target/);
  pressKeys(100);
  tap('Done');
  addPlayers(['Ravi', 'Mia', 'Jonas']);
  tap('Start');
  enterRound([60, 5, 20]);
  enterRound([40, 7, 3]);
  expect(screen.getByText('Target reached — end game?')).toBeVisible();

  tap('End game');
  expect(screen.getByRole('img', { name: 'Mia, 1st, gold, 12' })).toBeVisible();
});

it('acceptance 12: Share offers the standings image to the system share sheet', async () => {
  const { sharing } = await renderGame({ title: 'Hearts' }, (stores, gameId) =>
    commitRounds(stores, gameId, [[25, 40]]),
  );
  tap('Menu');
  tap('End game');
  tap('Finish');
  tap('Share');
  tap('Share image');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled());
  expect(sharing.sharedFiles).toMatchObject([{ type: 'png', title: 'Hearts' }]);
});
