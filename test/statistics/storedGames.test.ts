import { sql } from 'drizzle-orm';

import { seedDatabase } from '../../dev/samples/seedDatabase';
import { commitPoints } from '../support/createTestStores';
import { createCompleteRound, createCustomGame, createHistory } from './statisticsFixtures';

const WIN = createCustomGame([20, 10]);
const LOSS = createCustomGame([10, 20]);

it.each(['deleteGame', 'reopenGame'])('%s removes a game from every statistic', async (action) => {
  const { stores, getStatistics } = await createHistory([LOSS, WIN, createCompleteRound(9, 0)]);
  stores.games[action]('game-2');
  stores.games[action]('game-3');
  expect(getStatistics()).toMatchObject({
    overall: { gameCount: 1, winCount: 0 },
    streaks: { current: 0, longest: 0 },
    categories: [{ bestScores: [{ gameId: 'game-1', score: 10 }] }],
    opponents: [{ winCount: 0, lossCount: 1 }],
    golf: null,
    recentGames: [{ id: 'game-1' }],
  });
});

it('counts a corrected game with its new result, at its original date', async () => {
  const { stores, getStatistics } = await createHistory([WIN, WIN]);
  stores.games.reopenGame('game-1');
  commitPoints(stores, 'game-1', { seat: 1, round: 1, points: 25 });
  stores.games.finishGame('game-1');
  expect(getStatistics()).toMatchObject({ overall: { winPercent: 50 }, streaks: { current: 1 } });
});

it('keeps the statistics of a renamed player', async () => {
  const { stores, getStatistics } = await createHistory([WIN]);
  stores.players.updatePlayer('player-1', { name: 'Amelia', color: '#FFC145' });
  expect(getStatistics().overall.winCount).toBe(1);
});

it.each([{ insertedIds: ['a', 'b'] }, { insertedIds: ['b', 'a'] }])(
  'orders simultaneous games by id when inserted as $insertedIds',
  async ({ insertedIds }) => {
    const { stores, getStatistics } = await createHistory([]);
    const games = insertedIds.map((id) => createCustomGame([1, 2], { id }));
    seedDatabase(stores.storage.database, { players: [], games }, stores.services.ids);
    expect(getStatistics().recentGames.map(({ id }) => id)).toEqual(['b', 'a']);
  },
);

it.each([
  `update games set options = '{"holeCount":' where id = 'game-1'`,
  `update games set options = 'null' where id = 'game-1'`,
  `update games set options = '{"firstHole":1,"holeCount":1e12}' where id = 'game-1'`,
  `update golf_scores set strokes = 900 where game_id = 'game-1' and hole = 2`,
  `update golf_scores set putts = 'two' where game_id = 'game-1' and hole = 2`,
  `insert into golf_holes (game_id, hole, par) values ('game-1', 1, 0)`,
])('leaves a round out of the golf figures after: %s', async (statement) => {
  const games = [createCompleteRound(18, 10), createCompleteRound(18, 4)];
  const { stores, getStatistics } = await createHistory(games);
  stores.storage.database.run(sql.raw(statement));
  expect(getStatistics()).toMatchObject({
    overall: { gameCount: 2 },
    golf: { roundCount: 1, toParPer18: 4 },
  });
});

it('counts the stored result of a game whose score rows are corrupt', async () => {
  const { stores, getStatistics } = await createHistory([WIN]);
  stores.storage.database.run(sql`update round_entries set meta = '{'`);
  expect(getStatistics().overall.winCount).toBe(1);
});
