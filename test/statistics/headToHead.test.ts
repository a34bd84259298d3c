import { computeStatistics, createCustomGame, createHistory } from './statisticsFixtures';

function createJoinedGame(totals, opponentName) {
  const state = createCustomGame(totals);
  const [own, opponent] = state.players;
  return { ...state, players: [own, { ...opponent, playerId: null, displayName: opponentName }] };
}

it('compares ranks with each opponent, whoever won the game', async () => {
  const { opponents } = await computeStatistics([
    createCustomGame([20, 10, 30]),
    createCustomGame([20, 20, 5]),
    createCustomGame([5, 9], { winMode: 'low' }),
    createCustomGame([1, 2]),
  ]);
  expect(opponents).toMatchObject([
    { displayName: 'Ravi', gameCount: 4, winCount: 2, lossCount: 1, tieCount: 1 },
    { displayName: 'Ada', gameCount: 2, winCount: 1, lossCount: 1, tieCount: 0 },
  ]);
});

it('groups unlinked seats by name, apart from a player with that name', async () => {
  const { opponents } = await computeStatistics([
    createJoinedGame([2, 1], 'RAVI'),
    createJoinedGame([2, 1], 'Ravi'),
    createJoinedGame([1, 2], 'Jonas'),
    createCustomGame([1, 2]),
  ]);
  expect(opponents).toMatchObject([
    { playerId: null, displayName: 'Ravi', winCount: 2, lossCount: 0 },
    { playerId: 'player-2', displayName: 'Ravi', winCount: 0, lossCount: 1 },
    { playerId: null, displayName: 'Jonas', winCount: 0, lossCount: 1 },
  ]);
});

it('follows a renamed opponent', async () => {
  const { stores, getStatistics } = await createHistory([createCustomGame([2, 1])]);
  stores.players.updatePlayer('player-2', { name: 'Ravindra', color: '#FFC145' });
  expect(getStatistics().opponents).toMatchObject([
    { displayName: 'Ravindra', color: '#FFC145', winCount: 1 },
  ]);
});

it('keeps the record against a deleted opponent', async () => {
  const { stores, getStatistics } = await createHistory([createCustomGame([2, 1])]);
  stores.players.deletePlayer('player-2');
  expect(getStatistics().opponents).toMatchObject([
    { displayName: 'Ravi', isDeleted: true, winCount: 1 },
  ]);
});
